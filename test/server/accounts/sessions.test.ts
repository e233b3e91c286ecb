import { once } from 'node:events';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { CLOSE_SIGNED_OUT } from '../../../contract/socket';
import { apiClient } from '../../../dev/api-client';
import { getMember } from '../../../server/accounts/members.queries';
import { changeMember } from '../../../server/accounts/members.service';
import { withServer } from '../../support/server';

const server = withServer();

const works = ({ token }) =>
  apiClient(
    server.url,
    token,
  )(accountRoutes.me).then(
    () => true,
    error => (error.code === 'signed_out' ? false : error),
  );

test('a token carries id, role and country, and lasts 30 days', async () => {
  const member = await server.signIn({ country: 'BR' });
  expect(decodeJwt(member.token)).toMatchObject({
    sub: member.id,
    role: 'member',
    country: 'BR',
  });
  await server.advance({ hours: 30 * 24 - 1 });
  expect(await works(member)).toBe(true);
  await server.advance({ hours: 1 });
  expect(await works(member)).toBe(false);
});

test('renewing gives 30 more days, and a lost answer signs nobody out', async () => {
  const member = await server.signIn();
  await server.advance({ days: 20 });
  const renewed = await member.call(accountRoutes.renewToken);
  expect(await works(member)).toBe(true);
  await server.advance({ days: 29 });
  expect([await works(member), await works(renewed)]).toEqual([false, true]);
});

test("signing out ends that phone's tokens, old and renewed, and no other's", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.email });
  await server.advance({ days: 8 });
  const renewed = await phone.call(accountRoutes.renewToken);
  await apiClient(server.url, renewed.token)(accountRoutes.signOut);
  expect(await Promise.all([phone, renewed, tablet].map(works))).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([{ role: 'agent' }, { country: 'FR' }])(
  'the change %j ends every token and socket',
  async change => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    const closed = once((await server.listen(tablet)).socket, 'close');
    await server.core.db.transaction(tx =>
      changeMember(tx, server.app.sessions, phone.id, change),
    );
    expect([await works(phone), await works(tablet)]).toEqual([false, false]);
    expect((await closed)[0]).toBe(CLOSE_SIGNED_OUT);
  },
);

const moveTo = (member, timeZone) =>
  member.call(accountRoutes.updateMe, { body: { timeZone } });

test('the time zone changes once a week, and the last one is remembered', async () => {
  const member = await server.signIn({ timeZone: 'Asia/Tokyo' });
  const { timeZoneFixedUntil } = await moveTo(member, 'America/Los_Angeles');
  expect(await getMember(server.core.db, member.id)).toMatchObject({
    timeZone: 'America/Los_Angeles',
    previousTimeZone: 'Asia/Tokyo',
  });

  await server.advance({ hours: 7 * 24 - 1 });
  await expect(moveTo(member, 'Europe/Berlin')).rejects.toMatchObject({
    code: 'time_zone_fixed',
    details: { until: timeZoneFixedUntil },
  });
  await server.advance({ hours: 1 });
  expect((await moveTo(member, 'Europe/Berlin')).timeZone).toBe(
    'Europe/Berlin',
  );
});

test("another name for the same zone does not use up the week's change", async () => {
  const member = await server.signIn({ timeZone: 'Asia/Kolkata' });
  expect((await moveTo(member, 'Asia/Calcutta')).timeZoneFixedUntil).toBeNull();
});

test.each(['Mars/Olympus', '+05:30', ''])(
  'the zone %j is refused',
  async timeZone => {
    await expect(moveTo(await server.signIn(), timeZone)).rejects.toMatchObject(
      {
        status: 400,
        details: { field: 'timeZone' },
      },
    );
  },
);
