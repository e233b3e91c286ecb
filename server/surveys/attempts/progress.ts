import { addHours, differenceInSeconds } from 'date-fns';
import {
  isUnfinished,
  type AttemptStatus,
} from '../../../contract/surveys/attempts';
import { isScreenOut } from '../../ledger/partner-transaction';
import type { RewardOutcome } from '../../ledger/reward-matching';
import type { Progress } from './attempts.queries';

/** A survey left open this long was walked away from. */
export const LONGEST_SITTING_MINUTES = 180;

/** Adds the present sitting to the time spent. One whose end nobody saw counts as the stated length at most. */
const closeSitting = (
  attempt: Progress,
  now: Date,
  endWasSeen: boolean,
): Progress => {
  const elapsed = Math.max(
    0,
    differenceInSeconds(now, attempt.openedAt ?? now),
  );
  const seconds =
    endWasSeen && elapsed < LONGEST_SITTING_MINUTES * 60
      ? elapsed
      : Math.min(elapsed, Math.round(attempt.minutes * 60));
  return {
    ...attempt,
    openedAt: null,
    secondsSpent: attempt.secondsSpent + seconds,
  };
};

export const resumed = (attempt: Progress, now: Date): Progress => ({
  ...closeSitting(attempt, now, false),
  status: 'started',
  openedAt: now.toISOString(),
});

export const abandoned = (attempt: Progress, now: Date): Progress =>
  attempt.status === 'started'
    ? { ...closeSitting(attempt, now, true), status: 'abandoned' }
    : attempt;

export const finished = (
  attempt: Progress,
  by: 'link' | 'member',
  confirmsWithinHours: number,
  now: Date,
): Progress => {
  const finishedAt = attempt.finishedAt ?? now.toISOString();
  if (!isUnfinished(attempt.status)) {
    // The partner's call often comes just before its redirect, which is still evidence.
    return by === 'link' && attempt.finishedBy !== by
      ? { ...attempt, finishedAt, finishedBy: by }
      : attempt;
  }
  return {
    ...closeSitting(attempt, now, true),
    status: 'awaiting',
    finishedAt,
    finishedBy: by,
    dueAt: addHours(now, confirmsWithinHours).toISOString(),
  };
};

const statusAfter = (
  before: AttemptStatus,
  { call, transaction }: RewardOutcome,
): AttemptStatus => {
  if (transaction.status !== 'reversed') {
    return 'completed';
  }
  if (isScreenOut(call.status)) {
    return call.status as AttemptStatus;
  }
  // A screen-out stays one while its pay is reversed and reinstated.
  const wasCutShort = before === 'screened_out' || before === 'quota_full';
  return wasCutShort && call.status !== 'rejected' ? before : 'rejected';
};

export const toldByPartner = (
  attempt: Progress,
  outcome: RewardOutcome,
  confirmsWithinHours: number,
  now: Date,
): Progress => {
  const { call, transaction } = outcome;
  // A completion's coins stand until its own transaction takes them back, so the attempt does too.
  const isAside =
    attempt.status === 'completed' &&
    attempt.transactionRef !== transaction.refId &&
    (attempt.partnerStatus !== 'pending' || transaction.status !== 'confirmed');
  return isAside
    ? attempt
    : {
        ...closeSitting(attempt, now, true),
        status: statusAfter(attempt.status, outcome),
        dueAt:
          attempt.dueAt ?? addHours(now, confirmsWithinHours).toISOString(),
        partnerStatus: call.status,
        partnerStatusAt: now.toISOString(),
        transactionRef: transaction.refId,
      };
};
