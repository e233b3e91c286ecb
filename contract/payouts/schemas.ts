import { z } from 'zod';
import {
  colorSchema,
  idSchema,
  instantSchema,
  slugSchema,
  typedText,
} from '../common';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

/** Money and rates travel as decimal text, never as floats. */
export const decimalSchema = z.string().regex(/^\d{1,15}(\.\d{1,20})?$/);

const rateSchema = z.object({
  /** Units of the currency to one US dollar. */
  perUsd: decimalSchema,
  date: z.iso.date(),
});
export type Rate = z.output<typeof rateSchema>;

export const localRateSchema = z.object({
  currency: currencySchema,
  rate: rateSchema.nullable(),
});
export type LocalRate = z.output<typeof localRateSchema>;

export const destinationKindSchema = z.enum([
  'email',
  'phone',
  'iban',
  'account',
]);
export type DestinationKind = z.output<typeof destinationKindSchema>;

export const payoutMethodSchema = z.object({
  id: slugSchema,
  name: z.string(),
  destinationKind: destinationKindSchema,
  /** The operator's name for the destination, such as "Pix key". */
  destinationLabel: z.string().optional(),
  destinationPattern: z.string().optional(),
  minCoins: z.int(),
  feeCoins: z.int(),
  feePercent: z.number(),
  currency: currencySchema,
  decimals: z.int(),
  /** Null while there is no rate, which pauses the method. */
  perUsd: decimalSchema.nullable(),
  usualHours: z.number(),
});
export type PayoutMethod = z.output<typeof payoutMethodSchema>;

export const giftCategorySchema = z.enum([
  'shopping',
  'books',
  'games',
  'music',
  'films',
  'food',
  'coffee',
  'travel',
]);
export type GiftCategory = z.output<typeof giftCategorySchema>;

const cardLookSchema = z.object({
  category: giftCategorySchema,
  brandColor: colorSchema,
});
export type CardLook = z.output<typeof cardLookSchema>;

export const giftCardSchema = cardLookSchema.extend({
  id: slugSchema,
  brand: z.string(),
  currency: currencySchema,
  /** Smallest first. */
  denominations: z.array(
    z.object({ value: decimalSchema, coins: z.int(), inStock: z.boolean() }),
  ),
});
export type GiftCard = z.output<typeof giftCardSchema>;

export const giftSchema = z
  .object({
    code: typedText(200).optional(),
    pin: typedText(50).optional(),
    link: z
      .url({ protocol: /^https?$/ })
      .max(2000)
      .optional(),
  })
  .refine(gift => gift.code ?? gift.link, 'Needs a code or a link');
export type Gift = z.output<typeof giftSchema>;

/** The `method` of a request that buys a gift card. */
export const GIFT_CARD_METHOD = 'giftcard';

const withdrawalStatusSchema = z.enum([
  'requested',
  'processing',
  'paid',
  'failed',
  'cancelled',
]);
export type WithdrawalStatus = z.output<typeof withdrawalStatusSchema>;

const timelineEventSchema = z.object({
  status: withdrawalStatusSchema,
  reason: z.enum(['held', 'approved', 'declined', 'returned']).nullable(),
  at: instantSchema,
});
export type TimelineEvent = z.output<typeof timelineEventSchema>;

export const withdrawalSummarySchema = z.object({
  id: idSchema,
  method: z.string(),
  /** The method's name, or the gift card's brand. */
  title: z.string(),
  /** Masked. A gift card has none. */
  destination: z.string().nullable(),
  card: cardLookSchema.extend({ countryName: z.string() }).nullable(),
  /** What left the balance, the fee included. */
  coins: z.int(),
  feeCoins: z.int(),
  perUsd: decimalSchema,
  fiatAmount: decimalSchema,
  currency: currencySchema,
  status: withdrawalStatusSchema,
  /** Waiting for an agent. */
  held: z.boolean(),
  providerRef: z.string().nullable(),
  events: z.array(timelineEventSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type WithdrawalSummary = z.output<typeof withdrawalSummarySchema>;

export const withdrawalSchema = withdrawalSummarySchema.extend({
  gift: giftSchema.nullable(),
});
export type Withdrawal = z.output<typeof withdrawalSchema>;

/** What the request shares with another account's. */
const holdReasonSchema = z.enum(['destination', 'device']);
export type HoldReason = z.output<typeof holdReasonSchema>;

/** A request as an agent sees it. */
export const maskedWithdrawalSchema = withdrawalSummarySchema.extend({
  holdReason: holdReasonSchema.nullable(),
});
export type MaskedWithdrawal = z.output<typeof maskedWithdrawalSchema>;
