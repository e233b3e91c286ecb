import { expect, test } from 'vitest';
import { withServer } from '../../support/server';
import {
  HASHED_ID,
  PANEL_ENV,
  addPartner,
  hashedIdQuery,
  recipe,
  verdictsOf,
} from '../callbacks/partner';
import { commandFor, rowWith } from './command';

const server = withServer({ env: PANEL_ENV });
const { sayworth } = commandFor(server);

/** A partner that has made one call. */
const afterCall = async (rest, { user, ...callbacks } = {}) => {
  const partner = await addPartner(server, HASHED_ID, callbacks);
  await partner.send(hashedIdQuery(user ?? partner.user, 't1', rest));
  const [{ id: callId }] = await partner.calls();
  const ofPartner = (...words) =>
    sayworth('callbacks', ...words, '--partner', partner.id);
  return { ...partner, callId, ofPartner };
};

test('a check shows the signed text, the event and the verdict, and keeps nothing', async () => {
  const partner = await addPartner(server, HASHED_ID);
  const url = (await sayworth('partner', 'urls', partner.id)).text.trim();
  const query = hashedIdQuery(partner.user, 't1', 'status=1&usd=2');
  const { code, text } = await sayworth(
    'partner',
    'check',
    partner.id,
    `${url}?${query}`,
  );

  expect(url).toBe(server.url + partner.path);
  expect(code).toBe(0);
  expect(text).toContain('Signed text: t1-{secret}\nSignature: right');
  expect(text).toMatch(/Not signed: .*query.status.*query.usd/);
  expect(text).toMatch(/coins: 1400.*Verdict: applied/s);
  expect(text).not.toContain(PANEL_ENV.PANEL_SECRET);
  expect(await partner.coins()).toBe(0);

  expect(
    await sayworth('partner', 'check', partner.id, `${url}?tx=t2&${query}`),
  ).toEqual({ code: 3, text: expect.stringContaining('Signature: wrong') });
  await partner.send(query);
  expect(await verdictsOf(partner)).toEqual(['applied']);
});

test('a call that fitted no rule is credited once the rule is added', async () => {
  const partner = await afterCall('status=7&usd=1');
  expect(rowWith('unreadable', await partner.ofPartner('list')).at(-1)).toBe(
    'No rule fits the call',
  );
  const shown = (await sayworth('callbacks', 'show', partner.callId)).text;
  expect(shown).toContain('status=7&usd=1');
  expect(shown).not.toContain(PANEL_ENV.PANEL_TOKEN);

  const { endpoints } = recipe(HASHED_ID);
  endpoints.reward.rules.push({ status: 'confirmed' });
  // The secret that signed the call is retired in the same change.
  await partner.configure({ endpoints, secretEnvs: ['PANEL_OLD_SECRET'] });

  expect((await partner.ofPartner('replay', '--all')).text).toContain(
    'unreadable -> applied',
  );
  expect((await sayworth('callbacks', 'replay', partner.callId)).code).toBe(1);
  expect((await partner.ofPartner('list')).text).toBe('No calls are held.\n');
  expect(await partner.coins()).toBe(700);
});

test('a refused call is credited only once its signature verifies', async () => {
  const partner = await afterCall('status=1&usd=1', {
    secretEnvs: ['PANEL_OLD_SECRET'],
  });
  await sayworth('callbacks', 'replay', partner.callId, '--approve');
  expect(await verdictsOf(partner)).toEqual(['bad_signature']);

  await partner.configure({});
  await partner.ofPartner('replay', '--all', '--refused');
  expect(await partner.coins()).toBe(700);
});

test('a call over the cap needs approval', async () => {
  const partner = await afterCall('status=1&usd=1', { maxCoins: 500 });
  await partner.ofPartner('replay', '--all');
  expect((await partner.ofPartner('replay', '--all', '--approve')).code).toBe(
    2,
  );
  expect(await partner.coins()).toBe(0);

  await sayworth('callbacks', 'replay', partner.callId, '--approve');
  expect(await partner.coins()).toBe(700);
  expect((await sayworth('log', '--limit', 1)).text).toContain(
    `replay --approve\n  Call ${partner.callId}: over_cap -> applied`,
  );
});

test('an unmatched call can be given to a member', async () => {
  const { callId, member, coins } = await afterCall('status=1&usd=1', {
    user: 'USER_ID',
  });
  await sayworth('callbacks', 'replay', callId, '--member', member.email);

  expect(await coins()).toBe(700);
});

test('a call that is held twice over says which flag it still needs', async () => {
  const { callId, member, coins } = await afterCall('status=1&usd=1', {
    user: 'USER_ID',
    maxCoins: 500,
  });
  const approve = (...more) =>
    sayworth('callbacks', 'replay', callId, '--approve', ...more);

  expect((await approve()).text).toContain('also give --member EMAIL');
  await approve('--member', member.email);
  expect(await coins()).toBe(700);
});

test('a dismissed call credits nothing, and a wrong id dismisses none', async () => {
  const partner = await afterCall('status=7');
  await sayworth('callbacks', 'dismiss', partner.callId, 999_999);
  expect(await verdictsOf(partner)).toEqual(['unreadable']);

  await sayworth('callbacks', 'dismiss', partner.callId);
  expect(await verdictsOf(partner)).toEqual(['dismissed']);
});

test('a partner’s text cannot steer the terminal', async () => {
  const partner = await addPartner(server, HASHED_ID);
  await partner.send(hashedIdQuery('x', 'a\u001b[2J', 'status=1&usd=1'));
  const { text } = await sayworth('callbacks', 'list', '--partner', partner.id);

  expect(text).toContain('a%1B[2J');
});
