import { z } from 'zod';
import { idSchema } from '../common';
import { attemptSchema, shownSurveySchema } from './attempts';
import { answerSchema, questionIdSchema, traitSchema } from './questions';

export const surveyCardSchema = shownSurveySchema.extend({
  id: z.string(),
  rating: z.number(),
  /** From 0 to 1; null until enough attempts have ended. */
  finishRate: z.number().nullable(),
  openQuestions: z.int(),
});
export type SurveyCard = z.output<typeof surveyCardSchema>;

export const surveyDetailsSchema = surveyCardSchema.extend({
  ratings: z.int(),
  typicalMinutes: z.number().nullable(),
  /** The qualifications that the member is known to meet. */
  matchedOn: z.array(traitSchema),
  questions: z.array(questionIdSchema),
  screenOut: z.object({ coins: z.int(), leftToday: z.int() }),
  confirmsWithinHours: z.number(),
});
export type SurveyDetails = z.output<typeof surveyDetailsSchema>;

export const matchSummarySchema = z.object({
  count: z.int(),
  /** Counting stopped early, so there are at least `count`. */
  hasMore: z.boolean(),
  /** The questions most worth answering next, and how many surveys they settle between them. */
  plan: z.object({ questions: z.array(questionIdSchema), settles: z.int() }),
  /** The newest attempt that can be resumed. */
  unfinished: attemptSchema.nullable(),
});
export type MatchSummary = z.output<typeof matchSummarySchema>;

export const openedAttemptSchema = z.object({ id: idSchema, url: z.string() });
export type OpenedAttempt = z.output<typeof openedAttemptSchema>;

export const PAY_PERIOD_DAYS = 7;

export const surveyPaySchema = z.object({
  attempts: z.int(),
  finished: z.int(),
  secondsSpent: z.int(),
  /** Confirmed coins over all the time spent; null under a minute. */
  coinsPerHour: z.int().nullable(),
});
export type SurveyPay = z.output<typeof surveyPaySchema>;

const profileItemSchema = z.object({
  question: questionIdSchema,
  state: z.enum(['unanswered', 'answered', 'declined', 'stale']),
  answer: answerSchema.nullable(),
});
export type ProfileItem = z.output<typeof profileItemSchema>;

export const profileSchema = z.object({
  items: z.array(profileItemSchema),
  hiddenSurveys: z.int(),
});
export type Profile = z.output<typeof profileSchema>;

const hourSchema = z.int().min(0).max(23);

export const alertSettingsSchema = z.strictObject({
  enabled: z.boolean(),
  minCoinsPerMinute: z.int().min(0).max(100_000),
  maxMinutes: z.int().min(1).max(600).nullable(),
  /** In the member's time zone, from the start of one hour to the start of another. */
  quietHours: z
    .strictObject({ from: hourSchema, until: hourSchema })
    .refine(({ from, until }) => from !== until, 'Needs two different hours')
    .nullable(),
});
export type AlertSettings = z.output<typeof alertSettingsSchema>;

export const DEFAULT_ALERTS = {
  enabled: false,
  minCoinsPerMinute: 0,
  maxMinutes: null,
  quietHours: { from: 22, until: 8 },
} satisfies AlertSettings;
