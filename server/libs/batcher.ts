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
): ((item: Item) => Promise<Result>) => {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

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

  const drain = async (): Promise<void> => {
    draining = true;
    while (queue.length > 0) {
      await settle(queue.splice(0, maxSize));
    }
    draining = false;
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!draining) {
        drain();
      }
    });
};
