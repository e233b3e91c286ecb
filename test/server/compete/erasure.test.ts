import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { missionsSection } from '../../../server/bonuses/bonuses.config';
import {
  achievementsSection,
  racesSection,
} from '../../../server/compete/compete.config';
import { startNewWeek } from '../../support/schedules';
import { withServer } from '../../support/server';

const server = withServer();

test('an erased member leaves every board, stays off them, and changes no final result', async () => {
  const schedule = { every: { days: 7 } };
  await server.configure(racesSection, [
    { id: 'weekly', schedule, prizes: [500] },
  ]);
  await server.configure(missionsSection, [
    {
      id: 'weekly',
      schedule,
      steps: [{ metric: 'surveys', target: 1 }],
      bonusCoins: 30,
    },
  ]);
  await server.configure(achievementsSection, [
    { id: 'first', metric: 'surveys', threshold: 1, rewardCoins: 5 },
    { id: 'second', metric: 'surveys', threshold: 2, rewardCoins: 5 },
  ]);
  await startNewWeek(server);
  const leaver = await server.signIn();
  let stayer = await server.signIn();
  const params = { id: (await leaver.call(competeRoutes.races)).items[0].id };
  for (const [member, coins] of [
    [leaver, 900],
    [stayer, 100],
  ]) {
    await member.call(competeRoutes.joinRace, { params });
    await server.earn(member, coins);
  }

  await leaver.call(accountRoutes.requestDeletion);
  await server.advance({ days: 8 });
  await server.advance({ days: 23 });
  await server.earn(leaver, 700);

  stayer = await server.signIn({ email: stayer.email });
  expect(
    await stayer.call(competeRoutes.leaderboard, { params: { period: 'all' } }),
  ).toMatchObject({
    items: [{ isMe: true }],
    me: { rank: 1 },
  });
  expect(await stayer.call(competeRoutes.race, { params })).toMatchObject({
    standings: [{ name: null, coins: 900 }, { isMe: true }],
    me: { rank: 2 },
  });
  for (const table of [
    'race_entries',
    'mission_progress',
    'member_achievements',
  ]) {
    expect(
      await server.core.db.rows(`SELECT * FROM ${table} WHERE member_id = $1`, [
        leaver.id,
      ]),
    ).toEqual([]);
  }
});
