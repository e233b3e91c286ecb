import { expect, test } from 'vitest';
import { watchPendingOffer } from '../support/pending-offer';
import { see, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';
import { seeBalance } from '../support/wallet-screens';

const server = withServer();
const openPhone = withPhones(server);

test('Partner reversal: the entry is reversed and the balance is unchanged', async () => {
  const { member, page, partnerSays, offerEntries } = await watchPendingOffer(
    server,
    openPhone,
  );

  await partnerSays('reversed');

  await see(page, /^Reversed ·/);
  await see(page, 'nothing pending');
  await seeBalance(page, '1,000 coins');
  expect(await balanceOf(member)).toEqual({ confirmed: 1000, pending: 0 });
  expect(await offerEntries()).toMatchObject([
    { status: 'reversed', coins: 500 },
  ]);
});
