import { PAGE_SIZE, type Page } from '../../contract/common';

/** The `seq` that a newest-first page starts below. */
export const seqBefore = (cursor: string | undefined): number =>
  Number(cursor ?? Number.MAX_SAFE_INTEGER);

/** `rows` must have been fetched with a limit of one more than `size`. */
export const toPage = <Row, Item>(
  rows: Row[],
  cursorOf: (row: Row) => string | number,
  present: (row: Row) => Item,
  size: number = PAGE_SIZE,
): Page<Item> => {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: last === undefined ? null : String(cursorOf(last)),
  };
};
