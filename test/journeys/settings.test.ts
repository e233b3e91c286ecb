import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { version } from '../../package.json';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer();
const openApp = withPhones(server);

test('a member changes their name, survey languages and unit', async () => {
  const member = await server.signIn();
  await server.earn(member, 2500);
  const page = await openApp(member);
  await tap(page, 'Settings');
  await see(page, `Version ${version}`);

  await tap(page, 'Display name');
  await page.getByRole('textbox').fill('x');
  await tap(page, 'Save');
  await see(page, 'Use 2 to 24 characters');
  await page.getByRole('textbox').fill(' <b>Night Owl</b> ');
  await page.keyboard.press('Escape');
  await tap(page, 'Display name');
  await tap(page, 'Save');

  await tap(page, 'Survey languages');
  await page.getByRole('checkbox', { name: 'Español' }).click();
  await tap(page, 'Save');
  await see(page, 'English · Español');

  await tap(page, 'Display unit');
  await page.getByRole('radio', { name: /US dollars|USD/ }).click();
  await tap(page, /^Back$/);
  await page.getByRole('tab', { name: 'More' }).click();
  await see(page, '<b>Night Owl</b>');
  await see(page, '$2.50');
  await expect
    .poll(() => member.call(accountRoutes.me))
    .toMatchObject({
      displayName: '<b>Night Owl</b>',
      surveyLanguages: ['en', 'es'],
      displayUnit: 'usd',
    });
});

test('a denied permission is explained until it is given', async () => {
  const page = await openApp(await server.signIn());
  await tap(page, 'Settings');
  await page.evaluate('sessionStorage.notifications = "denied"');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await see(page, 'Your phone blocks notifications');

  await page.evaluate(
    'delete sessionStorage.notifications; document.dispatchEvent(new Event("visibilitychange"))',
  );
  await seeNo(page, 'Your phone blocks notifications');
  expect(await page.getByRole('switch').isChecked()).toBe(true);
});

test.each([
  ['Privacy policy', 'PRIVACY_URL'],
  ['Terms of use', 'TERMS_URL'],
])("%s opens the operator's page", async (name, setting) => {
  const page = await openApp(await server.signIn());
  await tap(page, 'Settings');
  const [opened] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, name),
  ]);
  await expect.poll(() => opened.url()).toBe(server.env[setting]);
});

test.each([
  ['member', []],
  ['agent', ['Support queue']],
  ['moderator', ['Chat reports']],
])('More gives the role %s the staff links %j', async (role, links) => {
  const page = await openApp(await server.signIn({ role }));
  await page.getByRole('tab', { name: 'More' }).click();
  await see(page, 'Community chat');
  expect(
    await page.getByText(/Support queue|Chat reports/).allTextContents(),
  ).toEqual(links);
});

test('every link on More opens its screen', async () => {
  const page = await openApp(await server.signIn({ role: 'moderator' }));
  const moreTab = page.getByRole('tab', { name: 'More' });
  await moreTab.click();
  for (const link of [
    'Chat reports',
    'My surveys',
    'Survey profile',
    'My offers',
    'Withdrawals and gift cards',
    'Community chat',
    'Support',
    'Settings',
  ]) {
    await tap(page, link);
    await moreTab.waitFor({ state: 'hidden' });
    await tap(page, /^Back$/);
  }
});
