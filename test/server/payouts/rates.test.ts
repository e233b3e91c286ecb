import { expect, test } from 'vitest';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { offerSamplePayouts } from '../../../dev/seed/payouts.seed';
import { memberWith, reread, withdraw } from '../../support/payouts';
import { withServer } from '../../support/server';

const server = withServer({
  fresh: true,
  now: new Date('2027-05-10T12:00Z'),
  env: { RATES_URL: undefined },
});

const store = table => server.app.payouts.storeRates(table);
const rateIn = async country =>
  (await (await server.signIn({ country })).call(payoutRoutes.localRate)).rate;

test('rates against another base become rates against the dollar', async () => {
  expect(
    await store({
      base: 'eur',
      date: '2027-05-09',
      rates: { USD: 1.25, JPY: '187.5', BTC: 0 },
    }),
  ).toBe(2);
  expect(await rateIn('JP')).toEqual({ perUsd: '150', date: '2027-05-09' });
  expect(await rateIn('FR')).toMatchObject({ perUsd: '0.8' });
  expect(await rateIn('US')).toMatchObject({ perUsd: '1' });
  expect(await rateIn('RU')).toBeNull();
});

test("an older day's rate never replaces a newer one", async () => {
  await store({ rates: { JPY: 150 } });
  await store({
    timestamp: Date.parse('2027-05-08') / 1000,
    rates: { JPY: 140, RUB: 90 },
  });
  expect(await rateIn('JP')).toEqual({ perUsd: '150', date: '2027-05-10' });
  expect(await rateIn('RU')).toEqual({ perUsd: '90', date: '2027-05-08' });
});

test('a faulty table is refused by name, and none of it is stored', async () => {
  for (const [table, field] of [
    [{ rates: { JPY: 150, EUR: '0,92' } }, 'rates.EUR'],
    [{ rates: { JPY: 150, EUR: 0 } }, 'rates.EUR'],
    [{ rates: { JPY: 150, EUR: 1e30 } }, 'rates.EUR'],
    [{ base: 'EUR', rates: { JPY: 150 } }, 'rates'],
    [{ date: '2028-05-10', rates: { JPY: 150 } }, 'date'],
  ]) {
    await expect(store(table)).rejects.toMatchObject({ details: { field } });
  }
  expect(await rateIn('JP')).toBeNull();
});

test('a rate older than four days is no rate, and pauses what is priced by it', async () => {
  await offerSamplePayouts(server);
  await store({ rates: { JPY: 150 } });
  const member = await memberWith(server, 8000, { country: 'JP' });
  await server.advance({ days: 4 });
  expect(await rateIn('JP')).not.toBeNull();

  await server.advance({ days: 1 });
  expect(await rateIn('JP')).toBeNull();
  expect((await member.call(payoutRoutes.giftCards)).items).toEqual([]);
  await expect(
    withdraw(member, 5000, { method: 'email-jpy' }),
  ).rejects.toMatchObject({ code: 'method_unavailable' });
});

test('a request keeps the rate that it was made at', async () => {
  await offerSamplePayouts(server);
  await store({ rates: { JPY: 150 } });
  const member = await memberWith(server, 8000, { country: 'JP' });
  const request = await withdraw(member, 5000, { method: 'email-jpy' });
  await store({ rates: { JPY: 100 } });
  expect(await reread(member, request)).toMatchObject({
    perUsd: '150',
    fiatAmount: '750',
  });
});
