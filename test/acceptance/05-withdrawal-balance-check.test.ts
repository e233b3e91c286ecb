import { expect, test } from 'vitest';
import { memberWith, requestsOf, withPayouts } from '../support/payouts';
import { see, withPhones } from '../support/phone';
import { balanceOf } from '../support/server';
import { requestWithdrawal } from '../support/wallet-screens';

const server = withPayouts();
const openPhone = withPhones(server);

test('Withdrawal balance check: 4,000 coins give the minimum error and no request', async () => {
  const member = await memberWith(server, 4000);
  const page = await openPhone(member);
  await requestWithdrawal(page, '4000');

  await see(page, 'The minimum is 5,000 confirmed coins.');
  expect(await requestsOf(member)).toEqual([]);
  expect(await balanceOf(member)).toEqual({ confirmed: 4000, pending: 0 });
});
