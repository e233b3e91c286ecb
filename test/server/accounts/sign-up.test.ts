import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { DEVICE_ID_HEADER } from '../../../contract/headers';
import { apiClient } from '../../../dev/api-client';
import { tablesHolding } from '../../support/search-database';
import { withServer } from '../../support/server';
import { askForCode } from '../../support/sign-in';

const server = withServer({ now: new Date('2027-01-05T12:00:00Z') });

const arrive = async () => {
  const email = `${randomUUID()}@example.com`;
  const deviceId = randomUUID();
  const headers = { [DEVICE_ID_HEADER]: deviceId };
  const code = await askForCode(server, email);
  const pass = await server.call(
    accountRoutes.signIn,
    { body: { email, code } },
    headers,
  );
  const usual = { country: 'DE', birthDate: '1990-05-17', consent: true };
  const signUp = async (form = {}) => {
    const { token } = await server.call(
      accountRoutes.signUp,
      { body: { ...pass, ...usual, ...form } },
      headers,
    );
    return apiClient(server.url, token)(accountRoutes.me);
  };
  return { email, deviceId, signUp, ...pass };
};

test('a newcomer gets an empty account with a generated name', async () => {
  const { email, deviceId, signUp } = await arrive();
  expect(
    await signUp({ language: 'de', timeZone: 'Europe/Berlin' }),
  ).toMatchObject({
    email,
    displayName: expect.stringMatching(/^[A-Z][a-z]+[A-Z][a-z]+\d\d$/),
    role: 'member',
    country: 'DE',
    language: 'de',
    surveyLanguages: ['de'],
    timeZone: 'Europe/Berlin',
    balance: { confirmed: 0, pending: 0 },
  });
  expect(await tablesHolding(server.core.db, deviceId)).toEqual(['devices']);
});

test('in India, born 8 January 2010: refused on the 7th with nothing stored, accepted on the 8th', async () => {
  const form = {
    country: 'IN',
    birthDate: '2010-01-08',
    timeZone: 'Asia/Kolkata',
  };
  await server.moveClock('2027-01-07T23:40:00+05:30');
  const { email, deviceId, signUp } = await arrive();
  await expect(signUp(form)).rejects.toMatchObject({ code: 'too_young' });
  for (const trace of [email, deviceId, form.birthDate]) {
    expect(await tablesHolding(server.core.db, trace)).toEqual([]);
  }

  await server.moveClock('2027-01-08T00:05:00+05:30');
  expect(await signUp(form)).toMatchObject({ email, country: 'IN' });
});

test.each([
  [{ consent: false }, 'consent'],
  [{ consent: undefined }, 'consent'],
  [{ country: 'EU' }, 'country'],
  [{ birthDate: '1990-02-30' }, 'birthDate'],
  [{ birthDate: '0000-01-01' }, 'birthDate'],
])('%j is refused by name, and can be put right', async (form, field) => {
  const { email, signUp } = await arrive();
  await expect(signUp(form)).rejects.toMatchObject({
    status: 400,
    details: { field },
  });
  expect(await signUp()).toMatchObject({ email });
});

test('a zone that the server does not know keeps nobody out', async () => {
  const { signUp } = await arrive();
  expect((await signUp({ timeZone: 'GMT+05:30' })).timeZone).toBe('UTC');
});

test('a pass works once, for an hour, and is no token', async () => {
  const ended = { code: 'sign_up_expired' };
  const [used, late] = [await arrive(), await arrive()];
  await used.signUp();
  await expect(used.signUp()).rejects.toMatchObject(ended);
  await expect(
    apiClient(server.url, used.signUpPass)(accountRoutes.me),
  ).rejects.toMatchObject({ status: 401 });
  const { token } = await server.signIn();
  await expect(late.signUp({ signUpPass: token })).rejects.toMatchObject(ended);
  await server.advance({ minutes: 61 });
  await expect(late.signUp()).rejects.toMatchObject(ended);
});

test('countries are named and sorted in the language asked for', async () => {
  const { items } = await server.call(accountRoutes.countries, {
    query: { language: 'de' },
  });
  expect(items).toHaveLength(250);
  expect(items[1]).toEqual({
    code: 'EG',
    name: 'Ägypten',
    englishName: 'Egypt',
  });
});

test.each([
  ['Paris', 48.8566, 2.3522, 'FR'],
  ['Hong Kong', 22.3193, 114.1694, 'HK'],
  ['Las Palmas', 28.1235, -15.4363, 'ES'],
  ['the Atlantic', 30.1234, -40.4321, null],
])('%s is located', async (_place, latitude, longitude, country) => {
  expect(
    await server.call(accountRoutes.locate, { body: { latitude, longitude } }),
  ).toEqual({ country });
});
