import { addHours } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import { LRUCache } from 'lru-cache';
import { dayIn } from './calendar';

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
