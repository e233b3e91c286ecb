import type { Sql } from '../libs/database';
import type { Client } from '../libs/handler';

export const noteDevice = (
  sql: Sql,
  memberId: string,
  deviceId: string,
  now: Date,
): Promise<number> =>
  sql.run(
    `INSERT INTO devices (member_id, device_id, last_seen_at) VALUES ($1, $2, $3)
     ON CONFLICT (member_id, device_id) DO UPDATE SET last_seen_at = $3`,
    [memberId, deviceId, now],
  );

/** The device that made the call, or else the one that last signed in. */
export const deviceIdOf = async (
  sql: Sql,
  memberId: string,
  client: Client,
): Promise<string | undefined> =>
  client.deviceId ??
  (
    await sql.row<{ deviceId: string }>(
      'SELECT device_id FROM devices WHERE member_id = $1 ORDER BY last_seen_at DESC LIMIT 1',
      [memberId],
    )
  )?.deviceId;
