import { expect, test } from 'vitest';
import { chatRoutes } from '../../contract/chat/routes';
import { surveyRoutes } from '../../contract/surveys/routes';
import { slide } from '../../dev/screens/slide';
import {
  memberWith,
  requestsOf,
  stockCard,
  withPayouts,
  withdraw,
} from '../support/payouts';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { holdCalls } from '../support/slow-network';
import { attemptOf, publish, start, survey } from '../support/surveys';
import { button, seeBalance } from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);

const scrollUntil = (page, pixels, read) =>
  expect
    .poll(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, pixels);
      return read();
    })
    .toBeTruthy();

/** Its oldest entry, +777, is on the second page. */
const openLongHistory = async () => {
  const member = await memberWith(server, 777);
  await Promise.all(Array.from({ length: 25 }, () => server.earn(member, 10)));
  const page = await openPhone(member);
  await tap(page, 'Wallet');
  await see(page, '+10');
  return { member, page };
};

test('a unit shows before it is saved, and is taken back if it cannot be', async () => {
  const page = await openPhone(await memberWith(server, 5000));
  await tap(page, 'Wallet');
  const calls = await holdCalls(page, /^PATCH \/me$/);
  await button(page, 'Coins').click();
  await page.getByRole('radio', { name: 'US dollars' }).click();
  await seeBalance(page, '$5.00');
  // A claim has the member read again, with the old unit.
  await page.getByRole('tab', { name: 'Home' }).click();
  await Promise.all([page.waitForResponse('**/me'), tap(page, 'Claim 15')]);
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await button(page, 'USD').waitFor();

  await page.context().setOffline(true);
  await calls.fail();
  await see(page, 'We cannot reach Sayworth');
  await seeBalance(page, '5,015 coins');
});

test('of quick changes to the alerts, the last one shows and is kept', async () => {
  const member = await server.signIn();
  const page = await openPhone(member);
  await page.getByRole('tab', { name: 'Earn' }).click();
  await tap(page, 'Survey alerts');
  const saves = await holdCalls(page, /^PUT/);
  const quietHours = page.getByRole('switch', { name: 'Quiet hours' });
  for (const next of [seeNo, see, seeNo]) {
    await quietHours.click();
    await next(page, 'Until');
  }
  await button(page, 'Back').click();
  await tap(page, 'Survey alerts');
  expect(await quietHours.isChecked()).toBe(false);

  const readBack = page.waitForResponse(
    response =>
      response.url().endsWith('survey-alerts') &&
      response.request().method() === 'GET',
  );
  await saves.release();
  expect(await (await readBack).json()).toMatchObject({ quietHours: null });
});

test('of quick ratings, the last one counts', async () => {
  await publish(server, survey('Coffee'));
  const member = await server.signIn();
  const attempt = await start(member, 'Coffee');
  await member.call(surveyRoutes.finish, { params: attempt });
  const page = await openPhone(member);
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, 'My surveys');
  const calls = await holdCalls(page, /\/attempts\//);
  await tap(page, 'Coffee');
  for (const stars of [5, 2, 5, 2]) {
    await tap(page, `${stars} of 5 stars`);
  }

  const saved = [];
  page.on('response', response => {
    if (response.url().endsWith('/rating')) {
      saved.push(response.request().postDataJSON().stars);
    }
  });
  await calls.release();
  await expect.poll(() => saved).toEqual([5, 2, 5, 2]);
  expect((await attemptOf(member, attempt)).rating).toBe(2);
});

test('a hidden survey leaves the list at once, and returns if it could not be hidden', async () => {
  await publish(server, survey('Tea'));
  const page = await openPhone(await server.signIn());
  await tap(page, /^Details/);
  const saves = await holdCalls(page, /^PUT/);
  await tap(page, 'Hide this survey');
  await see(page, 'No surveys for you');
  await expect.poll(() => saves.held).toHaveLength(1);
  await saves.fail();
  await see(page, /^Tea$/);
});

test('an entry and its request open with what their lists know', async () => {
  const member = await memberWith(server, 8000);
  await withdraw(member, 6000);
  const page = await openPhone(member);
  await tap(page, 'Wallet');
  await see(page, 'Your request for $6.00');
  await see(page, '-6,000');
  await page.context().setOffline(true);
  await tap(page, '-6,000');
  await tap(page, 'View request');
  await see(page, 'We have your request');
});

test('a gift card whose answer never comes is shown, and the same card can be bought again', async () => {
  await stockCard(server, [
    { value: 5, code: 'CODE-1' },
    { value: 5, code: 'CODE-2' },
  ]);
  const member = await memberWith(server, 10_000);
  const page = await openPhone(member);
  await tap(page, 'Wallet');
  await tap(page, 'Gift cards');
  await tap(page, 'Corner Shop');
  const purchases = await holdCalls(page, /^POST/);
  await slide(page, 'Slide to redeem');
  await expect.poll(() => purchases.held).toHaveLength(1);
  await purchases.loseAnswers();
  await see(page, /CODE-\d/);

  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await tap(page, 'Corner Shop');
  await slide(page, 'Slide to redeem');
  await see(page, /CODE-\d/);
  expect(await requestsOf(member)).toHaveLength(2);
});

test('reaching the end of the history while it refreshes brings both the news and the next page', async () => {
  const { member, page } = await openLongHistory();
  const reads = await holdCalls(page, /^GET \/ledger/);
  await server.earn(member, 555);
  await expect.poll(() => reads.held).not.toHaveLength(0);
  await scrollUntil(
    page,
    1000,
    async () =>
      (await page.getByLabel('Loading').last().boundingBox())?.y < 750,
  );
  await reads.release();
  await see(page, '+777');
  await see(page, '+555');
});

test('back at the top of a long history, news waits for its first page alone', async () => {
  const { member, page } = await openLongHistory();
  const oldest = page.getByText('+777');
  await scrollUntil(page, 1000, () => oldest.count());
  await holdCalls(page, /cursor=/);
  await scrollUntil(page, -5000, async () => (await oldest.count()) === 0);
  await server.earn(member, 555);
  await see(page, '+555');
});

test('a button stays busy until the list shows what it did, and its neighbours stay free', async () => {
  const moderator = await server.signIn({ role: 'moderator' });
  for (const displayName of ['FirstCrow', 'SecondCrow']) {
    await moderator.call(chatRoutes.mute, {
      params: await server.signIn({ displayName }),
      body: { minutes: 10 },
    });
  }
  const page = await openPhone(moderator);
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, 'Chat reports');
  await tap(page, 'Muted');
  await see(page, 'FirstCrow');
  const reads = await holdCalls(page, /^GET \/chat\/mutes/);
  await tap(page, 'Unmute');
  await expect.poll(() => reads.held).not.toHaveLength(0);
  const unmute = page.getByRole('button', { name: 'Unmute' });
  expect(await unmute.last().getAttribute('aria-busy')).toBe('true');
  expect(await unmute.first().isEnabled()).toBe(true);
  await reads.release();
  await seeNo(page, 'FirstCrow');
});
