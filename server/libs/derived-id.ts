import { hash } from 'node:crypto';

/** An id that is the same whenever the text is. */
export const derivedId = (text: string): string =>
  hash('sha256', text).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
