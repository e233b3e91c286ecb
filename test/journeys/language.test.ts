import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { seeTab, signInByEmail } from '../support/welcome';

const server = withServer();
const openApp = withPhones(server);

const storedLanguage = member =>
  expect.poll(async () => (await member.call(accountRoutes.me)).language);

const choose = async (page, opener, name) => {
  await tap(page, opener);
  await page.getByRole('radio', { name }).click();
};

test("on an Arabic phone, direction follows the app's language each time", async () => {
  const page = await openApp(undefined, { locale: 'ar-EG' });
  const pickerSide = name =>
    expect.poll(async () =>
      (await page.getByRole('button', { name }).boundingBox()).x > 195
        ? 'right'
        : 'left',
    );

  await pickerSide('العربية').toBe('left');
  await tap(page, 'العربية');
  await expect.poll(() => page.getByRole('radio').count()).toBe(17);
  await page.getByRole('radio', { name: 'English' }).click();
  await pickerSide('English').toBe('right');
  await page.reload();
  await pickerSide('English').toBe('right');
  await choose(page, 'English', 'العربية');
  await pickerSide('العربية').toBe('left');
});

test("with no choice made here, signing in takes the member's language", async () => {
  const member = await server.signIn({ language: 'ar' });
  const page = await openApp();
  await signInByEmail(server, page, member.email);
  await seeTab(page, 'الرئيسية');
  await storedLanguage(member).toBe('ar');
});

test('a choice made on Welcome wins, once', async () => {
  const member = await server.signIn({ language: 'ar' });
  const page = await openApp(undefined, { locale: 'ar-EG' });
  await choose(page, 'العربية', 'English');
  await signInByEmail(server, page, member.email);
  await seeTab(page, 'Home');
  await storedLanguage(member).toBe('en');
  await page.waitForFunction('!sessionStorage["device/unsent-language"]');

  await member.call(accountRoutes.updateMe, { body: { language: 'ar' } });
  await page.reload();
  await seeTab(page, 'الرئيسية');
});

test('a choice made offline shows at once, and reaches the server later', async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await tap(page, 'Settings');
  await page.route(/\/(me|health)$/, route => route.abort());
  await choose(page, /^Language/, 'العربية');
  await see(page, 'التفضيلات');
  await page.reload();
  await seeTab(page, 'الرئيسية');
  await storedLanguage(member).toBe('en');

  await page.unrouteAll();
  await page.reload();
  await storedLanguage(member).toBe('ar');
  await seeTab(page, 'الرئيسية');
});

test("a language chosen in the phone's settings reaches the app and the account", async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await seeTab(page, 'Home');

  await page.addInitScript(
    "Object.defineProperty(navigator, 'languages', { value: ['de-DE'] })",
  );
  await page.reload();

  await seeTab(page, 'Start');
  await storedLanguage(member).toBe('de');
});
