import { beforeEach, expect, test } from 'vitest';
import { competeRoutes } from '../../contract/compete/routes';
import {
  achievementsSection,
  racesSection,
} from '../../server/compete/compete.config';
import { see, tap, withPhones } from '../support/phone';
import {
  paidTo,
  schedule,
  startNewWeek,
  whenListening,
} from '../support/schedules';
import { withServer } from '../support/server';

const server = withServer();
const openPhone = withPhones(server);

let member;
beforeEach(async () => {
  await startNewWeek(server);
  member = await server.signIn();
});

const openCompete = async segment => {
  const page = await openPhone(member);
  await tap(page, 'Compete');
  await tap(page, segment);
  await whenListening(server, member);
  return page;
};

test('a member joins a race, overtakes the leader and wins', async () => {
  await schedule(server, racesSection, [
    {
      id: 'weekly',
      schedule: { every: { days: 7 } },
      prizes: [5000, 2500, 1000, 100, 100],
    },
  ]);
  const rival = await server.signIn({ displayName: 'QuietOtter' });
  const [race] = (await rival.call(competeRoutes.races)).items;
  await rival.call(competeRoutes.joinRace, { params: { id: race.id } });
  await server.earn(rival, 690);
  await server.earn(member, 500);

  const page = await openCompete('Races');
  await see(page, 'QuietOtter');
  await page.getByRole('button', { name: 'Join free' }).first().click();
  await see(page, 'Earn another 191 coins to reach rank 1');
  await server.earn(member, 191);
  await see(page, 'You are in the lead');
  await tap(page, 'All standings and prizes');
  await see(page, 'Prize for ranks 4 to 5');

  await server.moveClock(race.endsAt);
  await see(page, 'You won a race prize');
  await see(page, 'You won 5,000 coins');
  await tap(page, /^Open$/);
  await see(page, /Ended .* · rank 1/);
  expect(await paidTo(member, 'race')).toEqual([5000]);
});

test('a race shows as joined while its standings are still on their way', async () => {
  await schedule(server, racesSection, [
    { id: 'weekly', schedule: { every: { days: 7 } }, prizes: [5000] },
  ]);
  const page = await openCompete('Races');
  await see(page, 'Join free');
  await page.route('**/races', () => {});
  await tap(page, 'Join free');
  await page.getByRole('button', { name: 'Joined', disabled: true }).waitFor();
});

test('leaderboards follow the member’s earnings, each for its own period', async () => {
  await server.earn(member, 4000);
  await server.advance({ hours: 24 });
  const page = await openCompete('Leaderboards');
  await see(page, 'Nobody is on the board');

  await server.earn(member, 321);
  await see(page, /^321$/);
  await see(page, /resets in 1[12] h/);
  await tap(page, 'This week');
  await see(page, /resets in 5 d/);
  await see(page, /^4,321$/);
  await tap(page, 'All time');
  await see(page, /never resets/);
});

test('a member unlocks an achievement and claims it', async () => {
  await server.configure(achievementsSection, [
    { id: 'first', metric: 'surveys', threshold: 1, rewardCoins: 50 },
  ]);
  const page = await openCompete('Achievements');
  await see(page, 'Finish 1 survey');
  expect(
    await page.getByRole('button', { name: 'Claim 50' }).isDisabled(),
  ).toBe(true);

  await tap(page, /^Home$/i);
  await server.earn(member, 100);
  await see(page, 'Achievement unlocked');
  await tap(page, /^Open$/);
  await tap(page, 'Claim 50');
  await see(page, 'Added to your balance: 50 coins');
  await see(page, /^Claimed$/);
  expect(await paidTo(member, 'achievement')).toEqual([50]);
});
