import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { missionsSection } from '../../../server/bonuses/bonuses.config';
import { testOnPostgres } from '../../support/database';
import { paidTo, schedule, startNewWeek } from '../../support/schedules';
import { balanceOf, startServer, withServer } from '../../support/server';

const server = withServer();

const scheduleMission = targets =>
  schedule(server, missionsSection, [
    {
      id: 'weekly',
      schedule: { every: { days: 7 } },
      steps: Object.entries(targets).map(([metric, target]) => ({
        metric,
        target,
      })),
      bonusCoins: 300,
    },
  ]);
const missionOf = async member =>
  (await member.call(bonusRoutes.missions)).items[0];
const progressOf = async member =>
  (await missionOf(member)).steps.map(step => step.progress);

let member;
beforeEach(async () => {
  await schedule(server, missionsSection, []);
  await startNewWeek(server);
  member = await server.signIn();
});

test('steps advance by themselves, and the last pays the bonus once', async () => {
  await scheduleMission({ surveys: 2, offers: 1, coins: 500, dailyBonuses: 1 });
  await server.earn(member, 100);
  await server.earn(member, 150, { kind: 'offer' });
  await member.call(bonusRoutes.claimDaily);
  expect(await progressOf(member)).toEqual([1, 1, 250, 1]);
  expect(await paidTo(member, 'mission')).toEqual([]);

  await server.earn(member, 250);
  expect(await missionOf(member)).toMatchObject({ paid: true });
  await server.earn(member, 1000);
  expect(await paidTo(member, 'mission')).toEqual([300]);
  expect(await balanceOf(member)).toEqual({ confirmed: 1815, pending: 0 });
});

test('pending, screened-out and reversed surveys do not count', async () => {
  await scheduleMission({ surveys: 2, coins: 900 });
  const transactionId = randomUUID();
  await server.partnerSays(member, 'pending', 400);
  await server.partnerSays(member, 'screened_out', 20);
  await server.earn(member, 300, { transactionId });
  expect(await progressOf(member)).toEqual([1, 300]);
  await server.partnerSays(member, 'reversed', 300, { transactionId });
  expect(await progressOf(member)).toEqual([0, 0]);
});

test('a finished mission stays finished through a reversal, and is not paid again', async () => {
  await scheduleMission({ surveys: 1 });
  const transactionId = randomUUID();
  await server.earn(member, 300, { transactionId });
  await server.partnerSays(member, 'reversed', 300, { transactionId });
  expect(await progressOf(member)).toEqual([1]);
  await server.earn(member, 300);
  expect(await paidTo(member, 'mission')).toEqual([300]);
});

test('each week starts from nothing, untouched by last week’s reversals', async () => {
  await scheduleMission({ surveys: 2 });
  const transactionId = randomUUID();
  await server.earn(member, 100, { transactionId });
  await server.moveClock((await missionOf(member)).endsAt);
  expect(await progressOf(member)).toEqual([0]);

  await server.earn(member, 100);
  await server.partnerSays(member, 'reversed', 100, { transactionId });
  expect(await progressOf(member)).toEqual([1]);
  expect(await progressOf(await server.signIn())).toEqual([0]);
});

test('a mission added in midweek opens then', async () => {
  const transactionId = randomUUID();
  await server.earn(member, 100, { transactionId });
  await server.advance({ hours: 1 });
  await scheduleMission({ surveys: 2 });
  await server.earn(member, 100);
  await server.partnerSays(member, 'reversed', 100, { transactionId });
  expect((await missionOf(member)).countsFrom).toMatch(/T13:/);
  expect(await progressOf(member)).toEqual([1]);
});

testOnPostgres(
  'last steps that reach two servers at once pay one bonus',
  async () => {
    await scheduleMission({ surveys: 3 });
    const other = await startServer({
      databaseUrl: server.env.DATABASE_URL,
      now: server.clock.now(),
    });
    onTestFinished(other.stop);
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        (index % 2 ? server : other).earn(member, 10),
      ),
    );
    expect(await paidTo(member, 'mission')).toEqual([300]);
  },
);
