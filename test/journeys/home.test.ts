import { addHours } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import {
  dropsSection,
  missionsSection,
} from '../../server/bonuses/bonuses.config';
import { see, seeNo, tap, withPhones } from '../support/phone';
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

/** Asks to be told of the next drop, and is on another tab when it starts. */
const awaitDrop = async permission => {
  const firstStart = addHours(server.clock.now(), 3).toISOString();
  await schedule(server, dropsSection, [
    {
      id: 'later',
      coinsEach: 25,
      maxClaims: 9,
      schedule: { firstStart, lasts: { minutes: 30 } },
    },
  ]);
  const page = await openPhone(member);
  await page.evaluate(`sessionStorage.notifications = '${permission}'`);
  await see(page, /Next drop in [23] h/);
  await tap(page, 'Notify me');
  await see(
    page,
    permission === 'denied' ? /only in the app/ : /We will tell you/,
  );
  await tap(page, 'Compete');
  await whenListening(server, member);
  await server.moveClock(firstStart);
  return page;
};

test('a drop raises a notification, which opens Home to claim it', async () => {
  const page = await awaitDrop('granted');
  await page
    .locator('[data-notification]', { hasText: 'A coin drop has started' })
    .click();
  await see(page, 'Coin drop · 25 each');
  await seeNo(page, 'A coin drop has started');
  await tap(page, /^Claim$/);
  await page.getByRole('img', { name: '25 coins' }).waitFor();
});

test('with notifications denied, a drop shows only in the app', async () => {
  const page = await awaitDrop('denied');
  await page.getByRole('alert').getByText('A coin drop has started').waitFor();
  expect(await page.locator('[data-notification]').count()).toBe(0);
  await tap(page, /^Open$/);
  await see(page, /9 left/);
});

test('a mission ticks by itself and its last step pays the bonus', async () => {
  await schedule(server, missionsSection, [
    {
      id: 'weekly',
      title: { en: 'Survey week', ar: 'أسبوع الاستطلاعات' },
      schedule: { every: { days: 7 } },
      bonusCoins: 300,
      steps: [
        { metric: 'surveys', target: 2 },
        { metric: 'dailyBonuses', target: 1 },
      ],
    },
  ]);
  const page = await openPhone(member);
  await tap(page, 'Mission: Survey week');
  await see(page, /0 of 2 steps · 6 d/);
  await server.earn(member, 100);
  await see(page, /^1 of 2$/);
  await server.earn(member, 100);
  await see(page, /1 of 2 steps/);

  await tap(page, 'Claim 1 daily bonus');
  await tap(page, 'Claim 15');
  await see(page, 'Added to your balance: 300 coins');
  await tap(page, /^Open$/);
  await see(page, 'The bonus is in your wallet.');
  expect(await paidTo(member, 'mission')).toEqual([300]);
});

test('Home paints from its cache while its requests, sent together, are unanswered', async () => {
  const page = await openPhone(member);
  await see(page, 'Daily bonus · Day 1');
  await page.waitForFunction(
    "sessionStorage['account/answers']?.includes('nextClaimAt')",
  );

  const unanswered = new Set();
  await page.route(/\/(me|daily|drops|missions)$/, route =>
    unanswered.add(route.request().url()),
  );
  await page.reload();
  await see(page, 'Daily bonus · Day 1');
  await expect.poll(() => unanswered.size).toBe(4);
});

test('one tap retries the cards that did not load', async () => {
  const page = await openPhone(member);
  await see(page, 'Your balance');
  await page.addInitScript("sessionStorage.removeItem('account/answers')");
  await page.route(/\/(daily|missions)$/, async route =>
    route.fulfill({ response: await route.fetch(), status: 500 }),
  );
  await page.reload();
  await whenListening(server, member);
  await see(page, 'Your bonuses did not load');
  await page.waitForLoadState('networkidle');
  await page.unrouteAll({ behavior: 'wait' });
  await tap(page, 'Your bonuses did not load');
  await see(page, 'Daily bonus · Day 1');
});

test('beside a balance in dollars, the bonus is in coins, so that its rise shows', async () => {
  await member.call(accountRoutes.updateMe, { body: { displayUnit: 'usd' } });
  const page = await openPhone(member);
  await see(page, 'Claim 15 coins');
  await see(page, 'Come back tomorrow for 20 coins');
});

test('after a claim whose answer was lost, the next day’s claim still pays', async () => {
  const page = await openPhone(member);
  await page.route(
    '**/daily/claim',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tap(page, 'Claim 15');
  await see(page, /^Claimed$/);

  await server.advance({ hours: 24 });
  await page.clock.setSystemTime(addHours(new Date(), 24));
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await tap(page, 'Claim 20');
  await expect.poll(() => paidTo(member, 'daily')).toEqual([15, 20]);
});

test('offline, the bonus shows but cannot be claimed', async () => {
  const page = await openPhone(member);
  await see(page, 'Claim 15');
  await page.context().setOffline(true);
  await expect
    .poll(() => page.getByRole('button', { name: 'Claim 15' }).isDisabled())
    .toBe(true);
});
