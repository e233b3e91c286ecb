import { expect, test } from 'vitest';
import { memberWith, withPayouts } from '../support/payouts';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { button, seeBalance } from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);

const openAndCache = async member => {
  const page = await openPhone(member);
  await page.waitForFunction(
    `JSON.stringify(sessionStorage).includes('/ledger')`,
  );
  return page;
};

const seeCachedWallet = async page => {
  await tap(page, 'Wallet');
  await see(page, /You are offline · last updated/);
  await seeBalance(page, '8,000 coins');
  await see(page, '+8,000');
  await expect.poll(() => button(page, 'Withdraw').isDisabled()).toBe(true);
  expect(await button(page, 'Gift cards').isDisabled()).toBe(true);
};

test('Offline mode: the Wallet shows the cached balance under the bar, and Withdraw is disabled', async () => {
  const member = await memberWith(server, 8000);
  const page = await openAndCache(member);
  await page.context().setOffline(true);
  await seeCachedWallet(page);

  await server.earn(member, 500);
  await page.context().setOffline(false);
  await seeBalance(page, '8,500 coins');
  await seeNo(page, 'You are offline');
  expect(await button(page, 'Withdraw').isEnabled()).toBe(true);
});

test('the same holds from a cold start, though the Wallet was never opened', async () => {
  const page = await openAndCache(await memberWith(server, 8000));
  // The app's own files stay within reach, as they do on a phone.
  await page.route(
    url => !/^\/(app\.html|assets\/)/.test(url.pathname),
    route => route.abort(),
  );
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.goto(`${server.url}/app.html?restarted`);
  await seeCachedWallet(page);
});

test('when the phone reports no network but the API answers, the app is online', async () => {
  const page = await openAndCache(await memberWith(server, 8000));
  await page.addInitScript(
    `Object.defineProperty(navigator, 'onLine', { value: false })`,
  );
  await page.goto(`${server.url}/app.html?restarted`);
  await tap(page, 'Wallet');
  await button(page, 'Withdraw').click();
  await see(page, 'Harbor Pay');
  expect(await page.evaluate('navigator.onLine')).toBe(false);
  expect(await page.getByText('You are offline').count()).toBe(0);
});
