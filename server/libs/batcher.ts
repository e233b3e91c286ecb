import { setImmediate as nextTurn } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: items that arrive while one batch is being written share the
 * next. A lone item waits for nothing. `work` returns a result for each item.
 */
export const createBatcher = <Item, Result>(
  maxSize: number,
  work: (items: Item[]) => Promise<Result[]>,
  maxAtOnce: number = 1,
): ((item: Item) => Promise<Result>) => {
  const queue: Waiting<Item, Result>[] = [];
  let running = 0;

  const settle = async (batch: Waiting<Item, Result>[]): Promise<void> => {
    try {
      const results = await work(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      // One bad item must not fail its neighbours.
      for (const waiting of batch) {
        await (batch.length > 1 ? settle([waiting]) : waiting.reject(error));
      }
    }
  };

  // A batch beside others is worth its overhead only when it is full.
  const isDue = (others: number): boolean =>
    others < maxAtOnce && queue.length >= (others > 0 ? maxSize : 1);

  const drain = async (): Promise<void> => {
    running += 1;
    // Each wait lets in everything that this turn of the event loop brings.
    await nextTurn();
    while (isDue(running - 1)) {
      await settle(queue.splice(0, maxSize));
      await nextTurn();
    }
    running -= 1;
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isDue(running)) {
        drain();
      }
    });
};
