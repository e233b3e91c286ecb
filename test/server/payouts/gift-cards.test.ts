import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { sendAtOnce } from '../../../dev/partners/payouts';
import { PROVIDER_ID } from '../../../dev/partners/payouts/catalogue';
import { sendReport } from '../../../dev/partners/payouts/provider';
import {
  cancel,
  decide,
  memberWith,
  redeem,
  requestsOf,
  reread,
  stockCard,
  timelineOf,
  withPayouts,
  withdraw,
} from '../../support/payouts';
import { balanceOf } from '../../support/server';

const server = withPayouts();

const denominationsOf = async (member, id) =>
  (await member.call(payoutRoutes.giftCards)).items.find(card => card.id === id)
    ?.denominations;

test("a country's cards are priced in coins by the day's rate, rounded up", async () => {
  const member = await memberWith(server, 9000, { country: 'JP' });
  expect((await denominationsOf(member, 'pagewise-jpy'))[0]).toEqual({
    value: '1000',
    coins: 6667,
    inStock: true,
  });
  expect(await denominationsOf(member, 'pagewise')).toBeUndefined();
  await expect(redeem(member, 'pagewise', '5')).rejects.toMatchObject({
    code: 'method_unavailable',
  });
  await expect(redeem(member, 'pagewise-jpy', '999')).rejects.toMatchObject({
    code: 'method_unavailable',
  });
  await expect(
    redeem(member, 'pagewise-jpy', '1000', { quotedCoins: 6500 }),
  ).rejects.toMatchObject({ code: 'quote_changed' });
});

test('cards obey the minimum, the balance and the one-open rule', async () => {
  const card = await stockCard(server, [{ value: 3, code: 'SMALL' }]);
  const member = await memberWith(server, 12_000);
  await expect(redeem(member, card, '3')).rejects.toMatchObject({
    code: 'below_minimum',
  });
  await expect(redeem(member, 'pagewise', '25')).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
  await withdraw(member, 5000);
  await expect(redeem(member, 'pagewise', '5')).rejects.toMatchObject({
    code: 'request_open',
  });
});

test("a provider's card shows its gift once it is paid, and cannot be paid without one", async () => {
  const member = await memberWith(server, 8000);
  const { id, gift } = await redeem(member, 'pagewise', '5.00');
  expect(gift).toBeNull();
  expect((await member.call(ledgerRoutes.history)).items[0]).toMatchObject({
    source: 'giftcard',
    title: 'Pagewise Books',
    coins: -5000,
  });

  await sendAtOnce(server, id);
  const pay = delivered =>
    sendReport(server.url, PROVIDER_ID, {
      id,
      status: 'paid',
      gift: delivered,
    });
  expect((await pay(undefined)).status).toBe(400);
  expect((await pay({ link: 'file:///card' })).status).toBe(400);
  await pay({ link: 'https://cards.example/7', code: null, pin: '' });
  const paid = await reread(member, { id });
  expect(paid).toMatchObject({ method: 'giftcard', status: 'paid' });
  expect(paid.gift).toEqual({ link: 'https://cards.example/7' });
});

test('stock is delivered at once, and runs out without costing a coin', async () => {
  const card = await stockCard(server, [
    { value: '5.00', code: 'ONLY-ONE', pin: '0042' },
  ]);
  const [first, second] = [
    await memberWith(server, 8000),
    await memberWith(server, 8000),
  ];
  expect(await denominationsOf(first, card)).toEqual([
    { value: '5', coins: 5000, inStock: true },
  ]);
  const request = await redeem(first, card, '5');
  expect(request.gift).toEqual({ code: 'ONLY-ONE', pin: '0042' });
  expect(await timelineOf(first, request)).toEqual([
    'requested',
    'processing',
    'paid',
  ]);

  expect(
    await server.app.payouts.addGiftCodes(card, [
      { value: 5, code: ' only one ' },
    ]),
  ).toEqual({ added: 0, repeated: 1 });
  expect(await denominationsOf(second, card)).toMatchObject([
    { inStock: false },
  ]);
  await expect(redeem(second, card, '5')).rejects.toMatchObject({
    code: 'out_of_stock',
  });
  expect(await requestsOf(second)).toEqual([]);
  expect(await balanceOf(second)).toMatchObject({ confirmed: 8000 });
});

test('a held card keeps its code unseen, and gives it up when cancelled', async () => {
  const card = await stockCard(server, [{ value: 5, code: 'KEPT-ASIDE' }]);
  const device = { 'x-device-id': 'shared-tablet' };
  await withdraw(await memberWith(server, 8000), 5000, {}, device);
  const member = await memberWith(server, 8000);
  const first = await redeem(member, card, '5', {}, device);
  expect(first).toMatchObject({ held: true, gift: null });
  await cancel(member, first);

  const second = await redeem(member, card, '5', {}, device);
  await decide(server, second, true);
  expect(await reread(member, second)).toMatchObject({
    status: 'paid',
    gift: { code: 'KEPT-ASIDE' },
  });
});

test('an import with one faulty code adds none', async () => {
  const card = await stockCard(server, []);
  const { addGiftCodes } = server.app.payouts;
  const good = { value: 5, code: 'GOOD' };
  await expect(
    addGiftCodes(card, [good, { value: 7, code: 'ODD' }]),
  ).rejects.toThrow('Must be one of 3, 5');
  await expect(
    addGiftCodes(card, [good, { value: 5, pin: '1' }]),
  ).rejects.toThrow('Needs a code or a link');
  await expect(addGiftCodes('pagewise', [good])).rejects.toThrow(
    'sold from stock',
  );
  expect(await addGiftCodes(card, [good, good])).toEqual({
    added: 1,
    repeated: 1,
  });
});
