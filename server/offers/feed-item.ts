import Big from 'big.js';
import { z } from 'zod';
import {
  countrySchema,
  operatorTextSchema,
  typedText,
} from '../../contract/common';
import {
  offerTopicSchema,
  offerTypeSchema,
} from '../../contract/offers/schemas';
import { uniqueIds } from '../libs/unique-ids';

const MAX_STEPS = 50;
const MAX_STEP_COINS = 10_000_000;

// Feeds write the same value as a number one day and as text the next.
const asText = z.union([z.string().trim(), z.number().transform(String)]);
const decimal = asText.pipe(z.string().regex(/^\d{1,9}(\.\d{1,20})?$/));

/** Feeds leave a value out by omitting it, by null or by empty text. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .union([
      z
        .string()
        .trim()
        .length(0)
        .transform(() => null),
      schema,
    ])
    .nullable()
    .default(null);

const priceSchema = optional(decimal).transform(price =>
  price && Number(price) > 0 ? Big(price).toFixed(2) : null,
);

const stepsSchema = z
  .array(
    z.object({
      id: asText.pipe(typedText(100)),
      title: operatorTextSchema,
      coins: decimal.transform(Number).pipe(z.int().max(MAX_STEP_COINS)),
      priceUsd: priceSchema,
    }),
  )
  .min(1)
  .max(MAX_STEPS)
  .check(uniqueIds);

export const feedItemSchema = z
  .object({
    id: asText.pipe(typedText(200)),
    countries: z.union([z.literal('all'), z.array(countrySchema).min(1)]),
    title: operatorTextSchema,
    description: optional(operatorTextSchema),
    type: offerTypeSchema,
    // A topic only picks a picture, so an unknown one costs the offer nothing.
    topic: offerTopicSchema.nullable().default(null).catch(null),
    url: typedText(2000).pipe(z.url({ protocol: /^https?$/ })),
    expiresAt: optional(
      z.iso
        .datetime({ offset: true })
        .transform(instant => new Date(instant).toISOString()),
    ),
    steps: stepsSchema,
  })
  .transform(({ id, countries, ...terms }) => ({
    id,
    countries: countries === 'all' ? null : countries,
    terms,
  }));

export type FeedItemInput = z.input<typeof feedItemSchema>;
export type FeedItem = z.output<typeof feedItemSchema>;

/** What a partner asks and pays, in every language that it gave. */
export type Terms = FeedItem['terms'];
export type Step = Terms['steps'][number];
