import { z } from 'zod';
import { languageSchema } from '../languages';

export const chatEvents = [] as const;

export const chatFrames = [
  z.object({ type: z.literal('join'), room: languageSchema.nullable() }),
] as const;
