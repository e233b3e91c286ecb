import { z } from 'zod';
import { withdrawalSummarySchema } from './schemas';

export const payoutEvents = [
  withdrawalSummarySchema
    .pick({ id: true, method: true, status: true })
    .extend({ type: z.literal('withdrawal') }),
] as const;
