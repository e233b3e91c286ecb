import type { DisplayUnit, Role } from '../../contract/accounts/schemas';
import type { Language } from '../../contract/languages';
import type { WalletTotals } from '../../contract/ledger/rules';
import type { Sql, Transaction } from '../libs/database';
import { opaque } from '../libs/plans';

export interface NewMember {
  email: string;
  birthDate: string;
  displayName: string;
  country: string;
  language: Language;
  timeZone: string;
}

export interface Member extends NewMember, WalletTotals {
  id: string;
  role: Role;
  surveyLanguages: Language[];
  timeZoneChangedAt: string | null;
  previousTimeZone: string | null;
  displayUnit: DisplayUnit;
  streakDays: number;
  lastDailyClaim: string | null;
  mutedUntil: string | null;
  createdAt: string;
  deletionRequestedAt: string | null;
}

export type MemberChanges = Partial<
  Pick<
    Member,
    | 'displayName'
    | 'language'
    | 'surveyLanguages'
    | 'displayUnit'
    | 'role'
    | 'country'
  >
>;

export const MEMBER_COLUMNS = `id, email, birth_date, display_name, role, country, language, survey_languages,
  time_zone, time_zone_changed_at, previous_time_zone, display_unit, confirmed_coins,
  pending_coins, lifetime_coins, wallet_version, streak_days,
  last_daily_claim, muted_until, created_at, deletion_requested_at`;

/** Returns nothing when the address already has an account. */
export const insertMember = (
  sql: Sql,
  member: NewMember,
  now: Date,
): Promise<Member | undefined> =>
  sql.row(
    `INSERT INTO members
       (email, birth_date, display_name, country, language, survey_languages, time_zone, created_at)
     VALUES ($1, $2, $3, $4, $5, ARRAY[$5], $6, $7)
     ON CONFLICT (email) DO NOTHING RETURNING ${MEMBER_COLUMNS}`,
    [
      member.email,
      member.birthDate,
      member.displayName,
      member.country,
      member.language,
      member.timeZone,
      now,
    ],
  );

export const getMember = (sql: Sql, id: string): Promise<Member> =>
  sql.one(`SELECT ${MEMBER_COLUMNS} FROM members WHERE id = $1`, [id]);

export const getAddressee = (
  sql: Sql,
  id: string,
): Promise<Pick<Member, 'id' | 'email' | 'language' | 'timeZone'>> =>
  sql.one('SELECT id, email, language, time_zone FROM members WHERE id = $1', [
    id,
  ]);

/** The member for each id, in their order. */
export const findMembers = async (
  sql: Sql,
  ids: string[],
): Promise<(Member | undefined)[]> => {
  const members = await sql.rows<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM unnest(${opaque('$1', 'uuid[]')}) id JOIN members USING (id)`,
    [ids],
  );
  const byId = new Map(members.map(member => [member.id, member]));
  return ids.map(id => byId.get(id));
};

/** The member's row is the lock on all that is theirs: take it before any other. */
export const lockMember = (tx: Transaction, id: string): Promise<Member> =>
  tx.one(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );

/** The same lock, for a caller that needs nothing from the row. */
export const takeMemberLock = (tx: Transaction, id: string): Promise<number> =>
  tx.run('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [id]);

export const findMemberByEmail = (
  sql: Sql,
  email: string,
): Promise<Member | undefined> =>
  sql.row(`SELECT ${MEMBER_COLUMNS} FROM members WHERE email = $1`, [email]);

export const lockMemberByEmail = (
  tx: Transaction,
  email: string,
): Promise<Member | undefined> =>
  tx.row(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE email = $1 FOR NO KEY UPDATE`,
    [email],
  );

export const updateTimeZone = (
  sql: Sql,
  id: string,
  timeZone: string,
  now: Date,
): Promise<number> =>
  sql.run(
    `UPDATE members SET previous_time_zone = time_zone, time_zone = $2, time_zone_changed_at = $3
     WHERE id = $1`,
    [id, timeZone, now],
  );

export const updateMember = (
  sql: Sql,
  id: string,
  changes: MemberChanges,
): Promise<Member> =>
  sql.one(
    `UPDATE members SET
       display_name = coalesce($2, display_name), language = coalesce($3, language),
       survey_languages = coalesce($4, survey_languages), display_unit = coalesce($5, display_unit),
       role = coalesce($6, role), country = coalesce($7, country)
     WHERE id = $1 RETURNING ${MEMBER_COLUMNS}`,
    [
      id,
      changes.displayName,
      changes.language,
      changes.surveyLanguages,
      changes.displayUnit,
      changes.role,
      changes.country,
    ],
  );
