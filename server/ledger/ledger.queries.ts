import type { Sql, Transaction } from '../libs/database';
import { opaque } from '../libs/plans';
import type { Entry, LockedWallet } from './book';

const ENTRY_COLUMNS = `id, member_id, source, ref_id, reward_key, title, coins, status,
  history, created_at, confirmed_at`;

/** In id order, so that writers who need several wallets cannot deadlock. */
export const lockWallets = (
  tx: Transaction,
  memberIds: string[],
): Promise<LockedWallet[]> =>
  tx.rows(
    `SELECT id, confirmed_coins, pending_coins, lifetime_coins, confirmed_surveys,
       wallet_version, time_zone
     FROM members WHERE id = ANY (${opaque('$1', 'uuid[]')}) ORDER BY id FOR NO KEY UPDATE`,
    [memberIds],
  );

export const saveEntries = (
  tx: Transaction,
  entries: Entry[],
  wallets: LockedWallet[],
): Promise<number> =>
  tx.run(
    `WITH totals AS (
       UPDATE members m SET confirmed_coins = w."confirmedCoins", pending_coins = w."pendingCoins",
         lifetime_coins = w."lifetimeCoins", confirmed_surveys = w."confirmedSurveys",
         wallet_version = w."walletVersion"
       FROM json_to_recordset($2) AS w (id uuid, "confirmedCoins" bigint, "pendingCoins" bigint,
         "lifetimeCoins" bigint, "confirmedSurveys" int, "walletVersion" int)
       WHERE m.id = w.id AND m.id = ANY (${opaque('$3', 'uuid[]')}))
     INSERT INTO ledger_entries (${ENTRY_COLUMNS})
     SELECT * FROM json_to_recordset($1) AS e (id uuid, "memberId" uuid, source text, "refId" text,
       "rewardKey" text, title jsonb, coins int, status text, history jsonb,
       "createdAt" timestamptz, "confirmedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET coins = excluded.coins, status = excluded.status,
       history = excluded.history, confirmed_at = excluded.confirmed_at`,
    [
      JSON.stringify(entries),
      JSON.stringify(wallets),
      wallets.map(wallet => wallet.id),
    ],
  );

export const findEntry = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<Entry | undefined> =>
  sql.row(
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries WHERE id = $2 AND member_id = $1`,
    [memberId, id],
  );

export const findEntriesOfRewards = (
  sql: Sql,
  rewardKeys: string[],
): Promise<Entry[]> =>
  sql.rows(
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries
     WHERE reward_key = ANY (${opaque('$1', 'text[]')}) ORDER BY seq`,
    [rewardKeys],
  );
