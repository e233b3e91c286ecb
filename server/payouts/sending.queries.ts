import type { Sql, Transaction } from '../libs/database';
import { REQUEST_COLUMNS, type StoredRequest } from './withdrawals.queries';

const START_PROCESSING = `status = 'processing',
  updated_at = CASE status WHEN 'requested' THEN $1 ELSE updated_at END,
  events = CASE status WHEN 'requested' THEN events || $2::jsonb ELSE events END`;

const startValues = (now: Date): unknown[] => [
  now,
  JSON.stringify({ status: 'processing', reason: null, at: now }),
];

/** Takes requests that are due at a provider. Unless rescheduled, they fall due again at `until`. */
export const leaseDue = (
  tx: Transaction,
  now: Date,
  until: Date,
  limit: number,
): Promise<StoredRequest[]> =>
  tx.rows(
    `UPDATE withdrawals SET ${START_PROCESSING}, tries = tries + 1, next_try_at = $3
     WHERE id = ANY (ARRAY(
       SELECT id FROM withdrawals WHERE next_try_at <= $1
       ORDER BY next_try_at LIMIT $4 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${REQUEST_COLUMNS}`,
    [...startValues(now), until, limit],
  );

export const reschedule = (
  sql: Sql,
  id: string,
  accepted: boolean,
  nextTryAt: Date,
): Promise<number> =>
  sql.run(
    `UPDATE withdrawals SET accepted = accepted OR $2, next_try_at = $3 WHERE id = $1 AND status = 'processing'`,
    [id, accepted, nextTryAt],
  );

export const findNextDue = async (sql: Sql): Promise<string | null> =>
  (
    await sql.one<{ at: string | null }>(
      'SELECT min(next_try_at) AS at FROM withdrawals',
    )
  ).at;

export const startManual = (
  tx: Transaction,
  now: Date,
): Promise<StoredRequest[]> =>
  tx.rows(
    `WITH started AS (
       UPDATE withdrawals SET ${START_PROCESSING}
       WHERE id = ANY (ARRAY(
         SELECT id FROM withdrawals WHERE status = 'requested' AND provider_id IS NULL AND NOT held
         FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING ${REQUEST_COLUMNS})
     SELECT * FROM started ORDER BY seq`,
    startValues(now),
  );

export const listStartedManual = (sql: Sql): Promise<StoredRequest[]> =>
  sql.rows(
    `SELECT ${REQUEST_COLUMNS} FROM withdrawals WHERE status = 'processing' AND provider_id IS NULL ORDER BY seq`,
  );
