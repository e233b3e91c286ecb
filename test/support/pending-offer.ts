import { randomUUID } from 'node:crypto';
import { ledgerRoutes } from '../../contract/ledger/routes';
import { see, tap } from './phone';
import { seeBalance } from './wallet-screens';

/** A member with 1,000 coins from a survey, looking at a pending offer of 500 in the Wallet. */
export const watchPendingOffer = async (server, openPhone) => {
  const member = await server.signIn();
  await server.earn(member, 1000);
  const transaction = { kind: 'offer', transactionId: randomUUID() };
  const partnerSays = status =>
    server.partnerSays(member, status, 500, transaction);
  await partnerSays('pending');

  const page = await openPhone(member);
  await tap(page, 'Wallet');
  await seeBalance(page, '1,000 coins');
  await see(page, '500 more pending');
  const offerEntries = async () =>
    (await member.call(ledgerRoutes.history, { query: { source: 'offer' } }))
      .items;
  return { member, page, partnerSays, offerEntries };
};
