import { z } from 'zod';
import { instantSchema } from '../common';
import {
  changeReasonSchema,
  entryStatusSchema,
  ledgerEntrySchema,
} from './schemas';

export const historyEntrySchema = ledgerEntrySchema.extend({
  /** For a pending entry, when its partner has usually confirmed by. */
  expectedAt: instantSchema.nullable(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const entryStorySchema = historyEntrySchema.extend({
  partnerName: z.string().nullable(),
  /** Every status so far, oldest first. */
  changes: z.array(
    z.object({
      status: entryStatusSchema,
      reason: changeReasonSchema,
      coins: z.int(),
      at: instantSchema,
    }),
  ),
});
export type EntryStory = z.output<typeof entryStorySchema>;

export const GRAPH_DAYS = 30;

export const earningsSchema = z.object({
  /** Calendar days in the member's time zone, today last. */
  days: z.array(z.object({ date: z.iso.date(), coins: z.int() })),
});
export type Earnings = z.output<typeof earningsSchema>;
