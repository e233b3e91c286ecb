import type { Transaction } from '../libs/database';

export const saveStreak = (
  tx: Transaction,
  memberId: string,
  date: string,
  streakDays: number,
): Promise<number> =>
  tx.run(
    `UPDATE members SET last_daily_claim = $2, streak_days = $3,
       longest_streak_days = greatest(longest_streak_days, $3)
     WHERE id = $1`,
    [memberId, date, streakDays],
  );
