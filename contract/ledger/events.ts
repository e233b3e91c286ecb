import { z } from 'zod';
import { ledgerEntrySchema, walletSchema } from './schemas';

export const ledgerEvents = [
  walletSchema.extend({
    type: z.literal('balance'),
    /** The first entry behind the change. */
    entry: ledgerEntrySchema.pick({
      id: true,
      source: true,
      coins: true,
      status: true,
    }),
  }),
] as const;
