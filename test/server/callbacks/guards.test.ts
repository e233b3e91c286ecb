import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import {
  HASHED_ID,
  PANEL_ENV,
  addPartner,
  hashedIdQuery,
  hmac,
  md5,
  verdictsOf,
} from './partner';

const SECRET = PANEL_ENV.PANEL_SECRET;
const server = withServer({
  env: { ...PANEL_ENV, TRUSTED_PROXIES: '127.0.0.1' },
});

const hashedIdPartner = async (callbacks?) => {
  const partner = await addPartner(server, HASHED_ID, callbacks);
  const say = (tx, rest, { secret, ...init } = {}) =>
    partner.send(hashedIdQuery(partner.user, tx, rest, secret), init);
  return { ...partner, say };
};

test('either secret of a rotation signs, and no other', async () => {
  const partner = await hashedIdPartner();
  await partner.say(1, 'status=1&usd=1');
  await partner.say(2, 'status=1&usd=1', {
    secret: PANEL_ENV.PANEL_OLD_SECRET,
  });

  expect(await partner.say(3, 'status=1&usd=1', { secret: 'x' })).toBe(
    '403 Refused',
  );
  expect(await partner.send(`user=${partner.user}&tx=4&status=1&usd=1`)).toBe(
    '403 Refused',
  );
  expect(await partner.coins()).toBe(1400);
});

test('the address list goes by what the trusted proxy saw', async () => {
  const partner = await hashedIdPartner({ addresses: ['203.0.113.0/24'] });
  const from = addresses =>
    partner.say(1, 'status=1&usd=1', {
      headers: { 'x-forwarded-for': addresses },
    });

  expect(await from('203.0.113.7, 198.51.100.1')).toBe('403 Refused');
  expect(await from('203.0.113.7')).toBe('200 OK');
  expect(await verdictsOf(partner)).toEqual(['wrong_address', 'applied']);
});

test.each([
  ['status=9&usd=1', 'unreadable'],
  ['status=1', 'unreadable'],
  ['status=1&usd=1,50', 'unreadable'],
  ['status=1&usd=-1.50', 'unreadable'],
  ['status=1&usd=1&sub=%00', 'unreadable'],
  ['status=1&usd=286', 'over_cap'],
  ['status=1&usd=999999999999', 'over_cap'],
])('%s is accepted, credits nothing and is held as %s', async (rest, as) => {
  const partner = await hashedIdPartner();

  expect(await partner.say(1, rest)).toBe('200 OK');
  expect(await partner.calls()).toMatchObject([
    { verdict: as, memberId: partner.member.id },
  ]);
  expect(await partner.coins()).toBe(0);
});

test('a screen-out can pay, and a completion can be worth nothing', async () => {
  const partner = await hashedIdPartner();
  await partner.say(1, 'status=1&type=out&usd=0.10');
  await partner.say(2, 'status=1&usd=0.00');

  expect(await verdictsOf(partner)).toEqual(['applied', 'applied']);
  expect(await partner.coins()).toBe(70);
});

test('a signed test call is acknowledged, whatever else it holds', async () => {
  const partner = await addPartner(server, 'Signed URL');
  const query = `uid=${partner.user}&type=COMPLETE&val=500&debug=true`;
  const hash = hmac('sha1', `${server.url}${partner.path}?${query}`);

  expect(await partner.send(`${query}&hash=${hash}`)).toBe('200 OK');
  expect(await verdictsOf(partner)).toEqual(['test']);
  expect(await partner.coins()).toBe(0);
});

testOnPostgres(
  'a signature without the id pays for one transaction',
  async () => {
    const partner = await addPartner(
      server,
      'Hash of the offer and the member',
    );
    const sig = md5(`88-${partner.user}-${SECRET}`);
    await Promise.all(
      [1, 2, 3, 4, 5].map(id =>
        partner.send(
          `id=${id}&offer=88&user=${partner.user}&amount=900&sig=${sig}`,
        ),
      ),
    );

    expect(await partner.coins()).toBe(900);
    expect(await verdictsOf(partner)).toEqual([
      'applied',
      ...Array(4).fill('reused_signature'),
    ]);
  },
);

test('moving a character between signed values makes no new transaction', async () => {
  const partner = await addPartner(
    server,
    'Values run together, with the id in the reply',
  );
  const rest = `user=${partner.user}&rewards=40&signature=${md5(`1200e5${partner.user}40${SECRET}`)}`;
  await partner.send(`time=1200&eventId=e5&${rest}`);
  await partner.send(`time=120&eventId=0e5&${rest}`);

  expect(await verdictsOf(partner)).toEqual(['applied', 'reused_signature']);
  expect(await partner.coins()).toBe(40);
});

test('escaping a signed status away does not confirm a pending reward', async () => {
  const partner = await addPartner(server, 'Decoded query');
  const start = `uid=${partner.user}&tid=t7&amount=300&title=Tea`;
  const sig = hmac('md5', `${start}&status=Pending`);
  await partner.send(`${start}&status=Pending&sig=${sig}`);
  await partner.send(`${start}%26status%3DPending&sig=${sig}`);

  expect(await verdictsOf(partner)).toEqual(['applied', 'reused_signature']);
  expect(await partner.coins()).toBe(0);
});

test('a reversal after erasure is taken, and its call is not kept', async () => {
  const partner = await hashedIdPartner();
  await partner.say(1, 'status=1&usd=1');
  await partner.say(2, 'status=9');
  await partner.member.call(accountRoutes.requestDeletion);
  await server.advance({ days: 89 });
  expect(await partner.calls()).toEqual([]);

  expect(await partner.say(1, 'status=2&ip=192.0.2.4')).toBe('200 OK');
  expect(
    await server.core.db.rows(
      'SELECT status FROM ledger_entries WHERE member_id = $1',
      [partner.member.id],
    ),
  ).toEqual([{ status: 'reversed' }]);
  expect(await partner.calls()).toEqual([]);
});

test('old calls are pruned, apart from held ones, and still count as seen', async () => {
  const partner = await hashedIdPartner();
  await partner.say(1, 'status=1&usd=1');
  await partner.say(2, 'status=9');
  await server.advance({ days: 179 });
  expect(await verdictsOf(partner)).toEqual(['applied', 'unreadable']);

  await server.advance({ days: 2 });
  await partner.say(1, 'status=1&usd=1');
  expect(await verdictsOf(partner)).toEqual(['unreadable', 'repeated']);
});
