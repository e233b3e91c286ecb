import { expect, test } from 'vitest';
import {
  memberWith,
  providerSays,
  requestsOf,
  withPayouts,
} from '../support/payouts';
import { see, tap, withPhones } from '../support/phone';
import {
  button,
  requestWithdrawal,
  seeBalance,
} from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);

test('Withdrawal refund: 6,000 of 8,000 coins leave at once, and come back when the provider fails', async () => {
  const member = await memberWith(server, 8000);
  const page = await openPhone(member);
  await requestWithdrawal(page, '6000');
  await see(page, 'We have your request');
  await button(page, 'Back').click();
  await seeBalance(page, '2,000 coins');

  const [request] = await requestsOf(member);
  await providerSays(server, request, 'failed');
  await seeBalance(page, '8,000 coins');

  await tap(page, 'Refund');
  await tap(page, 'View request');
  await expect
    .poll(() => page.getByRole('listitem').allInnerTexts())
    .toEqual(
      ['Requested', 'Processing', 'Failed'].map(step =>
        expect.stringContaining(step),
      ),
    );
});
