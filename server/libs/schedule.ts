import { milliseconds } from 'date-fns';
import { z } from 'zod';

export interface Window {
  startsAt: string;
  endsAt: string;
}

export const A_MONDAY = '2024-01-01T00:00:00Z';

const lengthSchema = z
  .strictObject({
    days: z.int().min(0).max(366),
    hours: z.int().min(0).max(1000),
    minutes: z.int().min(0).max(10_000),
  })
  .partial()
  .refine(length => milliseconds(length) > 0, 'Needs days, hours or minutes');

/** Without `every` it runs once. Without `lasts`, each round runs until the next. */
export const scheduleSchema = z
  .strictObject({
    firstStart: z.iso.datetime({ offset: true }).default(A_MONDAY),
    every: lengthSchema.optional(),
    lasts: lengthSchema.optional(),
  })
  .refine(
    ({ firstStart, every, lasts }) =>
      every ?? (lasts && firstStart !== A_MONDAY),
    'Needs "every", or "firstStart" and "lasts" to run once',
  )
  .refine(
    ({ every, lasts }) =>
      !every || !lasts || milliseconds(lasts) <= milliseconds(every),
    { path: ['lasts'], error: 'Cannot be longer than "every"' },
  );
export type Schedule = z.output<typeof scheduleSchema>;

export const isWithin = (window: Window, instant: string): boolean =>
  window.startsAt <= instant && instant < window.endsAt;

/** The window that is open at `now`, if one is, and the next to open. */
export const windowsFrom = (
  { firstStart, every, lasts = every }: Schedule,
  now: Date,
): Window[] => {
  const first = Date.parse(firstStart);
  const period = milliseconds(every ?? {});
  const elapsed = now.getTime() - first;
  const latest = now.getTime() - (elapsed % period);
  const starts = every && elapsed >= 0 ? [latest, latest + period] : [first];
  return starts
    .map(start => ({
      startsAt: new Date(start).toISOString(),
      endsAt: new Date(start + milliseconds(lasts ?? {})).toISOString(),
    }))
    .filter(window => window.endsAt > now.toISOString());
};
