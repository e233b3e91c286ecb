import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import {
  cancel,
  memberWith,
  providerSays,
  requestsOf,
  reread,
  timelineOf,
  withPayouts,
  withdraw,
} from '../../support/payouts';
import { balanceOf } from '../../support/server';

const server = withPayouts();

const coinsOf = async member => (await balanceOf(member)).confirmed;

test('methods are those of the country, each with its minimum and fee', async () => {
  const german = await server.signIn({ country: 'DE' });
  expect((await german.call(payoutRoutes.methods)).items).toMatchObject([
    {
      id: 'email-eur',
      minCoins: 5000,
      feeCoins: 0,
      currency: 'EUR',
      perUsd: '0.92',
    },
    { id: 'bank-eur', minCoins: 10_000, feeCoins: 250 },
  ]);
  const fijian = await server.signIn({ country: 'FJ' });
  expect((await fijian.call(payoutRoutes.methods)).items).toEqual([]);
});

test.each([
  [4000, 4000, {}, 'below_minimum'],
  [4000, 6000, {}, 'below_minimum'],
  [4000, 6000, { destination: '', method: 'none' }, 'below_minimum'],
  [8000, 4999, {}, 'below_minimum'],
  [8000, -6000, {}, 'below_minimum'],
  [
    8000,
    7000,
    { method: 'mobile', destination: '+12025550143' },
    'below_minimum',
  ],
  [8000, 8001, {}, 'insufficient_balance'],
  [8000, 5500.5, {}, 'invalid_input'],
  [8000, 6000, { destination: 'nobody@' }, 'invalid_destination'],
  [8000, 6000, { method: 'email-eur' }, 'method_unavailable'],
  [8000, 6000, { quotedAmount: '6.01' }, 'quote_changed'],
])(
  'with %i coins, asking for %d with %o is refused as %s',
  async (balance, coins, more, code) => {
    const member = await memberWith(server, balance);
    await expect(withdraw(member, coins, more)).rejects.toMatchObject({ code });
    expect(await requestsOf(member)).toEqual([]);
    expect(await coinsOf(member)).toBe(balance);
  },
);

test('pending coins cannot be withdrawn', async () => {
  const member = await memberWith(server, 5000);
  await server.partnerSays(member, 'pending', 3000);
  await expect(withdraw(member, 6000)).rejects.toMatchObject({
    code: 'insufficient_balance',
  });
});

test('a paid request takes the coins at once and tells the app of each step', async () => {
  const member = await memberWith(server, 8000);
  const { ofType } = await server.listen(member);
  const request = await withdraw(member, 6000, {
    destination: ' Robin@Example.com ',
    quotedAmount: '6',
  });
  expect(request).toMatchObject({
    status: 'requested',
    fiatAmount: '6.00',
    destination: 'ro•••@example.com',
  });
  expect(await coinsOf(member)).toBe(2000);

  await providerSays(server, request, 'paid');
  expect(await timelineOf(member, request)).toEqual([
    'requested',
    'processing',
    'paid',
  ]);
  await expect
    .poll(() => ofType('withdrawal').map(event => event.status))
    .toEqual(['requested', 'processing', 'paid']);
  expect(await coinsOf(member)).toBe(2000);
});

test.each([
  [
    'JP',
    'email-jpy',
    5000,
    { fiatAmount: '750', perUsd: '150', feeCoins: 0 },
    {},
  ],
  ['KW', 'email-kwd', 5555, { fiatAmount: '1.705' }, {}],
  [
    'US',
    'mobile',
    7777,
    { fiatAmount: '7.62', feeCoins: 155, destination: '•••• 0143' },
    { destination: '(202) 555-0143' },
  ],
  [
    'DE',
    'bank-eur',
    10_000,
    { fiatAmount: '8.97', feeCoins: 250 },
    { destination: 'de89 3704 0044 0532 0130 00' },
  ],
])(
  'in %s, %s turns %i coins into %o',
  async (country, method, coins, stored, more) => {
    const member = await memberWith(server, 10_000, { country });
    expect(await withdraw(member, coins, { method, ...more })).toMatchObject({
      coins,
      ...stored,
    });
  },
);

