import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { startNewWeek } from '../../support/schedules';
import { withServer } from '../../support/server';

const server = withServer();
beforeEach(() => startNewWeek(server));

const boardFor = (member, period = 'today') =>
  member.call(competeRoutes.leaderboard, { params: { period } });
const coinsOf = member =>
  Promise.all(
    ['today', 'week', 'all'].map(
      async period => (await boardFor(member, period)).me.coins,
    ),
  );

test('boards count confirmed offer and survey coins, without cashback or bonuses', async () => {
  const member = await server.signIn({ displayName: 'QuietOtter' });
  expect((await boardFor(member)).me).toEqual({ rank: null, coins: 0 });
  await server.earn(member, 10_000);
  await server.earn(member, 500, { kind: 'offer' });
  await server.partnerSays(member, 'pending', 900);
  await server.partnerSays(member, 'screened_out', 20);
  await member.call(bonusRoutes.claimDaily);

  expect(await coinsOf(member)).toEqual([10_500, 10_500, 10_500]);
  expect((await boardFor(member)).items).toEqual([
    { rank: 1, name: 'QuietOtter', coins: 10_500, isMe: true },
  ]);
});

test('days are UTC, weeks start on Monday, and a reversal leaves the day it was earned', async () => {
  await server.moveClock('2029-06-09T23:00:00Z');
  const member = await server.signIn({ timeZone: 'Asia/Tokyo' });
  const transactionId = randomUUID();
  await server.earn(member, 100, { transactionId });
  expect((await boardFor(member)).resetsAt).toBe('2029-06-10T00:00:00.000Z');
  expect((await boardFor(member, 'week')).resetsAt).toBe(
    '2029-06-11T00:00:00.000Z',
  );

  await server.moveClock('2029-06-10T00:00:00Z');
  await server.earn(member, 30);
  expect(await coinsOf(member)).toEqual([30, 130, 130]);
  await server.partnerSays(member, 'reversed', 100, { transactionId });
  expect(await coinsOf(member)).toEqual([30, 30, 30]);
  await server.moveClock('2029-06-11T00:00:00Z');
  expect(await coinsOf(member)).toEqual([0, 0, 30]);
});

test('every member’s rank is exact, inside the top 100 and beyond, and equals share one', async () => {
  const amount = fc.oneof(
    fc.constantFrom(15, 16, 255, 256, 4096, 65_536),
    fc.integer({ min: 1, max: 300 }),
    fc.integer({ min: 1, max: 200_000 }),
  );
  const careers = [
    Array(6).fill(200_000),
    ...fc.sample(fc.array(amount, { minLength: 1, maxLength: 2 }), {
      seed: 6,
      numRuns: 129,
    }),
  ];
  const members = await Promise.all(careers.map(() => server.signIn()));
  for (let turn = 0; turn < 6; turn++) {
    await Promise.all(
      careers.map(
        (earnings, index) =>
          earnings[turn] && server.earn(members[index], earnings[turn]),
      ),
    );
    await boardFor(members[0]);
  }

  const totals = careers.map(earnings =>
    earnings.reduce((sum, coins) => sum + coins),
  );
  const placeOf = coins => ({
    coins,
    rank: 1 + totals.filter(other => other > coins).length,
  });
  const boards = await Promise.all(members.map(member => boardFor(member)));
  expect(boards.map(board => board.me)).toEqual(totals.map(placeOf));
  expect(boards[0].items).toMatchObject(
    totals
      .toSorted((a, b) => b - a)
      .slice(0, 100)
      .map(placeOf),
  );
});

test('an unknown period is refused', async () => {
  await expect(boardFor(await server.signIn(), 'month')).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
