import { useEffect, useReducer } from 'react';
import { serverNow } from '../utils/server-time.utils';

/** Counts down to zero on server time. Use it in the smallest component that shows it. */
export const useSecondsUntil = (instant: string): number => {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.max(
    0,
    Math.ceil((Date.parse(instant) - serverNow().getTime()) / 1000),
  );
  useEffect(() => {
    // Seconds are shown only in the last hour.
    const timer =
      seconds > 0
        ? setTimeout(tick, seconds > 3700 ? 30_000 : 1000)
        : undefined;
    return () => clearTimeout(timer);
  }, [seconds, ticks]);
  return seconds;
};
