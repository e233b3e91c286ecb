import type { Member } from '../../accounts/members.queries';
import type { Sql } from '../../libs/database';

export const findStaff = (
  sql: Sql,
): Promise<Pick<Member, 'email' | 'displayName' | 'role'>[]> =>
  sql.rows(
    `SELECT email, display_name, role FROM members
     WHERE role <> 'member' AND erased_at IS NULL ORDER BY role, email`,
  );
