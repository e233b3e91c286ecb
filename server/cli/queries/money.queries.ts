import type { WithdrawalStatus } from '../../../contract/payouts/schemas';
import type { Sql, Transaction } from '../../libs/database';
import type { Shelf } from '../../payouts/stock.queries';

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

export interface OpenRequests {
  method: string;
  providerId: string | null;
  status: WithdrawalStatus;
  held: boolean;
  accepted: boolean;
  requests: number;
  coins: number;
  oldestAt: string;
  oldestId: string;
}

/** By method and by what they wait for, the longest wait first. */
export const groupOpenRequests = (sql: Sql): Promise<OpenRequests[]> =>
  sql.rows(
    `SELECT method, provider_id, status, held, accepted, count(*) AS requests, sum(coins) AS coins,
       min(created_at) AS oldest_at, (array_agg(id ORDER BY seq))[1] AS oldest_id
     FROM withdrawals WHERE ${OPEN} GROUP BY 1, 2, 3, 4, 5 ORDER BY oldest_at`,
  );

export const countStock = (sql: Sql): Promise<(Shelf & { codes: number })[]> =>
  sql.rows(
    `SELECT card_id, currency, value, count(*) AS codes FROM gift_codes
     WHERE withdrawal_id IS NULL GROUP BY 1, 2, 3`,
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
