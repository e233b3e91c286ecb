import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, test } from 'vitest';
import { STAND_IN_SECRET, STAND_IN_TOKEN } from '../../../dev/environment';
import { HOUSE_PARTNER } from '../../../dev/partners/stand-in-partner';
import { aliasOf } from '../../../server/partners/member-alias';
import { webhookHeaders } from '../../../server/partners/own-dialect';
import { balanceOf, withServer } from '../../support/server';

const server = withServer();
const PATH = `/callbacks/${HOUSE_PARTNER.id}/${STAND_IN_TOKEN}`;
let member;

beforeEach(async () => {
  member = await server.signIn();
  await server.core.db.run('DELETE FROM partner_calls');
});

const eventBody = (more = {}) =>
  JSON.stringify({
    kind: 'offer',
    transactionId: randomUUID(),
    status: 'confirmed',
    coins: 500,
    member: aliasOf(server.core.vault, HOUSE_PARTNER.id, member.id),
    ...more,
  });

const post = async (body, { path = PATH, headers = {} } = {}) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { ...webhookHeaders('m1', body, STAND_IN_SECRET), ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()) };
};

const logged = () => server.core.db.rows('SELECT * FROM partner_calls');

const expectOutcome = async (verdicts, coins) => {
  expect((await logged()).map(call => call.verdict)).toEqual(verdicts);
  expect((await balanceOf(member)).confirmed).toBe(coins);
};

test('a call is logged as it came, without the path token', async () => {
  const body = eventBody({ reason: 'تم 👍' });
  await post(body, { headers: { 'x-original-uri': PATH } });

  await expectOutcome(['applied'], 500);
  const [call] = await logged();
  expect(JSON.parse(call.raw).body).toBe(body);
  expect(JSON.stringify(call)).not.toContain(STAND_IN_TOKEN);
});

test('a body that was changed after signing is refused', async () => {
  const headers = webhookHeaders('m1', eventBody(), STAND_IN_SECRET);

  expect(await post(eventBody(), { headers })).toMatchObject({ status: 403 });
  await expectOutcome(['bad_signature'], 0);
});

test('a call signed an hour ago is refused', async () => {
  const body = eventBody();
  const sentAt = subHours(new Date(), 1);
  const headers = {
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(STAND_IN_SECRET).sign('m1', sentAt, body),
  };

  expect(await post(body, { headers })).toMatchObject({ status: 403 });
  await expectOutcome(['bad_signature'], 0);
});

test.each([
  `${PATH}x`,
  `${PATH}/constructor`,
  `/callbacks/nobody/${STAND_IN_TOKEN}`,
])('%s is not found, and leaves no trace', async path => {
  expect(await post(eventBody(), { path })).toMatchObject({ status: 404 });
  await expectOutcome([], 0);
});

test('the cap lets 200,000 coins through and holds one more', async () => {
  await post(eventBody({ coins: 200_001 }));
  await post(eventBody({ coins: 200_000 }));

  await expectOutcome(['over_cap', 'applied'], 200_000);
});

test('a reversal is never held by the cap', async () => {
  await post(eventBody({ transactionId: 't' }));
  await post(
    eventBody({ transactionId: 't', status: 'reversed', coins: 9e12 }),
  );

  await expectOutcome(['applied', 'applied'], 0);
});

test.each([
  [{ test: true }, 'test'],
  [{ member: 'f'.repeat(32) }, 'unmatched'],
  [{ member: undefined }, 'unmatched'],
])('%o is acknowledged as %s', async (more, verdict) => {
  expect(await post(eventBody(more))).toEqual({ status: 200, verdict });
  await expectOutcome([verdict], 0);
});

test.each(['{', 'null', '{"kind":"offer","coins":"500"}'])(
  'the signed body %s is refused and kept',
  async body => {
    expect(await post(body)).toMatchObject({ code: 'malformed_request' });
    await expectOutcome(['unreadable'], 0);
  },
);

test('a body over the limit is refused', async () => {
  expect(await post(eventBody({ padding: 'x'.repeat(70_000) }))).toMatchObject({
    status: 413,
    code: 'too_large',
  });
});
