import { subHours } from 'date-fns';
import { isUnfinished, type Attempt } from '../../../contract/surveys/attempts';
import type { AttemptRow } from './attempts.queries';

const RESUMABLE_HOURS = 24;

export const resumableSince = (now: Date): Date =>
  subHours(now, RESUMABLE_HOURS);

export const presentAttempt = (row: AttemptRow, now: Date): Attempt => ({
  id: row.id,
  reference: row.reference,
  title: row.title,
  topic: row.topic,
  partnerName: row.partnerName,
  brandColor: row.brandColor,
  coins: row.coins,
  minutes: row.minutes,
  status: row.status,
  startedAt: row.startedAt,
  secondsSpent: row.secondsSpent,
  finishedAt: row.finishedAt,
  finishedBy: row.finishedBy,
  dueAt: row.dueAt,
  partnerStatus: row.partnerStatus,
  paidCoins: row.paidCoins,
  paidBySupport: row.paidBySupport,
  overdue:
    row.status === 'awaiting' &&
    !row.paidBySupport &&
    new Date(row.dueAt ?? now) < now,
  resumable:
    isUnfinished(row.status) && new Date(row.startedAt) > resumableSince(now),
  rating: row.rating,
});
