import { addHours } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

/** Counted from the epoch. Within one, no zone in use turns its date. */
export const quarterHourOf = (instant: Date): number =>
  Math.floor(instant.getTime() / (15 * millisecondsInMinute));

// Formatting in a zone costs as much as a query.
const days = new LRUCache<string, string, [Date, string]>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) =>
    formatInTimeZone(...context, 'yyyy-MM-dd'),
});

/** The calendar date, as `yyyy-MM-dd`, that an instant falls on in a time zone. */
export const dayIn = (instant: Date | string, timeZone: string): string => {
  const date = new Date(instant);
  return days.memo(`${quarterHourOf(date)} ${timeZone}`, {
    context: [date, timeZone],
  });
};

// Slow to work out, and the same for all who live in a zone.
const starts = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: key => {
    const [date = '', timeZone = ''] = key.split(' ');
    const midnight = fromZonedTime(`${date}T00:00:00`, timeZone);
    // Where clocks change at midnight, that midnight comes twice or not at all.
    const start = [addHours(midnight, -1), midnight].find(
      instant => dayIn(instant, timeZone) >= date,
    );
    return (start ?? addHours(midnight, 1)).toISOString();
  },
});

/** The instant at which a calendar date begins in a time zone. */
export const dayStart = (date: string, timeZone: string): string =>
  starts.memo(`${date} ${timeZone}`);

/** In whole periods of 24 hours, whatever the server's time zone. */
export const daysFrom = (instant: Date | string, count: number): string =>
  addHours(instant, count * 24).toISOString();

/** The calendar date that comes `count` days after `date`. */
export const shiftDate = (date: string, count: number): string =>
  daysFrom(date, count).slice(0, 10);
