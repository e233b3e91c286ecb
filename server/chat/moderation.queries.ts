import type { Role } from '../../contract/accounts/schemas';
import type { Moderation, MutedMember } from '../../contract/chat/schemas';
import { PAGE_SIZE } from '../../contract/common';
import type { Sql, Transaction } from '../libs/database';

export interface NewModeration {
  action: Moderation['action'];
  moderatorId: string;
  memberId: string;
  messageId?: number;
  minutes?: number;
}

export const insertModeration = (
  tx: Transaction,
  { action, moderatorId, memberId, messageId, minutes }: NewModeration,
  now: Date,
): Promise<number> =>
  tx.run(
    `INSERT INTO chat_moderations (action, moderator_id, member_id, message_id, minutes, done_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [action, moderatorId, memberId, messageId, minutes, now],
  );

export const findModerationsBefore = (
  sql: Sql,
  id: number,
): Promise<Moderation[]> =>
  sql.rows(
    `SELECT d.id, d.action, moderator.display_name AS moderator_name,
       m.display_name AS member_name, d.minutes, d.done_at AS at
     FROM chat_moderations d JOIN members m ON m.id = d.member_id
     LEFT JOIN members moderator ON moderator.id = d.moderator_id
     WHERE d.id < $1 ORDER BY d.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [id],
  );

export const setMute = (
  tx: Transaction,
  memberId: string,
  until: Date,
): Promise<(MutedMember & { role: Role }) | undefined> =>
  tx.row(
    `UPDATE members SET muted_until = $2 WHERE id = $1 AND erased_at IS NULL
     RETURNING id, display_name AS name, muted_until, role`,
    [memberId, until],
  );

export const liftMute = (
  tx: Transaction,
  memberId: string,
  now: Date,
): Promise<number> =>
  tx.run(
    'UPDATE members SET muted_until = NULL WHERE id = $1 AND muted_until > $2',
    [memberId, now],
  );

/** In the order of the last thing done about each member. */
export const findMutedBefore = (
  sql: Sql,
  moderationId: number,
  now: Date,
): Promise<(MutedMember & { seq: number })[]> =>
  sql.rows(
    `SELECT m.id, m.display_name AS name, m.muted_until, latest.seq
     FROM members m, LATERAL (SELECT max(id) AS seq FROM chat_moderations WHERE member_id = m.id) latest
     WHERE m.muted_until > $2 AND latest.seq < $1 ORDER BY latest.seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [moderationId, now],
  );
