import { z } from 'zod';
import { optionsOf, traitSchema } from '../../contract/surveys/questions';
import { sharePercentSchema, unitSchema } from './amounts';
import { feedSchema } from './feed.config';

const SURVEY_FIELDS = [
  'id',
  'title',
  'topic',
  'url',
  'reward',
  'minutes',
  'estimatedMinutes',
  'rating',
  'conversion',
  'countries',
  'language',
  'devices',
  'qualifications',
  'quotas',
  'exclusionGroup',
  'expiresAt',
] as const;

const questionMappingSchema = z
  .strictObject({
    question: traitSchema,
    /** For each of the partner's answer ids, our options that it covers. */
    answers: z.record(z.string(), z.array(z.string()).min(1)).optional(),
  })
  .superRefine(({ question, answers = {} }, context) => {
    const stray = Object.values(answers)
      .flat()
      .find(option => !optionsOf(question)?.includes(option));
    if (stray) {
      context.addIssue(`"${stray}" is not an answer to ${question}`);
    }
  });

export const surveyFeedSchema = feedSchema.extend({
  /** A catalogue is the whole supply, which we match. A member feed is matched by the partner. */
  kind: z.enum(['catalogue', 'member']).default('catalogue'),
  /** Keeps two partners' survey ids apart. The partner's id and a colon unless given. */
  idPrefix: z.string().max(41).optional(),
  /** The partner's name for each field that it calls something else. */
  fields: z.partialRecord(z.enum(SURVEY_FIELDS), z.string()).default({}),
  rewardUnit: unitSchema.default('coins'),
  sharePercent: sharePercentSchema,
  conversionUnit: z.enum(['fraction', 'percent']).default('fraction'),
  /** By the partner's question id. Left out, the partner uses our own ids. */
  questions: z.record(z.string(), questionMappingSchema).optional(),
});
export type SurveyFeed = z.output<typeof surveyFeedSchema>;
