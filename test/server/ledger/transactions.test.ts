import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { testOnPostgres } from '../../support/database';
import { balanceOf, startServer, withServer } from '../../support/server';

const server = withServer();

const entriesOf = async member =>
  (await member.call(ledgerRoutes.history)).items;

const oneTransaction = (member, on = server) => {
  const transactionId = randomUUID();
  return (status, coins, more = {}) =>
    on.partnerSays(member, status, coins, { transactionId, ...more });
};

test.each([
  ['pending', 0, 500],
  ['pending pending', 0, 500],
  ['confirmed', 500, 0],
  ['pending confirmed', 500, 0],
  ['confirmed pending', 500, 0],
  ['pending reversed', 0, 0],
  ['pending rejected', 0, 0],
  ['confirmed reversed', 0, 0],
  ['confirmed screened_out', 500, 0],
  ['reversed pending confirmed', 0, 0],
  ['confirmed reversed confirmed', 0, 0],
  ['confirmed reversed reinstated', 500, 0],
  ['confirmed reversed reinstated reversed reinstated', 500, 0],
  ['reversed confirmed reinstated', 500, 0],
])(
  '%s leaves %i confirmed and %i pending',
  async (calls, confirmed, pending) => {
    const member = await server.signIn();
    const say = oneTransaction(member);
    for (const status of calls.split(' ')) {
      await say(status, 500);
    }
    expect(await balanceOf(member)).toEqual({ confirmed, pending });
  },
);

test('a new reversal undoes a reinstatement, whose repeat then changes nothing', async () => {
  const member = await server.signIn();
  const say = oneTransaction(member);
  await say('confirmed', 500);
  await say('reversed', 500);
  await say('reinstated', 500);
  await say('reversed', 500, { callId: 'second-reversal' });
  await say('reinstated', 500);
  expect((await balanceOf(member)).confirmed).toBe(0);
});

test('a confirmation pays its own amount, and a reversal takes back that and the cashback', async () => {
  const member = await server.signIn();
  await server.earn(member, 10_000);
  const say = oneTransaction(member);
  await say('pending', 500);
  await say('confirmed', 449);
  expect(await balanceOf(member)).toEqual({ confirmed: 10_457, pending: 0 });

  await say('reversed', 999_999_999);
  expect(await member.call(accountRoutes.me)).toMatchObject({
    lifetimeCoins: 10_000,
    balance: { confirmed: 10_000 },
  });
});

test('a reinstatement gives back the cashback that was taken, whatever the tier is now', async () => {
  const member = await server.signIn();
  await server.earn(member, 10_000);
  const say = oneTransaction(member);
  await say('confirmed', 1000);
  await say('reversed', 1000);
  await server.earn(member, 50_000);
  await say('reinstated', 1000);
  expect((await balanceOf(member)).confirmed).toBe(10_000 + 51_000 + 1020);
});

test('each step of a transaction is credited on its own', async () => {
  const member = await server.signIn();
  const say = oneTransaction(member);
  await say('confirmed', 100, { kind: 'offer', step: 'install' });
  await say('confirmed', 400, { kind: 'offer', step: 'level-5' });
  await say('reversed', 100, { kind: 'offer', step: 'install' });
  expect((await balanceOf(member)).confirmed).toBe(400);
});

test('a transaction stays with the member it was first for', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  await server.partnerSays(first, 'pending', 500, { transactionId: 'shared' });
  await server.partnerSays(second, 'confirmed', 500, {
    transactionId: 'shared',
  });
  expect((await balanceOf(first)).confirmed).toBe(500);
  expect((await balanceOf(second)).confirmed).toBe(0);
});

test('the first five screen-outs of a day pay at least 10 coins, without cashback', async () => {
  const member = await server.signIn();
  for (const coins of [0, 25, 0, 0, 0, 0, 3]) {
    await server.partnerSays(member, 'screened_out', coins);
  }
  expect((await entriesOf(member)).map(entry => entry.coins).reverse()).toEqual(
    [10, 25, 10, 10, 10, 3],
  );

  await server.advance({ days: 1 });
  await server.partnerSays(member, 'quota_full', 0);
  await server.partnerSays(member, 'rejected', 0);
  expect((await balanceOf(member)).confirmed).toBe(78);
});

test('history pages without a gap or a double', async () => {
  const member = await server.signIn();
  await Promise.all(
    Array.from({ length: 25 }, (_, index) => server.earn(member, index + 1)),
  );
  const first = await member.call(ledgerRoutes.history);
  const second = await member.call(ledgerRoutes.history, {
    query: { cursor: first.nextCursor },
  });
  expect(
    new Set([...first.items, ...second.items].map(entry => entry.coins)).size,
  ).toBe(25);
  expect([second.items.length, second.nextCursor]).toEqual([5, null]);
});

testOnPostgres(
  'ten confirmations at once, on two servers, pay 510 once and tell the socket',
  async () => {
    const other = await startServer({ databaseUrl: server.env.DATABASE_URL });
    try {
      const member = await server.signIn();
      await server.earn(member, 10_000);
      const ears = [await server.listen(member), await other.listen(member)];

      await Promise.all(
        Array.from({ length: 10 }, (_, index) =>
          (index % 2 ? server : other).earn(member, 500, {
            transactionId: 'raced',
          }),
        ),
      );

      expect((await balanceOf(member)).confirmed).toBe(10_510);
      for (const ear of ears) {
        await expect
          .poll(() =>
            ear
              .ofType('balance')
              .filter(event => event.balance.confirmed === 10_510),
          )
          .toHaveLength(1);
      }
    } finally {
      await other.stop();
    }
  },
);
