import type { Sql } from '../libs/database';
import type { Client } from '../libs/handler';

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
