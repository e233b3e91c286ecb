import type { ChatMessage } from '../../contract/chat/schemas';
import { PAGE_SIZE } from '../../contract/common';
import type { Language } from '../../contract/languages';
import type { Sql, Transaction } from '../libs/database';

/** Of `chat_messages c` joined to its author, `members m`. */
export const MESSAGE_COLUMNS = `c.id, c.room, c.author_id, m.display_name AS author_name,
  m.role = 'moderator' AS from_moderator, coalesce(c.body, '') AS body,
  c.body IS NULL AS deleted, c.sent_at AS at`;

/** Returns nothing when the author is muted. The lock waits for a mute that is being committed. */
export const insertMessage = (
  tx: Transaction,
  authorId: string,
  room: Language,
  body: string,
  now: Date,
): Promise<{ id: number } | undefined> =>
  tx.row(
    `INSERT INTO chat_messages (author_id, room, body, sent_at)
     SELECT id, $2, $3, $4 FROM members
     WHERE id = $1 AND (muted_until IS NULL OR muted_until <= $4) FOR NO KEY UPDATE
     RETURNING id`,
    [authorId, room, body, now],
  );

// Comparing rows keeps the planner on the room's index, which a quiet room needs.
export const findMessagesBefore = (
  sql: Sql,
  readerId: string,
  room: Language,
  id: number,
): Promise<ChatMessage[]> =>
  sql.rows(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages c JOIN members m ON m.id = c.author_id
     WHERE c.room >= $2 AND (c.room, c.id) < ($2, $3) AND NOT EXISTS (
       SELECT FROM chat_blocks WHERE blocker_id = $1 AND blocked_id = c.author_id)
     ORDER BY c.room DESC, c.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [readerId, room, id],
  );

export const findMessagesWithBlockers = (
  sql: Sql,
  ids: number[],
): Promise<(ChatMessage & { blockerIds: string[] })[]> =>
  sql.rows(
    `SELECT ${MESSAGE_COLUMNS},
       ARRAY(SELECT blocker_id::text FROM chat_blocks WHERE blocked_id = c.author_id) AS blocker_ids
     FROM chat_messages c JOIN members m ON m.id = c.author_id
     WHERE c.id = ANY ($1) ORDER BY c.id`,
    [ids],
  );

export const lockMessage = (
  tx: Transaction,
  id: number,
): Promise<Pick<ChatMessage, 'room' | 'authorId' | 'deleted'> | undefined> =>
  tx.row(
    'SELECT room, author_id, body IS NULL AS deleted FROM chat_messages WHERE id = $1 FOR NO KEY UPDATE',
    [id],
  );

export const wipeMessage = (tx: Transaction, id: number): Promise<number> =>
  tx.run('UPDATE chat_messages SET body = NULL WHERE id = $1', [id]);
