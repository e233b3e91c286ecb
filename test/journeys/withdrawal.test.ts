import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { slide } from '../../dev/screens/slide';
import { appWording } from '../../dev/screens/wording';
import {
  memberWith,
  providerSays,
  requestsOf,
  withPayouts,
  withdraw,
} from '../support/payouts';
import { see, seeNo, tap, withPhones } from '../support/phone';
import {
  button,
  fillWithdrawal,
  openWithdraw,
  requestWithdrawal,
  seeBalance,
} from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);
const SLIDER = 'Slide to withdraw';

const atWithdraw = async (login = {}) => {
  const member = await memberWith(server, 8000, login);
  const page = await openPhone(member);
  await openWithdraw(page);
  return { member, page };
};

test('a member sees the fee and net sum, slides, and watches the request get paid', async () => {
  const { member, page } = await atWithdraw();
  await page.getByRole('radio', { name: 'Dialcash' }).click();
  await tap(page, 'Everything');
  await page.getByLabel('Phone number').fill('(202) 555-0143');
  await see(page, '+12025550143');
  await see(page, '160 coins');
  await see(page, '$7.84');
  await slide(page, SLIDER);
  await see(page, 'We have your request');

  const [request] = await requestsOf(member);
  await providerSays(server, request, 'paid');
  await see(page, 'Your withdrawal was paid');
  expect(await button(page, 'Cancel request').count()).toBe(0);
  await button(page, 'Back').click();
  await seeBalance(page, '0 coins');
  await button(page, 'Requests').click();
  await page.getByRole('button', { name: /Dialcash.*\$7\.84 Paid/ }).waitFor();
});

test('faults are named beside their fields, and neither they nor half a slide make a request', async () => {
  const { member, page } = await atWithdraw();
  await fillWithdrawal(page, '5500.50', 'robin@');
  await slide(page, SLIDER);
  await see(page, 'Coins are whole numbers');
  await see(page, 'Enter a full email address');
  await fillWithdrawal(page, '9,000');
  await see(page, 'more than your confirmed balance');

  await fillWithdrawal(page, '7000');
  await slide(page, SLIDER, 0.5);
  await fillWithdrawal(page, '६०००');
  await slide(page, SLIDER);
  await see(page, 'We have your request');
  expect(await requestsOf(member)).toMatchObject([{ coins: 6000 }]);
});

test('a fault goes when another method makes it right', async () => {
  const { page } = await atWithdraw();
  await page.getByRole('radio', { name: 'Dialcash' }).click();
  await page.getByLabel('Amount in coins').fill('6000');
  await page.getByLabel('Amount in coins').blur();
  await see(page, 'The minimum is 7,500');
  await page.getByRole('radio', { name: 'Harbor Pay' }).click();
  await seeNo(page, 'The minimum is');
});

test('holding a key on the slider confirms without a drag', async () => {
  const { page } = await atWithdraw();
  await fillWithdrawal(page, '6000');
  await button(page, SLIDER).focus();
  await page.keyboard.down('Enter');
  await see(page, 'We have your request');
});

test('when the rate moves, the slider comes back and shows the new sum', async () => {
  const { member, page } = await atWithdraw({ country: 'JP' });
  await fillWithdrawal(page, '5000');
  await see(page, '¥750');
  await server.app.payouts.storeRates({ rates: { JPY: 140 } });
  await slide(page, SLIDER);
  await see(page, 'The rate or fee has just changed');
  await see(page, '¥700');
  await slide(page, SLIDER);
  await see(page, 'We have your request');
  expect(await requestsOf(member)).toMatchObject([{ fiatAmount: '700' }]);
});

test('a request whose answer was lost is made once, and shown without another try', async () => {
  const { member, page } = await atWithdraw();
  await fillWithdrawal(page, '6000');
  let lost = false;
  await page.route('**/withdrawals', async route => {
    if (lost || route.request().method() !== 'POST') {
      return route.fallback();
    }
    lost = true;
    await route.fetch();
    return route.abort();
  });
  await slide(page, SLIDER);
  await see(page, 'Request status');
  expect(await requestsOf(member)).toHaveLength(1);
});

test('going back before a slow answer leaves the wallet in place', async () => {
  const { page } = await atWithdraw();
  await fillWithdrawal(page, '6000');
  const waiting = [];
  await page.route('**/withdrawals', route =>
    route.request().method() === 'POST'
      ? waiting.push(route)
      : route.fallback(),
  );
  await slide(page, SLIDER);
  await expect.poll(() => waiting).toHaveLength(1);
  await button(page, 'Back').click();
  await see(page, 'Last 30 days');

  await waiting[0].fallback();
  await see(page, 'We have your request');
  await see(page, 'Your request for $6.00');
  await seeBalance(page, '2,000 coins');
});

test('a locked account follows its request, and is not offered to cancel it', async () => {
  const member = await memberWith(server, 8000);
  await withdraw(member, 6000);
  await member.call(accountRoutes.requestDeletion);
  const page = await openPhone(await server.signIn({ email: member.email }));
  await tap(page, 'Your request for $6.00');
  await see(page, 'We have your request');
  expect(await page.getByText(/cancel (it|request)/i).count()).toBe(0);
});

test('cancelling gives the coins back', async () => {
  const page = await openPhone(await memberWith(server, 8000));
  await requestWithdrawal(page, '6000');
  await button(page, 'Cancel request').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel request' })
    .click();
  await see(page, 'You cancelled this request');
  await button(page, 'Back').click();
  await seeBalance(page, '8,000 coins');
});

test('leaving asks before typed details are lost', async () => {
  const { page } = await atWithdraw();
  await fillWithdrawal(page, '6000');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  expect(await page.getByLabel('Amount in coins').inputValue()).toBe('6000');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await see(page, 'Last 30 days');
});

test('in Arabic the slider runs from right to left, and takes Arabic digits', async () => {
  const t = appWording('ar');
  const member = await memberWith(server, 8000, { language: 'ar' });
  const page = await openPhone(member, { locale: 'ar' });
  await tap(page, t('common.tabs.Wallet'));
  await button(page, t('payouts.withdraw')).click();
  await page.getByLabel(t('payouts.amount.label')).fill('٦٠٠٠');
  await page.getByLabel(t('payouts.destination.email')).fill(member.email);
  expect(
    (await button(page, t('payouts.slide')).locator('+ *').boundingBox()).x,
  ).toBeGreaterThan(300);
  await slide(page, t('payouts.slide'));
  await see(page, t('payouts.news.requested.title'));
  expect(await requestsOf(member)).toMatchObject([{ coins: 6000 }]);
});
