import { z } from 'zod';
import { meSchema } from '../accounts/schemas';
import { instantSchema } from '../common';
import {
  ledgerEntrySchema,
  partnerStatusSchema,
  walletSchema,
} from '../ledger/schemas';
import { maskedWithdrawalSchema } from '../payouts/schemas';
import { attemptSchema } from '../surveys/attempts';
import { ticketSummarySchema } from './schemas';

/** How the ticket's item stands now. */
export const factsSchema = z.object({
  attempt: attemptSchema.extend({ typicalMinutes: z.number() }).optional(),
  offerStep: z
    .object({
      startedAt: instantSchema,
      lastOpenedAt: instantSchema,
      priceUsd: z.string().nullable(),
    })
    .optional(),
  withdrawal: maskedWithdrawalSchema.optional(),
  entry: ledgerEntrySchema.optional(),
});
export type Facts = z.output<typeof factsSchema>;

/** The coins left under the ticket's cap, and under the agent's. */
const creditRoomSchema = z.object({ ticket: z.int(), today: z.int() });
export type CreditRoom = z.output<typeof creditRoomSchema>;

export const evidenceSchema = factsSchema.extend({
  /** Null unless a partner could pay for the item. */
  reward: z
    .object({
      calls: z.array(
        z.object({
          at: instantSchema,
          status: partnerStatusSchema,
          coins: z.int(),
          transactionId: z.string(),
          reason: z.string().optional(),
        }),
      ),
      /** By other members, on the same survey. */
      otherClaims: z.int(),
      earlierClaims: z.int(),
      confirmedSurveys: z.int(),
    })
    .nullable(),
  creditRoom: creditRoomSchema,
});
export type Evidence = z.output<typeof evidenceSchema>;

export const memberFileSchema = meSchema
  .pick({
    displayName: true,
    email: true,
    country: true,
    createdAt: true,
    deletionRequestedAt: true,
  })
  .extend({
    ...walletSchema.shape,
    /** Their other tickets, latest first. */
    tickets: z.array(ticketSummarySchema),
  });
export type MemberFile = z.output<typeof memberFileSchema>;
