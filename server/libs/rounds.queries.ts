import type { Sql, Transaction } from './database';
import type { RoundOf, Series, SeriesSection } from './rounds.config';
import type { Window } from './schedule';

export const ROUND_COLUMNS =
  'id, series_id, starts_at, ends_at, planned_at, terms';

export const findRounds = <S extends Series>(
  sql: Sql,
  { name }: SeriesSection<S>,
  endingAfter: Date,
): Promise<RoundOf<S>[]> =>
  sql.rows(
    `SELECT ${ROUND_COLUMNS} FROM rounds WHERE kind = $1 AND ends_at > $2
     ORDER BY ends_at, starts_at DESC, series_id`,
    [name, endingAfter],
  );

export const lockPlan = (tx: Transaction, kind: string): Promise<number> =>
  tx.run('SELECT pg_advisory_xact_lock(hashtext($1))', [kind]);

/** Each wanted round has its series' id. */
export const savePlan = (
  tx: Transaction,
  kind: string,
  wanted: (Window & { id: string; terms: object })[],
  calledOffIds: string[],
  now: Date,
): Promise<number> =>
  tx.run(
    `WITH called_off AS (DELETE FROM rounds WHERE id = ANY ($4))
     INSERT INTO rounds (kind, planned_at, series_id, starts_at, ends_at, terms)
     SELECT $1, $2, * FROM json_to_recordset($3)
       AS r (id text, "startsAt" timestamptz, "endsAt" timestamptz, terms jsonb)
     ON CONFLICT (kind, series_id, starts_at)
       DO UPDATE SET ends_at = excluded.ends_at, terms = excluded.terms`,
    [kind, now, JSON.stringify(wanted), calledOffIds],
  );
