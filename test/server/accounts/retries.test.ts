import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import {
  DEVICE_ID_HEADER,
  IDEMPOTENCY_HEADER,
} from '../../../contract/headers';
import { apiClient } from '../../../dev/api-client';
import { tablesHolding } from '../../support/search-database';
import { withServer } from '../../support/server';
import { askForCode, otherThan } from '../../support/sign-in';

const server = withServer();

/** Returns a function that sends one request, again and again. */
const prepare = (route, body) => {
  const headers = {
    [IDEMPOTENCY_HEADER]: randomUUID(),
    [DEVICE_ID_HEADER]: randomUUID(),
  };
  return (otherHeaders = {}, otherFields = {}) =>
    server.call(
      route,
      { body: { ...body, ...otherFields } },
      { ...headers, ...otherHeaders },
    );
};

const prepareSignIn = async email =>
  prepare(accountRoutes.signIn, {
    email,
    code: await askForCode(server, email),
  });

const prepareSignUp = (pass, birthDate = '1990-05-17') =>
  prepare(accountRoutes.signUp, {
    ...pass,
    birthDate,
    country: 'DE',
    consent: true,
  });

const newAddress = () => `${randomUUID()}@example.com`;

describe.each([
  {
    name: 'sign-in',
    code: 'code_expired',
    minutes: 10,
    ready: async () => prepareSignIn((await server.signIn()).email),
  },
  {
    name: 'sign-up',
    code: 'sign_up_expired',
    minutes: 60,
    ready: async () =>
      prepareSignUp(await (await prepareSignIn(newAddress()))()),
  },
])('the retry of a $name', ({ code, minutes, ready }) => {
  test('joins the first session, even while the first is under way', async () => {
    const send = await ready();
    const answers = [...(await Promise.all([send(), send()])), await send()];
    const { token } = answers.at(-1);

    expect(
      new Set(answers.map(answer => decodeJwt(answer.token).jti)).size,
    ).toBe(1);
    expect(await apiClient(server.url, token)(accountRoutes.me)).toMatchObject({
      role: 'member',
    });
    expect(await tablesHolding(server.core.db, token)).toEqual([]);
  });

  test.each([IDEMPOTENCY_HEADER, DEVICE_ID_HEADER])(
    'is refused with another %s',
    async header => {
      const send = await ready();
      await send();
      await expect(send({ [header]: 'another' })).rejects.toMatchObject({
        code,
      });
    },
  );

  test('does not undo a sign-out', async () => {
    const send = await ready();
    await apiClient(server.url, (await send()).token)(accountRoutes.signOut);
    await expect(send()).rejects.toMatchObject({ code });
  });

  test(`is refused after ${minutes} minutes`, async () => {
    const send = await ready();
    await send();
    server.clock.set(new Date(server.clock.now().getTime() + minutes * 60_000));
    await expect(send()).rejects.toMatchObject({ code });
  });
});

test('a code that was right at the fifth try can be retried, and its key admits no other', async () => {
  const { email } = await server.signIn();
  const code = await askForCode(server, email);
  const send = prepare(accountRoutes.signIn, { email, code });
  const guess = () => send({}, { code: otherThan(code) });
  for (let tries = 0; tries < 4; tries++) {
    await expect(guess()).rejects.toMatchObject({ code: 'wrong_code' });
  }
  await send();
  await expect(guess()).rejects.toMatchObject({ code: 'code_expired' });
  expect(await send()).toHaveProperty('token');
});

test("a newcomer's retry gets a pass, but never opens the account made since", async () => {
  const signIn = await prepareSignIn(newAddress());
  await signIn();
  expect(await prepareSignUp(await signIn())()).toHaveProperty('token');
  await expect(signIn()).rejects.toMatchObject({ code: 'code_expired' });
});

test('the used code of someone under 17 is not kept', async () => {
  const { db, vault } = server.core;
  const email = newAddress();
  const pass = await (await prepareSignIn(email))();
  const thisYear = server.clock.now().getUTCFullYear();
  await expect(
    prepareSignUp(pass, `${thisYear - 10}-01-01`)(),
  ).rejects.toMatchObject({ code: 'too_young' });
  expect(await tablesHolding(db, vault.digest(email))).not.toContain(
    'email_codes',
  );
});
