import type { Sql } from '../libs/database';

export interface PollKey {
  partnerId: string;
  name: 'surveys' | 'offers';
}

export interface SkippedItem {
  item: string;
  problem: string;
}

/** Returns the poll's number, or nothing if one has started since `unlessSince`. */
export const beginPoll = (
  sql: Sql,
  { partnerId, name }: PollKey,
  now: Date,
  unlessSince: Date | null,
): Promise<{ begun: number } | undefined> =>
  sql.row(
    `INSERT INTO partner_polls AS p (partner_id, feed, started_at) VALUES ($1, $2, $3)
     ON CONFLICT (partner_id, feed) DO UPDATE SET started_at = $3, begun = p.begun + 1
     WHERE $4::timestamptz IS NULL OR p.started_at NOT BETWEEN $4 AND $3
     RETURNING begun`,
    [partnerId, name, now, unlessSince],
  );

export const makePollsDue = (sql: Sql): Promise<number> =>
  sql.run(`UPDATE partner_polls SET started_at = 'epoch'`);

/** Returns 0 if a later poll is already stored. */
export const notePollSuccess = (
  sql: Sql,
  { partnerId, name }: PollKey,
  poll: { begun: number; itemCount: number; skipped: SkippedItem[] },
  now: Date,
): Promise<number> =>
  sql.run(
    `UPDATE partner_polls SET stored = $3, succeeded_at = $4, item_count = $5,
       skipped_count = $6, skipped = $7, error = NULL
     WHERE partner_id = $1 AND feed = $2 AND stored < $3`,
    [
      partnerId,
      name,
      poll.begun,
      now,
      poll.itemCount,
      poll.skipped.length,
      JSON.stringify(poll.skipped.slice(0, 20)),
    ],
  );

export const notePollFailure = (
  sql: Sql,
  { partnerId, name }: PollKey,
  error: string,
): Promise<number> =>
  sql.run(
    'UPDATE partner_polls SET error = $3 WHERE partner_id = $1 AND feed = $2',
    [partnerId, name, error.replaceAll('\0', '')],
  );
