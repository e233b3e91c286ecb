import type { Sql, Transaction } from '../libs/database';
import type { StreakRecord } from '../libs/streak';

export interface MemberRecord extends StreakRecord {
  lifetimeCoins: number;
  surveys: number;
  longestStreakDays: number;
  /** The achievements on record as unlocked. */
  unlocks: { id: string; claimed: boolean }[];
}

export interface Unlock {
  memberId: string;
  achievementId: string;
}

export const getMemberRecord = (
  sql: Sql,
  memberId: string,
): Promise<MemberRecord> =>
  sql.one(
    `SELECT lifetime_coins, confirmed_surveys AS surveys, longest_streak_days, streak_days,
       last_daily_claim, time_zone, previous_time_zone, time_zone_changed_at,
       (SELECT coalesce(json_agg(json_build_object('id', achievement_id, 'claimed', claimed_at IS NOT NULL)), '[]')
        FROM member_achievements WHERE member_id = $1) AS unlocks
     FROM members WHERE id = $1`,
    [memberId],
  );

/** Returns those that were not on record yet. */
export const insertUnlocks = (
  tx: Transaction,
  unlocks: Unlock[],
  now: string,
): Promise<Unlock[]> =>
  tx.rows(
    `INSERT INTO member_achievements (member_id, achievement_id, unlocked_at)
     SELECT *, $2 FROM json_to_recordset($1) AS u ("memberId" uuid, "achievementId" text)
     WHERE (SELECT erased_at FROM members WHERE id = "memberId") IS NULL
     ON CONFLICT DO NOTHING RETURNING member_id, achievement_id`,
    [JSON.stringify(unlocks), now],
  );

export const markClaimed = (
  tx: Transaction,
  { memberId, achievementId }: Unlock,
  now: string,
): Promise<number> =>
  tx.run(
    `INSERT INTO member_achievements (member_id, achievement_id, unlocked_at, claimed_at)
     VALUES ($1, $2, $3, $3) ON CONFLICT (member_id, achievement_id) DO UPDATE SET claimed_at = $3`,
    [memberId, achievementId, now],
  );

export const deleteUnlocksOf = (
  tx: Transaction,
  memberId: string,
): Promise<number> =>
  tx.run('DELETE FROM member_achievements WHERE member_id = $1', [memberId]);
