import { strayPrefixOf } from '../ledger/reward-keys';
import type { Sql } from '../libs/database';
import type { PartnerEvent } from '../partners/partner-call';
import { HELD, REFUSED, type Verdict } from './verdicts';

export interface Judgement {
  event: PartnerEvent | null;
  verdict: Verdict;
  /** Why the call is unreadable. */
  problem: string | null;
  memberId: string | null;
  rewardKey: string | null;
}

export interface LoggedCall extends Judgement {
  id: number;
  partnerId: string;
  endpoint: string;
  receivedAt: string;
}

export interface StoredCall extends LoggedCall {
  raw: string;
}

const LOGGED =
  'id, partner_id, endpoint, received_at, event, verdict, problem, member_id, reward_key';
// The partial index is used only by a statement that repeats its condition.
const UNSETTLED = "verdict NOT IN ('applied', 'repeated', 'test', 'dismissed')";

/** A reversal can come long after its member was erased. Such a call is not kept. */
export const insertCalls = (
  sql: Sql,
  calls: Omit<StoredCall, 'id' | 'receivedAt'>[],
  now: Date,
): Promise<number> =>
  sql.run(
    `INSERT INTO partner_calls (received_at, partner_id, endpoint, raw, event, verdict, problem, member_id, reward_key)
     SELECT $2, * FROM json_to_recordset($1) AS c ("partnerId" text, endpoint text, raw text,
       event jsonb, verdict text, problem text, "memberId" uuid, "rewardKey" text)
     WHERE (SELECT erased_at FROM members WHERE id = c."memberId") IS NULL`,
    [JSON.stringify(calls), now],
  );

export const updateCall = (
  sql: Sql,
  id: number,
  { event, verdict, problem, memberId, rewardKey }: Judgement,
): Promise<number> =>
  sql.run(
    `UPDATE partner_calls SET event = $2, verdict = $3, problem = $4, member_id = $5, reward_key = $6
     WHERE id = $1`,
    [id, event, verdict, problem, memberId, rewardKey],
  );

export const lockCall = (
  sql: Sql,
  id: number,
): Promise<StoredCall | undefined> =>
  sql.row(`SELECT ${LOGGED}, raw FROM partner_calls WHERE id = $1 FOR UPDATE`, [
    id,
  ]);

export interface CallFilter {
  partner?: string;
  /** The refused calls, in place of the held ones. */
  refused?: boolean;
  limit?: number;
}

/** Oldest first. */
export const findUnsettledCalls = (
  sql: Sql,
  { partner, refused, limit }: CallFilter,
): Promise<LoggedCall[]> =>
  sql.rows(
    `SELECT ${LOGGED} FROM partner_calls
     WHERE ${UNSETTLED} AND verdict = ANY ($1) AND partner_id = coalesce($2, partner_id)
     ORDER BY id LIMIT $3`,
    [refused ? REFUSED : HELD, partner, limit],
  );

export const countHeldCalls = async (sql: Sql): Promise<number> => {
  const { count } = await sql.one<{ count: number }>(
    `SELECT count(*) FROM partner_calls WHERE ${UNSETTLED} AND verdict = ANY ($1)`,
    [HELD],
  );
  return count;
};

/** Parsed fields only: the raw call holds the signature. */
export const findCallsOfReward = (
  sql: Sql,
  memberId: string,
  rewardKey: string,
): Promise<LoggedCall[]> =>
  sql.rows(
    `SELECT ${LOGGED} FROM partner_calls
     WHERE member_id = $1 AND (reward_key = $2 OR starts_with(reward_key, $3))
     ORDER BY id LIMIT 50`,
    [memberId, rewardKey, strayPrefixOf(rewardKey)],
  );

export const deleteCallsOfMember = (
  sql: Sql,
  memberId: string,
): Promise<number> =>
  sql.run('DELETE FROM partner_calls WHERE member_id = $1', [memberId]);

/** A held call stays until a person has dealt with it. */
export const deleteCallsBefore = (sql: Sql, cutoff: Date): Promise<number> =>
  sql.run(
    'DELETE FROM partner_calls WHERE received_at < $1 AND verdict <> ALL ($2)',
    [cutoff, HELD],
  );
