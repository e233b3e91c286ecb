import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { payoutMethodsSection } from '../../../server/payouts/payouts.config';
import { testOnPostgres } from '../../support/database';
import { EMAIL_METHOD, stockCard } from '../../support/payouts';
import { balanceOf, withServer } from '../../support/server';
import { commandFor, rowWith } from './command';

const server = withServer({ fresh: true });
const { sayworth, fileWith, newPath } = commandFor(server);

beforeEach(() =>
  server.configure(payoutMethodsSection, [
    {
      id: 'wallet',
      name: 'Wallet',
      countries: ['US'],
      currency: 'USD',
      destinationKind: 'account',
      destinationPattern: '.+',
    },
  ]),
);

const withdraw = async destination => {
  const member = await server.signIn();
  await server.earn(member, 8000);
  const { id } = await member.call(payoutRoutes.withdraw, {
    body: { method: 'wallet', destination, coins: 6000 },
  });
  const status = async () =>
    (await member.call(payoutRoutes.request, { params: { id } })).status;
  return { id, member, status };
};

const exported = async (...flags) => {
  const file = newPath();
  await sayworth('payouts', 'export', file, ...flags);
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
};

const settle = rows =>
  sayworth('payouts', 'settle', fileWith(`Id;Status\n${rows}`));

test('a request is exported once, and no cell runs as a formula', async () => {
  const request = await withdraw('=1+2');
  const first = await exported();

  expect(first).toContain(`${request.id},wallet,'=1+2,6.00,USD,US`);
  expect(await request.status()).toBe('processing');
  expect(await exported()).toBeUndefined();
  expect(await exported('--again')).toBe(first);
});

test('an export overwrites no file, and then starts no request', async () => {
  const request = await withdraw('AB12');
  const file = fileWith('yesterday');

  expect((await sayworth('payouts', 'export', file)).code).toBe(1);
  expect(readFileSync(file, 'utf8')).toBe('yesterday');
  expect(await request.status()).toBe('requested');
});

testOnPostgres(
  'settling pays, refunds once, and leaves rows with no status',
  async () => {
    const requests = [
      await withdraw('A1'),
      await withdraw('B2'),
      await withdraw('C3'),
    ];
    const [paid, failed, open] = requests;
    const heard = await server.listen(failed.member);
    await exported();
    const rows = `${paid.id};Paid\n${failed.id.toUpperCase()};FAILED\n${open.id};`;

    expect((await settle(rows)).text).toBe(
      'Settled 2 payouts. Settled before: 0. Without a status: 1.\n',
    );
    expect((await settle(rows)).text).toContain('Settled before: 2.');
    expect(await Promise.all(requests.map(({ status }) => status()))).toEqual([
      'paid',
      'failed',
      'processing',
    ]);
    expect((await balanceOf(failed.member)).confirmed).toBe(8000);
    await expect.poll(() => heard.ofType('balance')).toHaveLength(1);
  },
);

test('the status shows what waits, what is sold out and what lacks a rate', async () => {
  const request = await withdraw('A1');
  await stockCard(server, [{ value: 5, code: 'LAST-ONE' }]);
  await server.configure(payoutMethodsSection, [
    { ...EMAIL_METHOD, currency: 'FJD' },
  ]);

  const status = await sayworth('payouts', 'status');
  expect(rowWith(request.id, status).slice(0, 4)).toEqual([
    'wallet',
    'payouts export',
    '1',
    '6,000',
  ]);
  expect(rowWith('5 USD', status).at(-1)).toBe('1');
  expect(rowWith('3 USD', status).at(-1)).toBe('0');
  expect(rowWith('FJD', status)[1]).toContain('paused');
  expect(await request.status()).toBe('requested');

  await exported();
  expect(rowWith(request.id, await sayworth('payouts', 'status'))[1]).toBe(
    'payouts settle',
  );
});

test('the metrics tell how long the oldest request has been open', async () => {
  await withdraw('A1');
  await server.advance({ hours: 100 });
  expect(await server.core.metrics.metrics()).toMatch(
    /sayworth_payouts_oldest_seconds 360\d{3}\n/,
  );
});

test('one row that cannot be settled settles none', async () => {
  const request = await withdraw('A1');
  await exported();

  expect(await settle(`${request.id};failed\n${randomUUID()};paid`)).toEqual({
    code: 1,
    text: expect.stringContaining('line 3: No request has this id'),
  });
  expect(await request.status()).toBe('processing');
  expect((await balanceOf(request.member)).confirmed).toBe(2000);
});

test('the audit sums what is owed, and finds a total that has drifted', async () => {
  const { member } = await withdraw('A1');
  await server.partnerSays(member, 'pending', 700);
  const drift = coins =>
    server.core.db.run(
      'UPDATE members SET confirmed_coins = confirmed_coins + $1',
      [coins],
    );

  const sound = await sayworth('audit');
  expect(sound.code).toBe(0);
  expect(rowWith('Owed now', sound)).toEqual(['Owed now', '8,000', '8.00']);
  expect(rowWith('Pending', sound)[1]).toBe('700');

  await drift(1);
  const unsound = await sayworth('audit');
  await drift(-1);
  expect(unsound.code).toBe(3);
  expect(rowWith(member.id, unsound).slice(1)).toEqual([
    '2001, 700, 8000',
    '2000, 700, 8000',
  ]);
});
