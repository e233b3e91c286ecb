import pino from 'pino';
import { expect, test } from 'vitest';
import { startPglite } from '../../../dev/database/memory';
import { openDatabase } from '../../../server/libs/database';

test('statements sent together to the in-memory database each get their own rows', async () => {
  const memory = await startPglite();
  const db = openDatabase(memory.url, 10, pino({ level: 'silent' }));
  const numbers = Array.from({ length: 90 }, (_, index) => index);
  const text = 'SELECT $1::int AS echo';
  const ways = [
    number => db.one(text, [number]),
    number => db.transaction(tx => tx.one(text, [number])),
    async number => (await db.pool.query(text, [number])).rows[0],
  ];
  try {
    const rows = await Promise.all(
      numbers.map(number => ways[number % 3](number)),
    );
    expect(rows.map(row => row.echo)).toEqual(numbers);
  } finally {
    await db.pool.end();
    await memory.stop();
  }
});
