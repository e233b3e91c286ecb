import { expect, test } from 'vitest';
import { findMemberByEmail } from '../../server/accounts/members.queries';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { tablesHolding } from '../support/search-database';
import { withServer } from '../support/server';
import { codeAfter, otherThan } from '../support/sign-in';
import {
  chooseBirthDate,
  reachCodeBoxes,
  seeTab,
  signInByEmail,
} from '../support/welcome';

const server = withServer();
const openApp = withPhones(server);

const memberAt = email => findMemberByEmail(server.core.db, email);

test('a newcomer signs up with an emailed code, slips and all', async () => {
  const email = 'newcomer@example.com';
  const page = await openApp(undefined, {
    locale: 'en-GB',
    timeZone: 'Europe/London',
  });
  await see(page, 'support@sayworth.test');

  await tap(page, 'Continue with email');
  await page.getByRole('textbox').fill('newcomer');
  await tap(page, 'Send code');
  await see(page, 'Enter an address like');
  await page.keyboard.press('Escape');

  const code = await reachCodeBoxes(server, page, email);
  await page.getByLabel('Six-digit code').pressSequentially(otherThan(code));
  await see(page, 'That code is not right');
  await page.keyboard.insertText(
    code.replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `),
  );

  await see(
    page,
    'country, profile answers, device ID, IP address and user agent',
  );
  await tap(page, 'Create account');
  await see(page, 'Choose your birth date');
  await see(page, 'We need your agreement');

  await tap(page, 'Country, United Kingdom');
  await page.getByLabel('Search countries').fill("cote d'iv");
  await page.getByRole('radio', { name: 'Côte d’Ivoire' }).click();
  await page.getByRole('checkbox').click();
  await chooseBirthDate(page, `${server.clock.now().getFullYear() - 15}-06-01`);
  await tap(page, 'Create account');
  await see(page, 'You must be 17 or older');
  expect(await memberAt(email)).toBeUndefined();

  await page.keyboard.press('Escape');
  await seeNo(page, 'About you');
  await tap(page, 'Continue with email');
  await chooseBirthDate(page, '1990-05-17');
  await tap(page, 'Create account');
  await tap(page, 'Not now');
  await page.reload();
  await seeTab(page, 'Home');
  await seeNo(page, 'Sign in faster next time');
  expect(await memberAt(email)).toMatchObject({
    country: 'CI',
    birthDate: '1990-05-17',
    timeZone: 'Europe/London',
  });
});

test('location refines the country if allowed, and is not kept', async () => {
  const email = 'traveller@example.com';
  const page = await openApp(undefined, { timeZone: 'Pacific/Auckland' });
  await signInByEmail(server, page, email);

  await page.context().grantPermissions([]);
  await tap(page, 'Use my location');
  await see(page, 'The country you choose will be used');
  await see(page, 'United States');

  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: -36.8485, longitude: 174.7633 });
  await tap(page, 'Use my location');
  await see(page, 'New Zealand');
  await chooseBirthDate(page, '1985-01-01');
  await page.getByRole('checkbox').click();
  await tap(page, 'Create account');
  await see(page, 'Sign in faster next time');
  expect(await memberAt(email)).toMatchObject({
    country: 'NZ',
    birthDate: '1985-01-01',
  });
  expect(await tablesHolding(server.core.db, '174.76')).toEqual([]);
});

test('a new code can be asked for after a short wait', async () => {
  const { email } = await server.signIn();
  const page = await openApp();
  await reachCodeBoxes(server, page, email);
  await see(page, 'New code in');
  await page.clock.setSystemTime(Date.now() + 31_000);
  const code = await codeAfter(server, email, () =>
    tap(page, 'Send a new code'),
  );
  await see(page, 'We sent a new code');
  await page.getByLabel('Six-digit code').fill(code);
  await seeTab(page, 'Home');
});

test('" INFO@EXAMPLE.COM" on a Turkish phone opens the account info@example.com', async () => {
  const { email } = await server.signIn({
    email: 'info@example.com',
    displayName: 'InfoDesk',
  });
  const page = await openApp(undefined, { locale: 'tr-TR' });
  await tap(page, 'Türkçe');
  await page.getByRole('radio', { name: 'English' }).click();
  await tap(page, 'Continue with email');
  await page.getByRole('textbox').fill(' INFO@EXAMPLE.COM');
  const code = await codeAfter(server, email, () =>
    page.keyboard.press('Enter'),
  );
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('tab', { name: 'More' }).click();
  await see(page, 'InfoDesk');
});

/** The server acts on the next call to `path`, but the app never hears. Resolves to the status. */
const loseAnswerTo = (page, path) =>
  new Promise(resolve =>
    page.route(
      `**${path}`,
      async route => {
        const response = await route.fetch();
        await route.abort();
        resolve(response.status());
      },
      { times: 1 },
    ),
  );

test('a sign-up whose answer was lost is retried with no new code', async () => {
  const page = await openApp();
  const lost = loseAnswerTo(page, '/auth/sign-up');
  await signInByEmail(server, page, 'unlucky@example.com');
  await chooseBirthDate(page, '1990-05-17');
  await page.getByRole('checkbox').click();
  await tap(page, 'Create account');
  expect(await lost).toBe(200);

  await tap(page, 'Try again');
  await tap(page, 'Not now');
  await seeTab(page, 'Home');
});

test('a sign-in whose answer was lost is retried with the same code', async () => {
  const { email } = await server.signIn();
  const page = await openApp();
  const lost = loseAnswerTo(page, '/auth/sign-in');
  await signInByEmail(server, page, email);
  expect(await lost).toBe(200);

  await tap(page, /^Continue$/);
  await seeTab(page, 'Home');
});
