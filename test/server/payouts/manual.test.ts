import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { payoutMethodsSection } from '../../../server/payouts/payouts.config';
import {
  EMAIL_METHOD,
  cancel,
  decide,
  memberWith,
  reread,
  withdraw,
} from '../../support/payouts';
import { balanceOf, withServer } from '../../support/server';

const server = withServer({ fresh: true });
beforeEach(() => server.configure(payoutMethodsSection, [EMAIL_METHOD]));

test('a request is exported once, and can then no longer be cancelled', async () => {
  const { payouts } = server.app;
  const member = await memberWith(server, 8000);
  const request = await withdraw(member, 6000, {
    destination: 'robin@example.com',
  });
  const payment = {
    id: request.id,
    destination: 'robin@example.com',
    amount: '6.00',
    currency: 'USD',
  };

  expect(await payouts.exportManual()).toMatchObject([payment]);
  expect(await payouts.exportManual()).toEqual([]);
  expect(await payouts.listExported()).toMatchObject([payment]);
  await expect(cancel(member, request)).rejects.toMatchObject({
    code: 'not_cancellable',
  });
});

test('a held request is exported only once it is approved', async () => {
  const shared = { destination: 'shared@example.com' };
  const first = await withdraw(await memberWith(server, 8000), 6000, shared);
  const second = await withdraw(await memberWith(server, 8000), 6000, shared);
  expect(await server.app.payouts.exportManual()).toMatchObject([
    { id: first.id },
  ]);
  await decide(server, second, true);
  expect(await server.app.payouts.exportManual()).toMatchObject([
    { id: second.id },
  ]);
});

test('the operator settles what was exported, and a slip refunds nothing', async () => {
  const { payouts } = server.app;
  const member = await memberWith(server, 8000);
  const { id } = await withdraw(member, 6000);
  expect(await payouts.settle({ id, status: 'paid' })).toBe('not_sent');
  expect(await payouts.settle({ id: randomUUID(), status: 'paid' })).toBe(
    'unknown',
  );

  await payouts.exportManual();
  expect(
    await payouts.settle({ id, status: 'paid', reference: 'Batch 7' }),
  ).toBe('applied');
  expect(await payouts.settle({ id, status: 'paid' })).toBe('repeated');
  expect(await payouts.settle({ id, status: 'failed' })).toBe('conflict');
  expect(await reread(member, { id })).toMatchObject({
    status: 'paid',
    providerRef: 'Batch 7',
  });
  expect(await payouts.listExported()).toEqual([]);

  expect(await payouts.settle({ id, status: 'returned' })).toBe('applied');
  expect(await payouts.settle({ id, status: 'returned' })).toBe('repeated');
  expect(await balanceOf(member)).toMatchObject({ confirmed: 8000 });
});

test("a method's minimum is never under 5,000, and its decimals may differ from the currency's", async () => {
  await server.configure(payoutMethodsSection, [
    { ...EMAIL_METHOD, minCoins: 100, decimals: 0 },
    { ...EMAIL_METHOD, id: 'orphan', provider: 'gone' },
  ]);
  const member = await memberWith(server, 8000);
  expect((await member.call(payoutRoutes.methods)).items).toMatchObject([
    { id: 'email', minCoins: 5000 },
  ]);
  expect(await withdraw(member, 6999)).toMatchObject({ fiatAmount: '6' });
});

test.each([
  [{ feeCoins: 5000 }, 'at most half'],
  [{ id: 'giftcard' }, 'kept for gift cards'],
  [{ destinationKind: 'account' }, 'needs a pattern'],
  [{ destinationPattern: '(' }, 'Not a regular expression'],
])('a method with %o is refused', (fault, problem) => {
  expect(() =>
    payoutMethodsSection.schema.parse([{ ...EMAIL_METHOD, ...fault }]),
  ).toThrow(problem);
});
