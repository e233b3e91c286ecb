import type { Sql, Transaction } from '../../libs/database';

const OPEN = "status IN ('requested', 'processing')";

interface CoinsOwed {
  members: number;
  confirmed: number;
  requested: number;
  pending: number;
  overdrawn: number;
}

export const sumCoinsOwed = (sql: Sql): Promise<CoinsOwed> =>
  sql.one(
    `SELECT count(*) AS members,
       coalesce(sum(greatest(confirmed_coins, 0)), 0)::bigint AS confirmed,
       (SELECT coalesce(sum(coins), 0) FROM withdrawals WHERE ${OPEN}) AS requested,
       coalesce(sum(pending_coins), 0)::bigint AS pending,
       coalesce(sum(least(confirmed_coins, 0)), 0)::bigint AS overdrawn
     FROM members WHERE erased_at IS NULL`,
  );

export const findProvidersInUse = (sql: Sql): Promise<{ id: string }[]> =>
  sql.rows(
    `SELECT DISTINCT provider_id AS id FROM withdrawals WHERE ${OPEN} AND provider_id IS NOT NULL`,
  );

/** In id order, as everything that locks many members does. */
export const lockMembersOfRequests = (
  tx: Transaction,
  requestIds: string[],
): Promise<number> =>
  tx.run(
    `SELECT FROM members WHERE id IN (SELECT member_id FROM withdrawals WHERE id = ANY ($1))
     ORDER BY id FOR NO KEY UPDATE`,
    [requestIds],
  );
