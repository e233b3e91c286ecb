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
