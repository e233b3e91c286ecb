import { z } from 'zod';
import { idSchema } from '../common';
import { DEVICE_KINDS } from '../headers';
import { surveyCardSchema } from './schemas';

export const surveyEvents = [
  z.object({
    type: z.literal('surveys'),
    /** New matches. A socket does not say what device it is, so the app checks that. */
    arrivals: z.array(
      z.object({ id: z.string(), devices: z.array(z.enum(DEVICE_KINDS)) }),
    ),
    /** The best of them that the member's alert settings let through. */
    alert: surveyCardSchema.nullable(),
  }),
  z.object({ type: z.literal('attempt'), id: idSchema }),
] as const;
