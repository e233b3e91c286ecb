import { addDays } from 'date-fns';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { bodiesOf, openTicket, readTicket } from '../support/tickets';
import { seeTab, signInByEmail, signOut } from '../support/welcome';

const server = withServer();
const openApp = withPhones(server);

const storedOn = page => page.evaluate('JSON.stringify(sessionStorage)');
const tokenOn = page =>
  page.evaluate('JSON.parse(sessionStorage.keychain ?? "{}").password');

/** The API stops answering, while the app itself can still be started. */
const cutOff = async page => {
  await page.routeWebSocket(/socket/, socket => socket.close());
  await page.route(
    url => !/^\/(app\.html|assets\/)/.test(url.pathname),
    route => route.abort(),
  );
};

test('a slow call gives up after 15 seconds, and the retry keeps what was typed', async () => {
  const page = await openApp();
  let calls = 0;
  await page.route('**/auth/code', route => calls++ > 0 && route.continue());
  await tap(page, 'Continue with email');
  await page.getByRole('textbox').fill('patient@example.com');
  const startedAt = performance.now();
  await tap(page, 'Send code');
  await see(page, 'That took too long');
  expect(performance.now() - startedAt).toBeGreaterThanOrEqual(15_000);

  await tap(page, 'Try again');
  await see(page, 'we sent to patient@example.com');
  await expect.poll(() => server.mailTo('patient@example.com')).toHaveLength(1);
});

test('after one member signs out and another signs in and goes offline, nothing of the first is left', async () => {
  const first = await server.signIn({ displayName: 'FirstOwner' });
  const second = await server.signIn({ displayName: 'SecondOwner' });
  await server.earn(first, 7431);
  const ticket = await openTicket(first, { subject: 'Private matter' });
  const page = await openApp(first);
  await see(page, '7,431');
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, 'Support');
  await tap(page, 'Private matter');
  await page.route('**/messages', route => route.abort());
  await page.getByRole('textbox').fill('Private unsent message');
  await tap(page, /^Send$/);
  await page.getByRole('textbox').fill('Private draft');
  for (const kept of [first.email, 'Private unsent', 'Private draft']) {
    await expect.poll(() => storedOn(page)).toContain(kept);
  }
  await page.reload();

  await signOut(page);
  await seeNo(page, 'You have been signed out');
  await expect
    .poll(() => first.call(accountRoutes.me).catch(error => error.code))
    .toBe('signed_out');
  await page.unrouteAll();
  await signInByEmail(server, page, second.email);
  await expect.poll(() => storedOn(page)).toContain(second.email);
  await cutOff(page);
  await page.reload();

  await see(page, 'You are offline');
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await see(page, 'SecondOwner');
  const everything = (await storedOn(page)) + (await page.content());
  for (const trace of [
    first.id,
    first.email,
    first.token,
    'FirstOwner',
    'Private',
    '7,431',
    ':7431',
  ]) {
    expect(everything).not.toContain(trace);
  }
  expect(
    bodiesOf(
      await readTicket(await server.signIn({ email: first.email }), ticket),
    ),
  ).toEqual(['Can you help?']);
});

test.each(['the connection returns', 'someone else signs in'])(
  'a sign-out that the server missed ends the session when %s',
  async occasion => {
    const member = await server.signIn();
    const page = await openApp(member);
    await seeTab(page, 'Home');
    let reachable = false;
    await page.route('**/auth/sign-out', route =>
      reachable ? route.continue() : route.abort(),
    );
    await signOut(page);
    await page.reload();
    await see(page, 'Continue with email');
    expect(await member.call(accountRoutes.me)).toMatchObject({
      id: member.id,
    });

    if (occasion === 'someone else signs in') {
      page.on(
        'request',
        request => (reachable ||= request.url().endsWith('/sign-in')),
      );
      await signInByEmail(server, page, (await server.signIn()).email);
      await seeTab(page, 'Home');
    }
    reachable = true;
    await expect
      .poll(() => member.call(accountRoutes.me).catch(error => error.code))
      .toBe('signed_out');
    await expect.poll(() => storedOn(page)).not.toContain(member.token);
  },
);

test('a refused token leads back to Welcome, with the reason', async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await seeTab(page, 'Home');
  await server.signIn({ email: member.email, role: 'moderator' });
  await see(page, 'You have been signed out');
  await see(page, 'Continue with email');
  expect(await tokenOn(page)).toBeUndefined();
});

test('offline, a token that is due for renewal holds, and an expired one leads to Welcome', async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await expect.poll(() => storedOn(page)).toContain(member.email);
  await cutOff(page);

  await page.clock.setSystemTime(addDays(server.clock.now(), 29));
  await Promise.all([page.waitForRequest('**/auth/renew'), page.reload()]);
  await see(page, 'You are offline');
  expect(await tokenOn(page)).toBe(member.token);

  await page.clock.setSystemTime(addDays(server.clock.now(), 31));
  await page.reload();
  await see(page, 'Continue with email');
});

test("the phone's time zone reaches the server", async () => {
  const member = await server.signIn();
  await openApp(member, { timeZone: 'Asia/Tokyo' });
  await expect
    .poll(() => member.call(accountRoutes.me))
    .toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('the app renews its token, and so outlives the first', async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await seeTab(page, 'Home');
  await server.advance({ days: 20 });
  await page.reload();
  await expect
    .poll(async () => decodeJwt(await tokenOn(page)).exp)
    .toBeGreaterThan(decodeJwt(member.token).exp);

  await server.advance({ days: 20 });
  await page.reload();
  await server.earn(member, 1234);
  await see(page, '1,234');
});
