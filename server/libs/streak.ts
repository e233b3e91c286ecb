import { dailyCoins } from '../../contract/bonuses/rules';
import type { DailyBonus } from '../../contract/bonuses/schemas';
import { dayIn, dayStart, shiftDate } from './calendar';

export interface StreakRecord {
  streakDays: number;
  lastDailyClaim: string | null;
  timeZone: string;
  previousTimeZone: string | null;
  timeZoneChangedAt: string | null;
}

const endOf = (date: string, timeZone: string): string =>
  dayStart(shiftDate(date, 1), timeZone);

/** The day after the last claim, unless a move east cut that date short or skipped it. */
const lastDateToContinue = (
  { timeZone, previousTimeZone, timeZoneChangedAt }: StreakRecord,
  lastClaim: string,
): string => {
  const due = shiftDate(lastClaim, 1);
  if (!previousTimeZone || !timeZoneChangedAt) {
    return due;
  }
  const left = dayIn(timeZoneChangedAt, previousTimeZone);
  const entered = dayIn(timeZoneChangedAt, timeZone);
  return left <= due && due < entered ? entered : due;
};

/** The stored streak, or 0 once a day has been missed. */
export const streakAt = (record: StreakRecord, now: Date): number =>
  record.lastDailyClaim &&
  now.toISOString() <
    endOf(lastDateToContinue(record, record.lastDailyClaim), record.timeZone)
    ? record.streakDays
    : 0;

export const dailyBonusOf = (record: StreakRecord, now: Date): DailyBonus => {
  const { lastDailyClaim: last, timeZone } = record;
  const today = dayIn(now, timeZone);
  // After a move west, the last claim can be dated later than today.
  const claimed = last !== null && last >= today;
  const streakDays = streakAt(record, now);
  const day = claimed ? streakDays : streakDays + 1;
  return {
    day,
    coins: dailyCoins(day),
    claimed,
    streakDays,
    nextClaimAt: endOf(claimed ? last : today, timeZone),
  };
};
