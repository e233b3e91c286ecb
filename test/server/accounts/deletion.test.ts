import { addHours } from 'date-fns';
import { beforeAll, expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { routesBySubject } from '../../../contract/routes';
import { offerSamplePayouts } from '../../../dev/seed/payouts.seed';
import { getMember } from '../../../server/accounts/members.queries';
import {
  memberWith,
  providerSays,
  reread,
  withdraw,
} from '../../support/payouts';
import { withServer } from '../../support/server';
import { askForCode } from '../../support/sign-in';
import { openTicket } from '../../support/tickets';

const server = withServer({ now: new Date('2027-03-01T20:00:00Z') });
beforeAll(() => offerSamplePayouts(server));

const isErased = async ({ id }) =>
  (await getMember(server.core.db, id)).email === null;

test('asking names the erase date, in a reply and one email, and asking again does not move it', async () => {
  const member = await server.signIn({ timeZone: 'Asia/Tokyo' });
  const deletion = await member.call(accountRoutes.requestDeletion);
  expect(deletion.eraseAt).toMatch(/^2027-03-31T20/);
  await server.advance({ days: 2 });
  expect(await member.call(accountRoutes.requestDeletion)).toEqual(deletion);
  expect(await member.call(accountRoutes.deletion)).toEqual(deletion);
  await expect
    .poll(() => server.mailTo(member.email))
    .toMatchObject([{ text: expect.stringContaining('April 1, 2027') }]);
});

test('on every phone, a locked account reaches only its deletion, its withdrawal and support', async () => {
  const member = await memberWith(server, 6000);
  const tablet = await server.signIn({ email: member.email });
  const request = await withdraw(tablet, 5000);
  await member.call(accountRoutes.requestDeletion);

  const params = new Proxy({}, { get: () => request.id });
  const open =
    /^\/(auth\/|tickets|support\/|me$|me\/deletion|rate$|withdrawals(\/:id)?$)/;
  for (const route of Object.values(routesBySubject).flatMap(Object.values)) {
    if (route.whileLocked) {
      expect(route.path).toMatch(open);
    } else if (route.access === 'member') {
      await expect(tablet.call(route, { params })).rejects.toMatchObject({
        code: 'account_locked',
      });
    }
  }
  expect(await reread(tablet, request)).toMatchObject({ coins: 5000 });
  expect(await openTicket(tablet)).toMatchObject({ status: 'open' });
});

test('calling it off opens the account again with its coins, for good', async () => {
  const member = await memberWith(server, 700);
  await member.call(accountRoutes.requestDeletion);
  expect(await member.call(accountRoutes.cancelDeletion)).toMatchObject({
    deletionRequestedAt: null,
    balance: { confirmed: 700 },
  });
  await member.call(bonusRoutes.claimDaily);
  await server.advance({ days: 31 });
  expect(await isErased(member)).toBe(false);
});

test('erasure comes on day 30, ends every token and frees the address', async () => {
  const member = await server.signIn();
  const { email } = member;
  const { eraseAt } = await member.call(accountRoutes.requestDeletion);
  await server.moveClock(addHours(eraseAt, -1));
  expect(await isErased(member)).toBe(false);
  const lastVisit = await server.signIn({ email });
  await lastVisit.call(accountRoutes.me);

  await server.moveClock(eraseAt);
  expect(await isErased(member)).toBe(true);
  await expect(
    lastVisit.call(accountRoutes.cancelDeletion),
  ).rejects.toMatchObject({ status: 401 });
  const code = await askForCode(server, email);
  expect(
    await server.call(accountRoutes.signIn, { body: { email, code } }),
  ).toHaveProperty('signUpPass');
});

test('an open withdrawal settles first', async () => {
  const member = await memberWith(server, 6000);
  const request = await withdraw(member, 5000);
  await member.call(accountRoutes.requestDeletion);
  await server.advance({ days: 35 });
  expect(await isErased(member)).toBe(false);

  await providerSays(server, request, 'paid');
  await server.advance({ hours: 1 });
  expect(await isErased(member)).toBe(true);
});
