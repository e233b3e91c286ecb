import { isDeepStrictEqual } from 'node:util';
import { addHours } from 'date-fns';
import {
  UNMEASURED,
  paysNobody,
  type Measured,
} from '../../../contract/surveys/ranking';
import type { Database, Transaction } from '../../libs/database';
import type { Figures } from './survey';
import { findFigures, lockCatalogue, saveFigures } from './surveys.queries';
import { lockUntallied, markTallied, type Untallied } from './tally.queries';

const PAUSE_HOURS = 24;
// Someone who walked away from an open survey must not stretch its measured length without end.
const MAX_TIMES_STATED = 4;
const MEASURES = Object.keys(UNMEASURED) as (keyof Measured)[];

type Tallied = Omit<Untallied, 'id' | 'surveyId'>;

const shareOf = ({
  status,
  minutes,
  secondsSpent,
  rating,
}: Tallied): Measured => {
  const ended = status !== 'started' && status !== 'awaiting';
  const completed = status === 'completed';
  const seconds = Math.min(
    secondsSpent,
    Math.round(minutes * 60 * MAX_TIMES_STATED),
  );
  return {
    ended: Number(ended),
    completed: Number(completed),
    completedSeconds: completed ? seconds : 0,
    lostSeconds: ended && !completed ? seconds : 0,
    ratings: Number(rating !== null),
    ratingSum: rating ?? 0,
  };
};

/** A survey's figures once an attempt counts as it now stands, in place of how it stood before. */
export const withAttempt = (before: Figures, attempt: Tallied): Figures => {
  const share = shareOf(attempt);
  const after = { ...before };
  for (const measure of MEASURES) {
    after[measure] += share[measure] - (attempt.countedAs?.[measure] ?? 0);
  }
  const at = new Date(attempt.changedAt);
  const isPaused = (before.pausedUntil ?? 0) > at.getTime();
  if (paysNobody(after) && after.ended > before.ended && !isPaused) {
    after.pausedUntil = addHours(at, PAUSE_HOURS).getTime();
  }
  return after;
};

const tallyBatch = async (tx: Transaction): Promise<number> => {
  await lockCatalogue(tx);
  const attempts = await lockUntallied(tx);
  if (attempts.length === 0) {
    return 0;
  }
  // Saved figures make every process rank again, which a resumed or awaiting attempt gives no cause for.
  const moved = attempts.filter(
    attempt =>
      !isDeepStrictEqual(shareOf(attempt), attempt.countedAs ?? UNMEASURED),
  );
  const figures = await findFigures(
    tx,
    moved.map(({ surveyId }) => surveyId),
  );
  for (const attempt of moved) {
    const { surveyId } = attempt;
    figures.set(
      surveyId,
      withAttempt(figures.get(surveyId) ?? UNMEASURED, attempt),
    );
  }
  await saveFigures(tx, figures);
  return markTallied(
    tx,
    attempts.map(({ id }) => id),
    attempts.map(shareOf),
  );
};

/** Adds changed attempts to their surveys' figures, so that callbacks never queue on one survey's row. */
export const tallyAttempts = async (db: Database): Promise<void> => {
  if (await db.transaction(tallyBatch)) {
    await tallyAttempts(db);
  }
};
