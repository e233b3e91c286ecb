import type { Category } from '../../contract/support/schemas';
import type { Sql, Transaction } from '../libs/database';
import { opaque } from '../libs/plans';
import type { TicketState } from './ticket-state';

export const STATE_COLUMNS = `id, number, member_id, origin, subject, category, language, item,
  item_key, reward_coins, follows_id, status, status_at, held, waiting_since, unanswered_messages,
  follow_up_at, reminded, assignee_id, idle_since, last_message_id, preview, last_seq, news_seq,
  read_seq, first_reply_at, rating, updated_at`;

/** Finds nobody once the member is erased, which may happen while this waits. */
export const lockAuthor = (
  tx: Transaction,
  memberId: string,
): Promise<object | undefined> =>
  tx.row(
    'SELECT id FROM members WHERE id = $1 AND erased_at IS NULL FOR NO KEY UPDATE',
    [memberId],
  );

/** The ticket's member and the agent, in the order in which the ledger locks them. */
export const lockParties = (
  tx: Transaction,
  id: string,
  agentId: string,
): Promise<number> =>
  tx.run(
    `SELECT FROM members WHERE id = ANY (ARRAY[$2, (SELECT member_id FROM tickets WHERE id = $1)])
     ORDER BY id FOR NO KEY UPDATE`,
    [id, agentId],
  );

export const findTicket = (
  sql: Sql,
  id: string,
): Promise<TicketState | undefined> =>
  sql.row(`SELECT ${STATE_COLUMNS} FROM tickets WHERE id = $1`, [id]);

const lockWhere = (condition: string): string =>
  `SELECT ${STATE_COLUMNS} FROM tickets WHERE ${condition} FOR NO KEY UPDATE`;

export const lockTicket = (
  tx: Transaction,
  id: string,
): Promise<TicketState | undefined> => tx.row(lockWhere('id = $1'), [id]);

export const findFollower = (
  sql: Sql,
  id: string,
): Promise<{ id: string } | undefined> =>
  sql.row('SELECT id FROM tickets WHERE follows_id = $1', [id]);

export const lockTicketsOfItems = (
  tx: Transaction,
  itemKeys: string[],
): Promise<TicketState[]> =>
  tx.rows(lockWhere(`item_key = ANY (${opaque('$1', 'text[]')})`), [itemKeys]);

/** A ticket about the item that is still going, or else the item's claim. */
export const findCoveringTicket = (
  sql: Sql,
  itemKey: string,
  category: Category,
): Promise<{ id: string } | undefined> =>
  sql.row(
    `SELECT id FROM tickets
     WHERE item_key = $1 AND (status <> 'closed' OR (origin = 'claim' AND category = $2))
     ORDER BY status = 'closed', number DESC LIMIT 1`,
    [itemKey, category],
  );

export interface TicketCounts {
  openQuestions: number;
  recentClaims: number;
}

export const countMemberTickets = (
  sql: Sql,
  memberId: string,
  claimsSince: string,
): Promise<TicketCounts> =>
  sql.one(
    `SELECT count(*) FILTER (WHERE origin = 'question' AND status <> 'closed') AS open_questions,
       count(*) FILTER (WHERE origin = 'claim' AND created_at > $2) AS recent_claims
     FROM tickets WHERE member_id = $1`,
    [memberId, claimsSince],
  );

export const markRead = (
  sql: Sql,
  memberId: string,
  id: string,
  seq: number,
): Promise<object | undefined> =>
  sql.row(
    `UPDATE tickets SET read_seq = greatest(read_seq, least($3::bigint, news_seq))
     WHERE id = $2 AND member_id = $1 RETURNING id`,
    [memberId, id, seq],
  );

export const deleteTicketsOfMember = (
  sql: Sql,
  memberId: string,
): Promise<number> =>
  sql.run('DELETE FROM tickets WHERE member_id = $1', [memberId]);
