import type { Sql, Transaction } from '../libs/database';
import { CLICK_KEY_LENGTH } from './reward-keys';
import type { PartnerTransaction } from './partner-transaction';

/** Advisory locks also cover transactions that have no row yet. They come before any wallet's. */
export const lockPartnerTransactions = (
  tx: Transaction,
  refIds: string[],
): Promise<PartnerTransaction[]> => {
  tx.pipeline(
    tx.run(
      `SELECT count(pg_advisory_xact_lock(key))
     FROM (SELECT hashtextextended(ref_id, 0) AS key FROM unnest($1::text[]) ref_id ORDER BY 1) keys`,
      [refIds],
    ),
  );
  return tx.rows(
    `SELECT ref_id, member_id, kind, reward_key, status, coins, spent_call_ids
     FROM partner_transactions WHERE ref_id = ANY ($1)`,
    [refIds],
  );
};

export const savePartnerTransactions = (
  tx: Transaction,
  transactions: PartnerTransaction[],
): Promise<number> =>
  tx.run(
    `INSERT INTO partner_transactions (ref_id, member_id, kind, reward_key, status, coins, spent_call_ids)
     SELECT * FROM json_to_recordset($1) AS t ("refId" text, "memberId" uuid, kind text,
       "rewardKey" text, status text, coins int, "spentCallIds" text[])
     ON CONFLICT (ref_id) DO UPDATE SET member_id = excluded.member_id, status = excluded.status,
       reward_key = excluded.reward_key, coins = excluded.coins,
       spent_call_ids = excluded.spent_call_ids`,
    [JSON.stringify(transactions)],
  );

export const findRewardKeysOfClicks = async (
  sql: Sql,
  clickKeys: string[],
): Promise<string[]> => {
  const rows = await sql.rows<{ rewardKey: string }>(
    `SELECT DISTINCT reward_key FROM ledger_entries
     WHERE reward_key LIKE 'offer:%' AND left(reward_key, ${CLICK_KEY_LENGTH}) = ANY ($1)`,
    [clickKeys],
  );
  return rows.map(row => row.rewardKey);
};

export const findScreenOutsSince = (
  sql: Sql,
  memberIds: string[],
  since: Date,
): Promise<{ memberId: string; createdAt: string }[]> =>
  sql.rows(
    `SELECT member_id, created_at FROM ledger_entries
     WHERE source = 'screenout' AND member_id = ANY ($1) AND created_at >= $2`,
    [memberIds, since],
  );
