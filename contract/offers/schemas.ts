import { z } from 'zod';
import { colorSchema, idSchema, instantSchema } from '../common';

export const offerTypeSchema = z.enum(['game', 'level', 'signup', 'task']);
export type OfferType = z.output<typeof offerTypeSchema>;

/** What the catalogue is filtered by. */
export const offerCategorySchema = z.enum(['games', 'signups', 'tasks']);
export type OfferCategory = z.output<typeof offerCategorySchema>;

/** Chooses a tile's picture. */
export const offerTopicSchema = z.enum([
  'strategy',
  'puzzle',
  'farming',
  'space',
  'racing',
  'cards',
  'music',
  'video',
  'reading',
  'learning',
  'shopping',
  'food',
  'fitness',
  'finance',
  'travel',
  'photo',
]);
export type OfferTopic = z.output<typeof offerTopicSchema>;

const dollarsSchema = z.string().regex(/^\d+\.\d\d$/);

const offerStepSchema = z.object({
  id: z.string(),
  title: z.string(),
  coins: z.int(),
  /** What the member must spend with the partner. */
  priceUsd: dollarsSchema.nullable(),
});
export type OfferStep = z.output<typeof offerStepSchema>;

export const offerSchema = z.object({
  id: idSchema,
  title: z.string(),
  type: offerTypeSchema,
  topic: offerTopicSchema.nullable(),
  partnerId: z.string(),
  partnerName: z.string(),
  brandColor: colorSchema,
  steps: z.array(offerStepSchema),
  /** This and `priceUsd` are totals over the steps. */
  coins: z.int(),
  priceUsd: dollarsSchema.nullable(),
  expiresAt: instantSchema.nullable(),
});
export type Offer = z.output<typeof offerSchema>;

const stepProgressSchema = z.object({
  /** `paid` means that support paid for it. */
  status: z.enum(['todo', 'pending', 'confirmed', 'paid', 'reversed']),
  /** What is pending, or else what is in the wallet. */
  coins: z.int(),
  /** The ledger entry behind the status. */
  entryId: idSchema.nullable(),
  changedAt: instantSchema.nullable(),
  /** When the partner's word becomes overdue. Null once the step is settled. */
  claimFrom: instantSchema.nullable(),
});
export type StepProgress = z.output<typeof stepProgressSchema>;

const offerClickSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  /** In the order of the offer's steps. */
  progress: z.array(stepProgressSchema),
});
export type OfferClick = z.output<typeof offerClickSchema>;

export const startedOfferSchema = offerSchema.extend({
  click: offerClickSchema,
});
export type StartedOffer = z.output<typeof startedOfferSchema>;

export const offerDetailSchema = offerSchema.extend({
  description: z.string().nullable(),
  confirmsWithinHours: z.number(),
  /** Changes whenever a step, reward or price does. */
  version: z.string(),
  click: offerClickSchema.nullable(),
});
export type OfferDetail = z.output<typeof offerDetailSchema>;
