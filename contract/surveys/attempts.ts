import { z } from 'zod';
import { colorSchema, idSchema, instantSchema } from '../common';
import { partnerStatusSchema } from '../ledger/schemas';
import { topicSchema } from './topics';

/** What a survey's card shows, and an attempt keeps. */
export const shownSurveySchema = z.object({
  /** Null when the partner gave none; the app then names the topic. */
  title: z.string().nullable(),
  topic: topicSchema,
  partnerName: z.string(),
  brandColor: colorSchema,
  coins: z.int(),
  minutes: z.number(),
});
export type ShownSurvey = z.output<typeof shownSurveySchema>;

const attemptStatusSchema = z.enum([
  'started',
  'awaiting',
  'completed',
  'screened_out',
  'quota_full',
  'rejected',
  'abandoned',
]);
export type AttemptStatus = z.output<typeof attemptStatusSchema>;

export const attemptSchema = shownSurveySchema.extend({
  id: idSchema,
  /** Short enough to read out, such as S-4K7Q2M. */
  reference: z.string(),
  status: attemptStatusSchema,
  startedAt: instantSchema,
  secondsSpent: z.int(),
  finishedAt: instantSchema.nullable(),
  /** The member came back by the finish link, or said they had finished. */
  finishedBy: z.enum(['link', 'member']).nullable(),
  /** When the partner's word is usually in by. */
  dueAt: instantSchema.nullable(),
  /** The partner's latest word. */
  partnerStatus: partnerStatusSchema.nullable(),
  /** Confirmed coins from the partner, support or a screen-out; cashback apart. */
  paidCoins: z.int(),
  paidBySupport: z.boolean(),
  /** Awaiting past `dueAt` and unpaid, so the member may claim. */
  overdue: z.boolean(),
  resumable: z.boolean(),
  rating: z.int().nullable(),
});
export type Attempt = z.output<typeof attemptSchema>;

/** Where a partner sends the member afterwards. It never credits. */
export const finishPath = (attemptId: string): string =>
  `/attempts/${attemptId}/return`;

export const isUnfinished = (status: AttemptStatus): boolean =>
  status === 'started' || status === 'abandoned';

export type Outcome =
  | Exclude<AttemptStatus, 'completed'>
  | 'overdue'
  | 'pending'
  | 'confirmed'
  | 'reversed'
  | 'paid_by_support';

/** What a member is told about an attempt: its status, refined by what became of the coins. */
export const outcomeOf = (attempt: Attempt): Outcome => {
  const { status, partnerStatus } = attempt;
  if (status === 'completed' && partnerStatus !== 'pending') {
    return 'confirmed';
  }
  if (attempt.paidBySupport) {
    return 'paid_by_support';
  }
  if (status === 'completed') {
    return 'pending';
  }
  if (partnerStatus === 'reversed') {
    return 'reversed';
  }
  return attempt.overdue ? 'overdue' : status;
};
