import type { Sql } from '../libs/database';

export const findImage = (
  sql: Sql,
  id: string,
  viewer: { id: string; isAgent: boolean },
): Promise<{ jpeg: Buffer } | undefined> =>
  sql.row(
    `SELECT jpeg FROM ticket_images i JOIN tickets t ON t.id = i.ticket_id
     WHERE i.id = $1 AND (t.member_id = $2 OR $3)`,
    [id, viewer.id, viewer.isAgent],
  );
