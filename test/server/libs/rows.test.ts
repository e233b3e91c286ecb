import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../../server/libs/database';
import { withServer } from '../../support/server';

const server = withServer();

const READ = 'SELECT $1::timestamptz AS at';

test('a timestamp is read as ISO text, whatever zone the database prefers', async () => {
  const url = new URL(server.core.settings.DATABASE_URL);
  url.searchParams.set('options', '-c timezone=Asia/Kathmandu');
  const db = openDatabase(url.href, 1, server.core.log);
  onTestFinished(() => db.pool.end());
  const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('9999-01-01'),
    noInvalidDate: true,
  });

  await fc.assert(
    fc.asyncProperty(instants, async instant => {
      const at = instant.toISOString();
      expect(await db.one(READ, [at])).toEqual({ at });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['2027-01-07 22:00:00+00', '2027-01-07T22:00:00.000Z'],
  ['2027-01-07 22:00:00.1+00', '2027-01-07T22:00:00.100Z'],
  ['2027-01-07 22:00:00.999999+00', '2027-01-07T22:00:00.999Z'],
  ['2027-01-08 01:30:00.02+05:30', '2027-01-07T20:00:00.020Z'],
])('%s is read as %s', async (stored, at) => {
  expect(await server.core.db.one(READ, [stored])).toEqual({ at });
});
