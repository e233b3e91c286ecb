import type { Sql, Transaction } from '../libs/database';
import { ROUND_COLUMNS } from '../libs/rounds.queries';
import type { DropRound } from './bonuses.config';

export interface DropRow extends DropRound {
  claims: number;
  claimed: boolean;
}

export const findDrops = (
  sql: Sql,
  ids: string[],
  memberId: string,
): Promise<DropRow[]> =>
  sql.rows(
    `SELECT ${ROUND_COLUMNS}, coalesce(claims, 0) AS claims,
       EXISTS (SELECT FROM ledger_entries
         WHERE member_id = $2 AND ref_id = rounds.id::text AND source = 'drop') AS claimed
     FROM rounds LEFT JOIN coin_drops USING (id)
     WHERE id = ANY ($1) AND kind = 'drops' ORDER BY ends_at, id`,
    [ids, memberId],
  );

/** Returns the number of claims with this one, or nothing when the drop is full. */
export const takePlace = (
  tx: Transaction,
  { id, terms }: DropRound,
): Promise<{ claims: number } | undefined> =>
  tx.row(
    `INSERT INTO coin_drops AS d (id, claims) VALUES ($1, 1)
     ON CONFLICT (id) DO UPDATE SET claims = d.claims + 1 WHERE d.claims < $2
     RETURNING claims`,
    [id, terms.maxClaims],
  );

/** Returns nothing when the drop was announced before. */
export const markAnnounced = (
  tx: Transaction,
  id: string,
): Promise<{ claims: number } | undefined> =>
  tx.row(
    `INSERT INTO coin_drops AS d (id, announced) VALUES ($1, true)
     ON CONFLICT (id) DO UPDATE SET announced = true WHERE NOT d.announced
     RETURNING claims`,
    [id],
  );
