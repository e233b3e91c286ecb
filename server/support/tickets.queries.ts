import type { Category } from '../../contract/support/schemas';
import type { Sql, Transaction } from '../libs/database';
import type { TicketStart, TicketState } from './ticket-state';

export const STATE_COLUMNS = `id, number, member_id, origin, subject, category, language, item,
  item_key, reward_coins, follows_id, status, status_at, held, waiting_since, unanswered_messages,
  follow_up_at, reminded, assignee_id, idle_since, last_message_id, preview, news_seq, read_seq,
  first_reply_at, rating, updated_at`;

export const insertTicket = (
  tx: Transaction,
  start: TicketStart,
  words: string[],
  now: string,
): Promise<TicketState> =>
  tx.one(
    `WITH ticket AS (
       INSERT INTO tickets (member_id, origin, subject, category, language, item, item_key,
         reward_coins, follows_id, status_at, waiting_since, idle_since, created_at, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $10, $10, $10)
       RETURNING ${STATE_COLUMNS}),
     indexed AS (INSERT INTO ticket_words SELECT number, array_to_tsvector($11) FROM ticket)
     SELECT * FROM ticket`,
    [
      start.memberId,
      start.origin,
      start.subject,
      start.category,
      start.language,
      start.item,
      start.itemKey,
      start.rewardCoins,
      start.followsId,
      now,
      words,
    ],
  );

export const updateTicket = (
  tx: Transaction,
  ticket: TicketState,
): Promise<number> =>
  tx.run(
    `UPDATE tickets SET language = $2, status = $3, status_at = $4, held = $5, waiting_since = $6,
       unanswered_messages = $7, follow_up_at = $8, reminded = $9, assignee_id = $10,
       idle_since = $11, last_message_id = $12, preview = $13, news_seq = $14, read_seq = $15,
       first_reply_at = $16, rating = $17, updated_at = $18
     WHERE id = $1`,
    [
      ticket.id,
      ticket.language,
      ticket.status,
      ticket.statusAt,
      ticket.held,
      ticket.waitingSince,
      ticket.unansweredMessages,
      ticket.followUpAt,
      ticket.reminded,
      ticket.assigneeId,
      ticket.idleSince,
      ticket.lastMessageId,
      ticket.preview,
      ticket.newsSeq,
      ticket.readSeq,
      ticket.firstReplyAt,
      ticket.rating,
      ticket.updatedAt,
    ],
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

export const lockFollower = (
  tx: Transaction,
  id: string,
): Promise<TicketState | undefined> =>
  tx.row(lockWhere('follows_id = $1'), [id]);

export const lockTicketsOfItems = (
  tx: Transaction,
  itemKeys: string[],
): Promise<TicketState[]> =>
  tx.rows(lockWhere('item_key = ANY ($1)'), [itemKeys]);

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

export const countMemberTickets = (
  sql: Sql,
  memberId: string,
  claimsSince: string,
): Promise<{ openQuestions: number; recentClaims: number }> =>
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
    `UPDATE tickets SET read_seq = greatest(read_seq, least($3, news_seq))
     WHERE id = $2 AND member_id = $1 RETURNING id`,
    [memberId, id, seq],
  );

export const deleteTicketsOfMember = (
  sql: Sql,
  memberId: string,
): Promise<number> =>
  sql.run('DELETE FROM tickets WHERE member_id = $1', [memberId]);
