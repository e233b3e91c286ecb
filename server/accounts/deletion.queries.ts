import type { Sql, Transaction } from '../libs/database';
import { MEMBER_COLUMNS, type Member } from './members.queries';

/** Returns nothing when the member has asked already. */
export const setDeletionRequest = (
  sql: Sql,
  memberId: string,
  requestedAt: string,
): Promise<Member | undefined> =>
  sql.row(
    `UPDATE members SET deletion_requested_at = $2
     WHERE id = $1 AND deletion_requested_at IS NULL RETURNING ${MEMBER_COLUMNS}`,
    [memberId, requestedAt],
  );

/** Returns nothing once the member is erased. */
export const clearDeletionRequest = (
  sql: Sql,
  memberId: string,
): Promise<Member | undefined> =>
  sql.row(
    `UPDATE members SET deletion_requested_at = NULL
     WHERE id = $1 AND erased_at IS NULL RETURNING ${MEMBER_COLUMNS}`,
    [memberId],
  );

const DUE = 'deletion_requested_at <= $1 AND erased_at IS NULL';

export const findDueForErasure = (
  sql: Sql,
  requestedBy: string,
): Promise<{ id: string }[]> =>
  sql.rows(`SELECT id FROM members WHERE ${DUE}`, [requestedBy]);

/** Returns nothing if the deletion was called off or carried out meanwhile. */
export const lockIfStillDue = (
  tx: Transaction,
  memberId: string,
  requestedBy: string,
): Promise<{ email: string } | undefined> =>
  tx.row(
    `SELECT email FROM members WHERE ${DUE} AND id = $2 FOR NO KEY UPDATE`,
    [requestedBy, memberId],
  );

/** Leaves a row that holds the ledger's totals and says nothing of the person. */
export const anonymiseMember = (
  tx: Transaction,
  memberId: string,
  now: Date,
): Promise<number> =>
  tx.run(
    `WITH no_devices AS (DELETE FROM devices WHERE member_id = $1),
       no_passkeys AS (DELETE FROM passkeys WHERE member_id = $1),
       no_challenges AS (DELETE FROM passkey_challenges WHERE member_id = $1)
     UPDATE members SET
       email = NULL, birth_date = NULL, display_name = '', role = DEFAULT, country = 'ZZ',
       language = 'en', survey_languages = '{}', time_zone = 'UTC', time_zone_changed_at = NULL,
       previous_time_zone = NULL, display_unit = DEFAULT, streak_days = DEFAULT,
       longest_streak_days = DEFAULT, last_daily_claim = NULL, muted_until = NULL, erased_at = $2
     WHERE id = $1`,
    [memberId, now],
  );
