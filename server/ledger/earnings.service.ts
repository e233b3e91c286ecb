import { LRUCache } from 'lru-cache';
import { GRAPH_DAYS, type Earnings } from '../../contract/ledger/history';
import { dayIn, dayStart, shiftDate } from '../libs/calendar';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import { sumEarningsByDay } from './history.queries';

interface Month {
  dates: string[];
  /** When each date begins, and last when today ends. */
  bounds: string[];
}

const monthUpTo = (now: Date, timeZone: string): Month => {
  const today = dayIn(now, timeZone);
  const dates = Array.from({ length: GRAPH_DAYS + 1 }, (_, index) =>
    shiftDate(today, index + 1 - GRAPH_DAYS),
  );
  return {
    dates: dates.slice(0, -1),
    bounds: dates.map(date => dayStart(date, timeZone)),
  };
};

// A month of midnights costs more than the query, and serves a whole zone for a day.
const months = new LRUCache<string, Month>({ max: 1000 });

const currentMonth = (now: Date, timeZone: string): Month => {
  const key = `${dayIn(now, timeZone)} ${timeZone}`;
  const month = months.get(key) ?? monthUpTo(now, timeZone);
  months.set(key, month);
  return month;
};

export const earningsOf = async (
  { db, clock }: Core,
  { id, timeZone }: Caller,
): Promise<Earnings> => {
  const { dates, bounds } = currentMonth(clock.now(), timeZone);
  const sums = await sumEarningsByDay(db, id, bounds);
  const coinsByDay = new Map(sums.map(({ day, coins }) => [day, coins]));
  return {
    days: dates.map((date, day) => ({ date, coins: coinsByDay.get(day) ?? 0 })),
  };
};
