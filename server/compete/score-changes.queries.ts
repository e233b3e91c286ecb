import type { Sql, Transaction } from '../libs/database';

export interface ScoreChange {
  memberId: string;
  coins: number;
  confirmedAt: string | null;
}

export const queueChanges = (
  sql: Sql,
  changes: ScoreChange[],
): Promise<number> =>
  sql.run(
    `INSERT INTO score_changes (member_id, coins, confirmed_at)
     SELECT * FROM json_to_recordset($1) AS c ("memberId" uuid, coins int, "confirmedAt" timestamptz)`,
    [JSON.stringify(changes)],
  );

/** The lock on all scores. No holder of a member's lock may wait for it. */
export const lockScores = (tx: Transaction): Promise<number> =>
  tx.run('UPDATE score_version SET version = version + 1');

/** Removes the oldest changes from the queue. */
export const takeChanges = (
  tx: Transaction,
  limit: number,
): Promise<(ScoreChange & { erased: boolean })[]> =>
  tx.rows(
    `WITH taken AS (
       DELETE FROM score_changes
       WHERE id = ANY (ARRAY(SELECT id FROM score_changes ORDER BY id LIMIT $1)) RETURNING *)
     SELECT member_id, coins, confirmed_at,
       (SELECT erased_at IS NOT NULL FROM members WHERE id = member_id) AS erased
     FROM taken ORDER BY id`,
    [limit],
  );
