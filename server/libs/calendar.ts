import { formatInTimeZone } from 'date-fns-tz';
import { LRUCache } from 'lru-cache';

// Every zone in use turns its date on a quarter hour.
const QUARTER_HOUR_MS = 15 * 60_000;

// Formatting in a zone costs as much as a query.
const days = new LRUCache<string, string, [Date, string]>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) =>
    formatInTimeZone(...context, 'yyyy-MM-dd'),
});

/** The calendar date, as `yyyy-MM-dd`, that an instant falls on in a time zone. */
export const dayIn = (instant: Date | string, timeZone: string): string => {
  const date = new Date(instant);
  return days.memo(
    `${Math.floor(date.getTime() / QUARTER_HOUR_MS)} ${timeZone}`,
    { context: [date, timeZone] },
  );
};
