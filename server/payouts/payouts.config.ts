import Big from 'big.js';
import { z } from 'zod';
import {
  colorSchema,
  countrySchema,
  operatorTextSchema,
  slugSchema,
  typedText,
} from '../../contract/common';
import {
  MAX_WITHDRAWAL_COINS,
  MIN_WITHDRAWAL_COINS,
  quoteFor,
} from '../../contract/payouts/rules';
import {
  GIFT_CARD_METHOD,
  currencySchema,
  decimalSchema,
  destinationKindSchema,
  giftCategorySchema,
} from '../../contract/payouts/schemas';
import type { Config, ConfigSection } from '../libs/config';
import { uniqueIds } from '../libs/unique-ids';
import { findPartner } from '../partners/partners.config';
import type { PayoutProvider } from '../partners/payout-provider.config';

/** A number, or one written as text, in its shortest decimal form. */
export const positiveDecimalSchema = z
  .union(
    [z.number(), z.string().trim().pipe(decimalSchema)],
    'Needs a number such as 12.50',
  )
  .transform(value => Big(value).toFixed())
  .refine(text => Number(text) > 0, 'Must be more than 0')
  .pipe(decimalSchema);

const compiles = (pattern: string): boolean => {
  try {
    return Boolean(new RegExp(pattern));
  } catch {
    return false;
  }
};

const decimalsOf = (currency: string): number =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits ?? 2;

const offered = {
  id: slugSchema,
  countries: z.array(countrySchema).min(1),
  currency: currencySchema,
  /** A partner with `payouts`. Without one, the operator pays by hand or from a stock of codes. */
  provider: slugSchema.optional(),
};

const methodSchema = z
  .strictObject({
    ...offered,
    id: slugSchema.refine(
      id => id !== GIFT_CARD_METHOD,
      'This id is kept for gift cards',
    ),
    name: operatorTextSchema,
    destinationKind: destinationKindSchema,
    destinationLabel: operatorTextSchema.optional(),
    destinationPattern: z
      .string()
      .refine(compiles, 'Not a regular expression')
      .optional(),
    minCoins: z.int().min(0).max(MAX_WITHDRAWAL_COINS).default(0),
    feeCoins: z.int().min(0).default(0),
    feePercent: z.number().min(0).max(100).default(0),
    decimals: z.int().min(0).max(8).optional(),
    usualHours: z.number().positive().default(72),
  })
  .transform(method => ({
    ...method,
    minCoins: Math.max(method.minCoins, MIN_WITHDRAWAL_COINS),
    decimals: method.decimals ?? decimalsOf(method.currency),
  }))
  .refine(
    method => method.destinationKind !== 'account' || method.destinationPattern,
    {
      path: ['destinationPattern'],
      message: 'An "account" destination needs a pattern to be checked against',
    },
  )
  .refine(
    method =>
      quoteFor(method.minCoins, method, '1').feeCoins <= method.minCoins / 2,
    {
      path: ['feeCoins'],
      message: 'The fee may take at most half of the minimum',
    },
  );
export type MethodConfig = z.output<typeof methodSchema>;

const cardSchema = z.strictObject({
  ...offered,
  brand: typedText(60),
  brandColor: colorSchema,
  category: giftCategorySchema.default('shopping'),
  denominations: z
    .array(positiveDecimalSchema)
    .min(1)
    .transform(values => [...new Set(values)].sort((a, b) => Big(a).cmp(b))),
});
export type CardConfig = z.output<typeof cardSchema>;

export const payoutMethodsSection = {
  name: 'payoutMethods',
  schema: z.array(methodSchema).check(uniqueIds).default([]),
} satisfies ConfigSection;

export const giftCardsSection = {
  name: 'giftCards',
  schema: z.array(cardSchema).check(uniqueIds).default([]),
} satisfies ConfigSection;

export const findProvider = (
  config: Config,
  id: string | null | undefined,
): PayoutProvider | undefined =>
  id ? findPartner(config, id)?.payouts : undefined;
