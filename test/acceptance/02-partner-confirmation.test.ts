import { expect, test } from 'vitest';
import { watchPendingOffer } from '../support/pending-offer';
import { see, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';
import { seeBalance } from '../support/wallet-screens';

const server = withServer();
const openPhone = withPhones(server);

test('Partner confirmation: sent twice, it confirms one entry and adds 500', async () => {
  const { member, page, partnerSays, offerEntries } = await watchPendingOffer(
    server,
    openPhone,
  );

  await partnerSays('confirmed');
  await partnerSays('confirmed');

  await see(page, 'nothing pending');
  await seeBalance(page, '1,500 coins');
  expect(await balanceOf(member)).toEqual({ confirmed: 1500, pending: 0 });
  expect(await offerEntries()).toMatchObject([
    { status: 'confirmed', coins: 500 },
  ]);
});
