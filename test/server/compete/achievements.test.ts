import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { achievementsSection } from '../../../server/compete/compete.config';
import { testOnPostgres } from '../../support/database';
import { paidTo, startNewWeek } from '../../support/schedules';
import { withServer } from '../../support/server';

const server = withServer();

let member;
beforeEach(async () => {
  await server.configure(achievementsSection, []);
  await startNewWeek(server);
  member = await server.signIn();
});

const offer = (metric, threshold) =>
  server.configure(achievementsSection, [
    { id: 'goal', metric, threshold, rewardCoins: 50 },
  ]);
const goal = async () =>
  (await member.call(competeRoutes.achievements)).items[0];
const claim = (id = 'goal') =>
  member.call(competeRoutes.claimAchievement, { params: { id } });

test('an achievement shows progress, unlocks with a notice and is claimed once', async () => {
  await offer('surveys', 2);
  const heard = await server.listen(member);
  await server.earn(member, 100);
  await server.partnerSays(member, 'screened_out', 10);
  expect(await goal()).toMatchObject({ status: 'locked', progress: 1 });
  await expect(claim()).rejects.toMatchObject({ code: 'achievement_locked' });

  await server.earn(member, 100);
  await expect
    .poll(() => heard.ofType('achievement'))
    .toMatchObject([{ id: 'goal' }]);
  expect(await paidTo(member, 'achievement')).toEqual([]);
  expect(await claim()).toMatchObject({ status: 'claimed' });
  await expect(claim()).rejects.toMatchObject({ code: 'already_claimed' });
  await expect(claim('other')).rejects.toMatchObject({ code: 'not_found' });
  expect(await paidTo(member, 'achievement')).toEqual([50]);
});

test.each([
  ['lifetimeCoins', 500],
  ['surveys', 1],
])(
  'one for %s stays unlocked through a reversal, even when it was added later',
  async (metric, threshold) => {
    const transactionId = randomUUID();
    await server.earn(member, 600, { transactionId });
    await offer(metric, threshold);
    expect(await goal()).toMatchObject({ status: 'unlocked' });
    await server.partnerSays(member, 'reversed', 600, { transactionId });
    expect(await goal()).toMatchObject({ status: 'unlocked' });
  },
);

test('a broken streak keeps what it unlocked, and starts again towards the rest', async () => {
  await member.call(bonusRoutes.claimDaily);
  await server.advance({ hours: 24 });
  await member.call(bonusRoutes.claimDaily);
  await offer('streak', 3);
  expect(await goal()).toMatchObject({ status: 'locked', progress: 2 });

  await server.advance({ hours: 48 });
  expect(await goal()).toMatchObject({ status: 'locked', progress: 0 });
  await member.call(bonusRoutes.claimDaily);
  await offer('streak', 2);
  expect(await goal()).toMatchObject({ status: 'unlocked' });
});

testOnPostgres('ten claims at once pay one reward', async () => {
  await offer('surveys', 1);
  await server.earn(member, 100);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => claim().catch(error => error.code)),
  );
  expect(answers.filter(answer => answer === 'already_claimed')).toHaveLength(
    9,
  );
  expect(await paidTo(member, 'achievement')).toEqual([50]);
});