test('a failure keeps the debit and adds one refund, which is no earning', async () => {
  const member = await memberWith(server, 8000);
  const request = await withdraw(member, 6000);
  await providerSays(server, request, 'failed');
  await providerSays(server, request, 'failed');
  await providerSays(server, request, 'paid');

  expect(await timelineOf(member, request)).toEqual([
    'requested',
    'processing',
    'failed',
  ]);
  expect((await member.call(ledgerRoutes.history)).items).toMatchObject([
    { source: 'reversal', coins: 6000, status: 'confirmed', refId: request.id },
    {
      source: 'withdrawal',
      coins: -6000,
      status: 'confirmed',
      refId: request.id,
    },
    { source: 'survey' },
  ]);
  const { days } = await member.call(ledgerRoutes.earnings);
  expect(days.reduce((sum, day) => sum + day.coins, 0)).toBe(8000);
});

test.each([
  [['paid', 'returned', 'returned', 'paid']],
  [['returned', 'paid']],
  [['paid', 'failed', 'returned']],
])('a payment reported as %j is refunded once', async reports => {
  const member = await memberWith(server, 8000);
  const request = await withdraw(member, 6000);
  for (const status of reports) {
    await providerSays(server, request, status);
  }
  expect((await reread(member, request)).events.at(-1)).toMatchObject({
    status: 'failed',
    reason: 'returned',
  });
  expect(await coinsOf(member)).toBe(8000);
});

test('one request is open at a time, and cancelling makes room for the next', async () => {
  const member = await memberWith(server, 12_000);
  const first = await withdraw(member, 5000);
  await expect(withdraw(member, 5000)).rejects.toMatchObject({
    code: 'request_open',
  });

  await cancel(member, first);
  await expect(cancel(member, first)).rejects.toMatchObject({
    code: 'not_cancellable',
  });
  expect(await providerSays(server, first, 'paid')).toEqual({
    verdict: 'not_sent',
  });
  await withdraw(member, 7000);
  expect(await requestsOf(member)).toMatchObject([
    { status: 'requested' },
    { status: 'cancelled' },
  ]);
  expect(await coinsOf(member)).toBe(5000);
});

test('a request that has gone to the provider cannot be cancelled', async () => {
  const member = await memberWith(server, 8000);
  const request = await withdraw(member, 6000);
  await server.advance({ hours: 2 });
  await expect(cancel(member, request)).rejects.toMatchObject({
    code: 'not_cancellable',
  });
  expect(await coinsOf(member)).toBe(2000);
});

test('a retry with the same key gets the first request', async () => {
  const member = await memberWith(server, 12_000);
  const send = () =>
    withdraw(
      member,
      5000,
      { destination: 'retry@example.com' },
      { 'idempotency-key': 'one' },
    );
  const first = await send();
  await providerSays(server, first, 'paid');
  expect((await send()).id).toBe(first.id);
  expect(await coinsOf(member)).toBe(7000);
});

test("nobody reads or cancels another member's request", async () => {
  const request = await withdraw(await memberWith(server, 8000), 6000);
  const stranger = await server.signIn({ role: 'agent' });
  await expect(reread(stranger, request)).rejects.toMatchObject({
    status: 404,
  });
  await expect(cancel(stranger, request)).rejects.toMatchObject({
    status: 404,
  });
});

test('a reversal after cash-out leaves a negative balance that blocks withdrawals', async () => {
  const member = await server.signIn();
  await server.earn(member, 8000, { transactionId: 'taken-back' });
  await providerSays(server, await withdraw(member, 6000), 'paid');
  await server.partnerSays(member, 'reversed', 8000, {
    transactionId: 'taken-back',
  });
  expect(await coinsOf(member)).toBe(-6000);
  await expect(withdraw(member, 5000)).rejects.toMatchObject({
    code: 'below_minimum',
  });
});
