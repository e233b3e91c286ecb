import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { payoutRoutes } from '../../contract/payouts/routes';
import { launchBrowser } from '../../dev/browser';
import { TEST_LOGINS } from '../../dev/routes.contract';
import { payoutSeeder } from '../../dev/seed/payouts.seed';
import { see, tap } from '../support/phone';
import { balanceOf, withServer } from '../support/server';

const server = withServer();

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
  await payoutSeeder.configure(server);
});
afterAll(() => browser.close());

const openTab = async context => {
  const page = await context.newPage();
  await page.goto(server.url);
  return { page, phone: page.frameLocator('iframe') };
};

const openConsole = async (options = {}) => {
  const context = await browser.newContext(options);
  onTestFinished(() => context.close());
  return openTab(context);
};

test('a newcomer signs in with the code that the mailbox shows', async () => {
  const { page, phone } = await openConsole();

  await tap(phone, 'Continue with email');
  await phone.getByRole('textbox').fill(`${randomUUID()}@example.com`);
  await phone.getByRole('textbox').press('Enter');
  const shown = await page.getByLabel('Copy the code').textContent();
  await phone.getByRole('textbox', { name: /code/i }).fill(shown.slice(0, 6));

  await phone.getByRole('checkbox').waitFor();
});

test('each tab keeps its own sign-in, also after a reload', async () => {
  const first = await openConsole();
  await tap(first.page, /^Moderator/);
  await see(first.phone, 'Your balance');
  const second = await openTab(first.page.context());
  await tap(second.page, /^Agent/);
  await tap(second.phone, 'More');
  await see(second.phone, TEST_LOGINS.agent.displayName);

  await first.page.reload();
  await tap(first.phone, 'More');
  await see(first.phone, TEST_LOGINS.moderator.displayName);

  await tap(first.page, /^Newcomer/);
  await see(first.phone, 'Continue with email');
});

test('partners act on the member who is signed in', async () => {
  const { page, phone } = await openConsole();
  const member = await server.signIn(TEST_LOGINS.member);
  const balanceAfter = async (button, confirmed, pending) => {
    await tap(page, button);
    await expect.poll(() => balanceOf(member)).toEqual({ confirmed, pending });
  };
  await tap(page, /^Member/);

  await balanceAfter('Pending', 0, 500);
  await see(phone, '500 pending');
  await balanceAfter('Confirm', 500, 0);
  await balanceAfter('Reverse', 0, 0);

  await server.earn(member, 8000);
  await member.call(payoutRoutes.withdraw, {
    body: { method: 'email', destination: member.email, coins: 6000 },
  });
  await balanceAfter('Fail', 8000, 0);
});

test('a day on the clock brings the next daily bonus', async () => {
  const { page, phone } = await openConsole();
  await tap(page, /^Agent/);
  await tap(phone, 'Claim 15');
  await see(phone, 'Claimed');

  await tap(page, '+1 day');

  await see(phone, 'Claim 20');
});

test('on a narrow window the app fills it, and the console opens on demand', async () => {
  const viewport = { width: 390, height: 800 };
  const { page, phone } = await openConsole({ viewport });
  expect(await page.locator('iframe').boundingBox()).toMatchObject(viewport);

  await tap(page, 'Console');
  await tap(page, /^Member/);

  await tap(phone, 'More');
  await see(phone, TEST_LOGINS.member.displayName);
});
