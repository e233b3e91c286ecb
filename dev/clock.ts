import type { Clock } from '../server/libs/clock';

/** Keeps ticking from wherever it is set. */
export interface MovableClock extends Clock {
  set(now: Date): void;
}

export const createMovableClock = (): MovableClock => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: now => {
      offsetMs = now.getTime() - Date.now();
    },
  };
};
