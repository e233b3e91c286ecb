import type { Attempt } from '../../../contract/surveys/attempts';
import type { Measured } from '../../../contract/surveys/ranking';
import type { Transaction } from '../../libs/database';

export interface Untallied extends Pick<
  Attempt,
  'id' | 'status' | 'minutes' | 'secondsSpent' | 'rating'
> {
  surveyId: string;
  changedAt: string | number;
  countedAs: Measured | null;
}

export const lockUntallied = (tx: Transaction): Promise<Untallied[]> =>
  tx.rows(
    `SELECT id, survey_id, status, minutes, seconds_spent, rating, changed_at, counted_as
     FROM survey_attempts WHERE id = ANY (ARRAY(SELECT attempt_id FROM untallied_attempts LIMIT 500))
     ORDER BY seq FOR NO KEY UPDATE SKIP LOCKED`,
  );

export const markTallied = (
  tx: Transaction,
  ids: string[],
  shares: Measured[],
): Promise<number> =>
  tx.run(
    `WITH unqueued AS (DELETE FROM untallied_attempts WHERE attempt_id = ANY ($1::uuid[]))
     UPDATE survey_attempts a SET counted_as = t.share
     FROM unnest($1::uuid[], $2::jsonb[]) AS t (id, share) WHERE a.id = t.id`,
    [ids, shares],
  );
