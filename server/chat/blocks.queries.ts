import type { ChatMember } from '../../contract/chat/schemas';
import { PAGE_SIZE } from '../../contract/common';
import type { Sql } from '../libs/database';

/** Returns nothing unless `blockedId` is another member. */
export const insertBlock = (
  sql: Sql,
  blockerId: string,
  blockedId: string,
): Promise<object | undefined> =>
  sql.row(
    `INSERT INTO chat_blocks (blocker_id, blocked_id)
     SELECT $1, id FROM members WHERE id = $2 AND id <> $1 AND erased_at IS NULL
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET seq = DEFAULT RETURNING seq`,
    [blockerId, blockedId],
  );

export const deleteBlock = (
  sql: Sql,
  blockerId: string,
  blockedId: string,
): Promise<number> =>
  sql.run('DELETE FROM chat_blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);

export const findBlocksBefore = (
  sql: Sql,
  blockerId: string,
  seq: number,
): Promise<(ChatMember & { seq: number })[]> =>
  sql.rows(
    `SELECT m.id, m.display_name AS name, b.seq FROM chat_blocks b JOIN members m ON m.id = b.blocked_id
     WHERE b.blocker_id = $1 AND b.seq < $2 ORDER BY b.seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [blockerId, seq],
  );
