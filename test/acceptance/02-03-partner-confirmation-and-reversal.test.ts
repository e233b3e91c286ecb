import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../contract/ledger/routes';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { seeBalance } from '../support/wallet-screens';

const server = withServer();
const openPhone = withPhones(server);

const watchPendingOffer = async () => {
  const member = await server.signIn();
  const transaction = { kind: 'offer', transactionId: randomUUID() };
  const partnerSays = status =>
    server.partnerSays(member, status, 500, transaction);
  await partnerSays('pending');
  const page = await openPhone(member);
  await tap(page, 'Wallet');
  await see(page, '500 more pending');
  const entries = async () => (await member.call(ledgerRoutes.history)).items;
  return { page, partnerSays, entries };
};

test('Partner confirmation: sent twice, it confirms one entry and adds 500', async () => {
  const { page, partnerSays, entries } = await watchPendingOffer();

  await partnerSays('confirmed');
  await partnerSays('confirmed');

  await see(page, 'nothing pending');
  await seeBalance(page, '500 coins');
  expect(await entries()).toMatchObject([
    { source: 'offer', status: 'confirmed', coins: 500 },
  ]);
});

test('Partner reversal: the entry is reversed and the balance is unchanged', async () => {
  const { page, partnerSays, entries } = await watchPendingOffer();

  await partnerSays('reversed');

  await see(page, /^Reversed ·/);
  await seeBalance(page, '0 coins');
  expect(await entries()).toMatchObject([{ status: 'reversed' }]);
});
