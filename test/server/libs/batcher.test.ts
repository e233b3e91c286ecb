import { expect, test } from 'vitest';
import { createBatcher } from '../../../server/libs/batcher';

test('items that arrive together share a batch, and a bad one fails alone', async () => {
  const batches = [];
  const double = createBatcher(10, async items => {
    batches.push(items);
    if (items.includes(3)) {
      throw new Error('three');
    }
    return items.map(item => item * 2);
  });

  const results = await Promise.all(
    [1, 2, 3, 4].map(item => double(item).catch(error => error.message)),
  );

  expect(results).toEqual([2, 4, 'three', 8]);
  expect(batches[0]).toEqual([1, 2, 3, 4]);
});

test('only full batches run beside others, and the rest is not forgotten', async () => {
  const started = [];
  let running = 0;
  const echo = createBatcher(
    2,
    async items => {
      started.push({ size: items.length, beside: running++ });
      await new Promise(resolve => setTimeout(resolve));
      running--;
      return items;
    },
    3,
  );

  expect(await Promise.all([1, 2, 3, 4, 5].map(echo))).toEqual([1, 2, 3, 4, 5]);
  expect(started).toEqual([
    { size: 2, beside: 0 },
    { size: 2, beside: 1 },
    { size: 1, beside: 0 },
  ]);
});
