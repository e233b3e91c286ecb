import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE = 500;

/** Works through a long list in slices, serving requests between them. */
export const inSlices = async <Item>(
  items: readonly Item[],
  work: (slice: Item[], offset: number) => unknown,
): Promise<void> => {
  for (let offset = 0; offset < items.length; offset += SLICE) {
    await work(items.slice(offset, offset + SLICE), offset);
    if (items.length > SLICE) {
      await nextTurn();
    }
  }
};
