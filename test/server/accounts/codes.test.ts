import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { LANGUAGES } from '../../../contract/languages';
import { apiClient } from '../../../dev/api-client';
import { limitsSection } from '../../../server/libs/limits';
import { testOnPostgres } from '../../support/database';
import { tablesHolding } from '../../support/search-database';
import { withServer } from '../../support/server';
import { askForCode, codeAfter, otherThan } from '../../support/sign-in';

const server = withServer();
beforeEach(() => server.configure(limitsSection, { codesPerIpPerHour: 1000 }));

const newAddress = () => `${randomUUID()}@example.com`;
const send = (email, language?) =>
  server.call(accountRoutes.sendCode, { body: { email, language } });
const enter = (email, code) =>
  server.call(accountRoutes.signIn, { body: { email, code } });
const outcomeOf = call =>
  call.then(
    () => 'accepted',
    error => error.code,
  );

test('a code signs a member in once, however the address is typed', async () => {
  const member = await server.signIn({ email: 'info@example.com' });
  const code = await codeAfter(server, member.email, () =>
    send(' INFO@EXAMPLE.COM', 'tr'),
  );
  const { token } = await enter('Info@Example.com ', code);
  expect(await apiClient(server.url, token)(accountRoutes.me)).toMatchObject({
    id: member.id,
  });
  expect(await outcomeOf(enter(member.email, code))).toBe('code_expired');
});

test('no reply tells whether an address has an account', async () => {
  const repliesFor = async email => {
    let reply;
    const code = await codeAfter(server, email, async () => {
      reply = await send(email);
    });
    return [
      reply,
      await enter(email, otherThan(code)).catch(error => ({ ...error })),
    ];
  };
  const { email } = await server.signIn();
  expect(await repliesFor(newAddress())).toEqual(await repliesFor(email));
});

test('in every language, the only six-digit number in the mail is the code', async () => {
  for (const language of LANGUAGES) {
    const email = newAddress();
    const code = await codeAfter(server, email, () => send(email, language));
    const [{ subject, text }] = server.mailTo(email);
    expect(`${subject} ${text}`.match(/\d{6,}/g)).toEqual([code, code]);
    expect(/\p{Script=Arabic}/u.test(text)).toBe(language === 'ar');
  }
});

test("neither the code nor a stranger's address is stored in the clear", async () => {
  const email = newAddress();
  const code = await askForCode(server, email);
  expect(await tablesHolding(server.core.db, email)).toEqual([]);
  expect(await tablesHolding(server.core.db, code)).not.toContain(
    'email_codes',
  );
});

test.each([
  [4, 'accepted'],
  [5, 'code_expired'],
])('after %i wrong tries the right code is %s', async (tries, outcome) => {
  const email = newAddress();
  const code = await askForCode(server, email);
  for (let tried = 1; tried <= tries; tried++) {
    expect(await outcomeOf(enter(email, otherThan(code)))).toBe(
      tried < 5 ? 'wrong_code' : 'code_expired',
    );
  }
  expect(await outcomeOf(enter(email, code))).toBe(outcome);
});

test.each([
  [8, 'accepted'],
  [10, 'code_expired'],
])('after %i minutes a code is %s', async (minutes, outcome) => {
  const email = newAddress();
  const code = await askForCode(server, email);
  server.clock.set(new Date(server.clock.now().getTime() + minutes * 60_000));
  expect(await outcomeOf(enter(email, code))).toBe(outcome);
});

testOnPostgres('twenty uses of one code at once admit one', async () => {
  const { email } = await server.signIn();
  const code = await askForCode(server, email);
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => outcomeOf(enter(email, code))),
  );
  expect(outcomes.filter(outcome => outcome === 'accepted')).toHaveLength(1);
});

test('sending is limited for each address', async () => {
  const email = newAddress();
  for (let sent = 0; sent < 5; sent++) {
    await send(email);
  }
  expect(await outcomeOf(send(email.toUpperCase()))).toBe('rate_limited');
  expect(await outcomeOf(send(newAddress()))).toBe('accepted');
});

test('sending is limited for each IP', async () => {
  await send(newAddress());
  await server.configure(limitsSection, { codesPerIpPerHour: 1 });
  expect(await outcomeOf(send(newAddress()))).toBe('rate_limited');
});

test.each([
  '',
  'nobody',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
])('the address %j is refused by name', async email => {
  await expect(send(email)).rejects.toMatchObject({
    status: 400,
    details: { field: 'email' },
  });
});
