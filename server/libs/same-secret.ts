import { timingSafeEqual } from 'node:crypto';

/** Takes as long wherever the two differ. */
export const isSameSecret = (given: Buffer, expected: Buffer): boolean =>
  given.length === expected.length && timingSafeEqual(given, expected);
