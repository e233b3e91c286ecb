import type { Caller } from '../libs/caller';
import type { Sql } from '../libs/database';

/** Also notes the device, if the call named one. */
export const insertSession = (
  sql: Sql,
  id: string,
  memberId: string,
  deviceId: string | null,
  now: Date,
  expiresAt: Date,
): Promise<number> =>
  sql.run(
    `WITH device AS (
       INSERT INTO devices (member_id, device_id, last_seen_at)
       SELECT $1::uuid, $2::text, $3 WHERE $2 IS NOT NULL
       ON CONFLICT (member_id, device_id) DO UPDATE SET last_seen_at = excluded.last_seen_at)
     INSERT INTO sessions (id, member_id, expires_at) VALUES ($5, $1, $4)`,
    [memberId, deviceId, now, expiresAt, id],
  );

export const extendSession = (
  sql: Sql,
  sessionId: string,
  expiresAt: Date,
): Promise<number> =>
  sql.run('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);

export const findCaller = (
  sql: Sql,
  sessionId: string,
): Promise<Omit<Caller, 'tokenExpiresAt'> | undefined> =>
  sql.row(
    `SELECT m.id, s.id AS session_id, m.role, m.country, m.language, m.time_zone,
       m.display_name, m.deletion_requested_at IS NOT NULL AS locked
     FROM sessions s JOIN members m ON m.id = s.member_id WHERE s.id = $1`,
    [sessionId],
  );

export const deleteSessions = (
  sql: Sql,
  memberId: string,
  sessionId?: string,
): Promise<number> =>
  sql.run(
    'DELETE FROM sessions WHERE member_id = $1 AND ($2::uuid IS NULL OR id = $2)',
    [memberId, sessionId],
  );

export const deleteExpiredSessions = (sql: Sql, now: Date): Promise<number> =>
  sql.run('DELETE FROM sessions WHERE expires_at < $1', [now]);
