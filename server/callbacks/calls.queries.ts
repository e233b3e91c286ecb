import type { Sql } from '../libs/database';
import type { PartnerEvent } from '../partners/own-dialect';

/** Calls that are `unmatched`, `over_cap` or `unreadable` wait for a person. */
export type Verdict =
  | 'applied'
  | 'repeated'
  | 'test'
  | 'unmatched'
  | 'over_cap'
  | 'unreadable'
  | 'bad_signature';

export interface LoggedCall {
  partnerId: string;
  receivedAt: string;
  event: PartnerEvent | null;
  verdict: Verdict;
  memberId: string | null;
  rewardKey: string | null;
}

export const insertCalls = (
  sql: Sql,
  calls: (LoggedCall & { raw: string })[],
): Promise<number> =>
  sql.run(
    `INSERT INTO partner_calls (partner_id, received_at, raw, event, verdict, member_id, reward_key)
     SELECT * FROM json_to_recordset($1) AS c ("partnerId" text, "receivedAt" timestamptz, raw text,
       event jsonb, verdict text, "memberId" uuid, "rewardKey" text)`,
    [JSON.stringify(calls)],
  );

/** Parsed fields only: the raw call holds the signature. */
export const findCallsOfReward = (
  sql: Sql,
  memberId: string,
  rewardKey: string,
): Promise<LoggedCall[]> =>
  sql.rows(
    `SELECT partner_id, received_at, event, verdict, member_id, reward_key FROM partner_calls
     WHERE member_id = $1 AND reward_key = $2 ORDER BY id LIMIT 50`,
    [memberId, rewardKey],
  );

export const deleteCallsOfMember = (
  sql: Sql,
  memberId: string,
): Promise<number> =>
  sql.run('DELETE FROM partner_calls WHERE member_id = $1', [memberId]);
