import { z } from 'zod';
import { idSchema, instantSchema } from '../common';

export const sourceSchema = z.enum([
  'offer',
  'survey',
  'mission',
  'daily',
  'drop',
  'race',
  'achievement',
  'cashback',
  'screenout',
  'support',
  'withdrawal',
  'giftcard',
  'reversal',
]);
export type Source = z.output<typeof sourceSchema>;

/** The sources that earn cashback and count for races and leaderboards. */
export const rewardKindSchema = z.enum(['offer', 'survey']);
export type RewardKind = z.output<typeof rewardKindSchema>;

export const isPartnerReward = (source: Source): source is RewardKind =>
  source === 'offer' || source === 'survey';

/** Cash-outs and their refunds move the balance, but are not earnings. */
export const CASH_OUT_SOURCES: readonly Source[] = [
  'withdrawal',
  'giftcard',
  'reversal',
];

export const entryStatusSchema = z.enum(['pending', 'confirmed', 'reversed']);
export type EntryStatus = z.output<typeof entryStatusSchema>;

/** What a partner can report about a transaction. */
export const partnerStatusSchema = z.enum([
  'pending',
  'confirmed',
  'screened_out',
  'quota_full',
  'rejected',
  'reversed',
  'reinstated',
]);
export type PartnerStatus = z.output<typeof partnerStatusSchema>;

/** Why an entry took a status: a partner's word, Sayworth's own doing, or support paying it first. */
export const changeReasonSchema = z.enum([
  ...partnerStatusSchema.options,
  'posted',
  'paid_by_support',
]);
export type ChangeReason = z.output<typeof changeReasonSchema>;

export const walletSchema = z.object({
  balance: z.object({ confirmed: z.int(), pending: z.int() }),
  lifetimeCoins: z.int(),
  vipTier: z.int(),
  /** Rises with every change, so a late message never replaces a newer balance. */
  walletVersion: z.int(),
});
export type Wallet = z.output<typeof walletSchema>;

export const ledgerEntrySchema = z.object({
  id: idSchema,
  source: sourceSchema,
  refId: z.string(),
  /** The survey, offer, race or the like that the coins are for. */
  title: z.string().nullable(),
  coins: z.int(),
  status: entryStatusSchema,
  createdAt: instantSchema,
  confirmedAt: instantSchema.nullable(),
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;
