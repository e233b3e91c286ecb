import { formatInTimeZone } from 'date-fns-tz';

/** The calendar date, as `yyyy-MM-dd`, that an instant falls on in a time zone. */
export const dayIn = (instant: Date | string, timeZone: string): string =>
  formatInTimeZone(new Date(instant), timeZone, 'yyyy-MM-dd');
