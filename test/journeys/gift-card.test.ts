import { expect, test } from 'vitest';
import { giftFor } from '../../dev/partners/payouts/provider';
import { slide } from '../../dev/screens/slide';
import {
  memberWith,
  providerSays,
  requestsOf,
  withPayouts,
} from '../support/payouts';
import { see, tap, withPhones } from '../support/phone';
import { button } from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);

test('a member redeems a card, copies its code once it is confirmed, and finds it again later', async () => {
  const member = await memberWith(server, 12_000);
  const page = await openPhone(member);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Wallet');
  await button(page, 'Gift cards').click();
  await tap(page, 'Pagewise Books');

  await page.getByRole('radio', { name: '$25' }).click();
  await see(page, '13,000 coins to go');
  expect(await button(page, 'Slide to redeem').isDisabled()).toBe(true);
  await page.getByRole('radio', { name: '$10' }).click();
  await slide(page, 'Slide to redeem');
  await see(page, 'It is on its way');
  expect(await page.getByText('Your code').count()).toBe(0);

  const [request] = await requestsOf(member);
  const { code } = giftFor(request.id);
  await providerSays(server, request, 'paid');
  await see(page, 'Pagewise Books · United States');
  await tap(page, 'Copy code');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(code);

  await page.goto(`${server.url}/app.html?restarted`);
  await tap(page, 'Wallet');
  await see(page, '-10,000');
  await button(page, 'Requests').click();
  await tap(page, /Pagewise Books.*Paid/);
  await see(page, code);
  expect(await page.evaluate('JSON.stringify(sessionStorage)')).not.toContain(
    code,
  );
});
