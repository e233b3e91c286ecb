import { CASH_OUT_SOURCES } from '../../contract/ledger/schemas';
import type { Sql } from '../libs/database';

export interface WrongTotals {
  memberId: string;
  /** Confirmed, pending and lifetime coins. */
  kept: number[];
  summed: number[];
}

/** The members whose running totals differ from the sums of their entries. */
export const findWrongTotals = (sql: Sql): Promise<WrongTotals[]> =>
  sql.rows(
    `SELECT * FROM (
       SELECT m.id AS member_id,
         jsonb_build_array(m.confirmed_coins, m.pending_coins, m.lifetime_coins) AS kept,
         jsonb_build_array(coalesce(e.confirmed, 0), coalesce(e.pending, 0), coalesce(e.lifetime, 0)) AS summed
       FROM members m LEFT JOIN (
         SELECT member_id,
           sum(coins) FILTER (WHERE status = 'confirmed') AS confirmed,
           sum(coins) FILTER (WHERE status = 'pending') AS pending,
           sum(coins) FILTER (WHERE status = 'confirmed' AND source <> ALL ($1)) AS lifetime
         FROM ledger_entries GROUP BY member_id) e ON e.member_id = m.id) totals
     WHERE kept <> summed`,
    [CASH_OUT_SOURCES],
  );
