import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { ledgerRoutes } from '../../contract/ledger/routes';
import { see, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { seeBalance } from '../support/wallet-screens';

const server = withServer();
const openPhone = withPhones(server);

test('VIP cashback: at 49,900 lifetime coins a 200-coin survey reaches tier 2, and the next earns 5%', async () => {
  const member = await server.signIn();
  await server.earn(member, 49_900);
  const page = await openPhone(member);
  await see(page, 'VIP 1 · 2% back');

  await server.earn(member, 200);
  await see(page, 'VIP 2 · 5% back');
  expect((await member.call(accountRoutes.me)).vipTier).toBe(2);

  await server.earn(member, 1000);
  await seeBalance(page, '51,154 coins');
  const cashback = await member.call(ledgerRoutes.history, {
    query: { source: 'cashback' },
  });
  expect(cashback.items.map(entry => entry.coins)).toEqual([50, 4]);
});
