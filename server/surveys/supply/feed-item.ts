import { z } from 'zod';
import { countrySchema, typedText } from '../../../contract/common';
import { DEVICE_KINDS } from '../../../contract/headers';
import { topicSchema } from '../../../contract/surveys/topics';
import { memberCoinsOf } from '../../partners/amounts';
import type { SurveyFeed } from '../../partners/survey-feed.config';
import { toOurCondition } from './question-map';
import { idPrefixOf, type Panel, type Survey } from './survey';

const MAX_COINS = 100_000_000;

// Partners send ids as numbers and numbers as text.
const code = z.union([typedText(200), z.number().transform(String)]);
const figure = z
  .union([
    z.number(),
    z
      .string()
      .trim()
      .regex(/^\d+(\.\d+)?$/)
      .transform(Number),
  ])
  .pipe(z.number().min(0));
const upTo = (max: number) => figure.pipe(z.number().max(max));
const codes = z.array(code).max(50_000);

const conditionsIn = (feed: SurveyFeed) =>
  z
    .array(
      z
        .object({
          question: code,
          anyOf: codes.min(1).optional(),
          noneOf: codes.optional(),
          ranges: z
            .array(z.tuple([figure, figure]))
            .min(1)
            .max(1000)
            .optional(),
        })
        .transform((theirs, context) => {
          const ours = toOurCondition(feed, theirs);
          if (typeof ours === 'string') {
            context.addIssue(ours);
            return z.NEVER;
          }
          return ours;
        }),
    )
    .max(100)
    .default([]);

const fieldsIn = (feed: SurveyFeed) => {
  const whole = feed.conversionUnit === 'percent' ? 100 : 1;
  return z.object({
    id: code,
    title: typedText(200, 0).optional(),
    topic: topicSchema.catch('general'),
    url: typedText(2000).pipe(z.url({ protocol: /^https?$/ })),
    reward: figure
      .transform(amount =>
        memberCoinsOf(amount, feed.rewardUnit, feed.sharePercent),
      )
      .pipe(z.number().max(MAX_COINS)),
    minutes: upTo(600).optional(),
    estimatedMinutes: upTo(600).optional(),
    rating: upTo(5).optional(),
    conversion: upTo(whole)
      .transform(share => share / whole)
      .optional(),
    countries: z.array(countrySchema).max(250).optional(),
    language: z
      .string()
      .regex(/^[a-z]{2}([-_][a-z]{2})?$/i)
      .optional(),
    devices: z.array(z.string().toLowerCase()).max(10).optional(),
    qualifications: conditionsIn(feed),
    quotas: z
      .array(
        z.object({
          conditions: conditionsIn(feed),
          remaining: z.union([z.number(), figure]),
        }),
      )
      .max(500)
      .default([]),
    exclusionGroup: code.optional(),
    expiresAt: z.iso
      .datetime({ offset: true })
      .transform(Date.parse)
      .optional(),
  });
};

/** Under our field names, with null and empty text read as absent. */
const renamed = (
  { fields }: SurveyFeed,
  names: string[],
  item: unknown,
): unknown =>
  item && typeof item === 'object'
    ? Object.fromEntries(
        names.map(name => {
          const value: unknown = Reflect.get(
            item,
            fields[name as keyof typeof fields] ?? name,
          );
          return [name, value === null || value === '' ? undefined : value];
        }),
      )
    : item;

/** Reads one of a panel's items. A member feed's items may leave out the `locale`, such as en-US. */
export const feedItemSchema = (
  panel: Panel,
  locale: string = '',
): z.ZodType<Survey> => {
  const fields = fieldsIn(panel.surveys);
  const names = Object.keys(fields.shape);
  return z
    .preprocess(item => renamed(panel.surveys, names, item), fields)
    .transform((item): Survey => {
      const [language = '', ...region] = (item.language ?? locale).split(
        /[-_]/,
      );
      const { devices, exclusionGroup } = item;
      return {
        id: idPrefixOf(panel) + item.id,
        partnerId: panel.id,
        itemId: item.id,
        title: item.title || null,
        topic: item.topic,
        url: item.url,
        coins: item.reward,
        minutes: item.minutes || item.estimatedMinutes || 0,
        rating: item.rating ?? null,
        conversion: item.conversion ?? null,
        countries: [
          ...new Set(
            item.countries ??
              (locale
                ? [locale.slice(-2)]
                : region.map(one => one.toUpperCase())),
          ),
        ],
        language: language.toLowerCase(),
        devices: DEVICE_KINDS.filter(
          kind =>
            !devices ||
            devices.includes(kind) ||
            (kind === 'phone' && devices.includes('mobile')),
        ),
        qualifications: item.qualifications,
        fullQuotas: item.quotas
          .filter(quota => quota.remaining <= 0)
          .map(quota => quota.conditions),
        exclusionGroup: exclusionGroup ? `${panel.id}:${exclusionGroup}` : null,
        expiresAt: item.expiresAt ?? null,
      };
    })
    .refine(({ minutes }) => minutes > 0, 'Has no length and no estimate')
    .refine(({ language }) => language, 'Has no language')
    .refine(({ countries }) => countries.length > 0, 'Has no country');
};
