import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { STAND_IN_SECRET } from '../../../dev/environment';
import { LOOPBACK, listenOnLoopback } from '../../../dev/loopback';
import { PROVIDER_ID } from '../../../dev/partners/payouts/catalogue';
import { sendReport } from '../../../dev/partners/payouts/provider';
import { isSignedWebhook } from '../../../server/partners/own-dialect';
import { partnersSection } from '../../../server/partners/partners.config';
import { payoutMethodsSection } from '../../../server/payouts/payouts.config';
import {
  EMAIL_METHOD,
  memberWith,
  reread,
  timelineOf,
  withdraw,
} from '../../support/payouts';
import { balanceOf, withServer } from '../../support/server';

const server = withServer({ fresh: true });
const DESTINATION = 'private.robin@example.com';

let provider, calls, answers, member, request;

const says = (code, status?) => response =>
  response
    .writeHead(code, { 'content-type': 'application/json' })
    .end(JSON.stringify({ id: request.id, status }));
const hangsUp = response => response.destroy();

beforeEach(async () => {
  calls = [];
  answers = [];
  provider = createServer(async (call, response) => {
    calls.push({
      method: call.method,
      url: call.url,
      headers: call.headers,
      body: await text(call),
    });
    (answers.shift() ?? hangsUp)(response);
  });
  const url = `http://${LOOPBACK}:${await listenOnLoopback(provider)}/pay`;
  const payouts = {
    url,
    secretEnvs: ['STAND_IN_SECRET'],
    sendAfterSeconds: 3600,
  };
  await server.configure(partnersSection, [
    ...server.core.config.get(partnersSection),
    {
      id: 'scripted',
      name: 'Scripted',
      kind: 'payout',
      brandColor: '#000000',
      payouts,
    },
  ]);
  await server.configure(payoutMethodsSection, [
    { ...EMAIL_METHOD, provider: 'scripted' },
  ]);
  member = await memberWith(server, 8000);
  request = await withdraw(member, 6000, { destination: DESTINATION });
});
afterEach(() => {
  provider.close();
});

const letProviderAnswer = async (...script) => {
  for (const answer of script) {
    answers.push(answer);
    await server.advance({ hours: 2 });
  }
};

test('processing is committed before the signed request leaves', async () => {
  let statusOnArrival;
  await letProviderAnswer(async response => {
    statusOnArrival = (await reread(member, request)).status;
    says(201, 'paid')(response);
  });
  expect(statusOnArrival).toBe('processing');
  expect(isSignedWebhook(calls[0], [STAND_IN_SECRET])).toBe(true);
  expect(JSON.parse(calls[0].body)).toEqual({
    id: request.id,
    method: 'email',
    destination: DESTINATION,
    amount: '6.00',
    currency: 'USD',
    country: 'US',
    requestedAt: request.createdAt,
  });
  expect((await reread(member, request)).status).toBe('paid');
});

test('no error is a failure: the request is sent again with the same key and body', async () => {
  const warnings = vi.spyOn(server.core.log, 'warn');
  await letProviderAnswer(
    hangsUp,
    says(503, 'failed'),
    says(429, 'failed'),
    says(200, 'gibberish'),
  );
  expect(await timelineOf(member, request)).toEqual([
    'requested',
    'processing',
  ]);
  expect(await balanceOf(member)).toMatchObject({ confirmed: 2000 });

  await letProviderAnswer(says(200, 'paid'));
  expect((await reread(member, request)).status).toBe('paid');
  expect(
    new Set(
      calls.map(
        call =>
          `${call.method} ${call.headers['idempotency-key']} ${call.body}`,
      ),
    ),
  ).toEqual(new Set([`POST ${request.id} ${calls[0].body}`]));
  expect(JSON.stringify(warnings.mock.calls)).toContain(request.id);
  expect(JSON.stringify(warnings.mock.calls)).not.toContain(DESTINATION);
});

test('once the provider has the request it is only polled, until it settles', async () => {
  await letProviderAnswer(
    hangsUp,
    says(409, 'failed'),
    says(404),
    says(200, 'processing'),
    says(200, 'failed'),
    says(200, 'paid'),
  );
  const poll = `GET /pay/${request.id}`;
  expect(calls.map(call => `${call.method} ${call.url}`)).toEqual([
    'POST /pay',
    'POST /pay',
    poll,
    poll,
    poll,
  ]);
  expect(await balanceOf(member)).toMatchObject({ confirmed: 8000 });
});

test('a callback that overtakes the answer to the request stands', async () => {
  await letProviderAnswer(
    async response => {
      await sendReport(server.url, 'scripted', {
        id: request.id,
        status: 'paid',
        reference: 'R-1',
      });
      says(201, 'processing')(response);
    },
    says(200, 'processing'),
  );
  expect(await reread(member, request)).toMatchObject({
    status: 'paid',
    providerRef: 'R-1',
  });
  expect(calls).toHaveLength(1);
});

test('a call that never ends, as after a crash, is taken over with the same key', async () => {
  let stuck;
  answers.push(response => (stuck = response));
  const firstSweep = server.advance({ hours: 2 });
  await expect.poll(() => stuck).toBeDefined();
  await letProviderAnswer(says(200, 'paid'));
  hangsUp(stuck);
  await firstSweep;
  expect(calls.map(call => call.headers['idempotency-key'])).toEqual([
    request.id,
    request.id,
  ]);
  expect(await timelineOf(member, request)).toEqual([
    'requested',
    'processing',
    'paid',
  ]);
});

test("only the request's own provider can settle it, with a signed and readable call", async () => {
  await letProviderAnswer(says(201, 'processing'));
  const report = { id: request.id, status: 'failed' } as const;
  const unsigned = await fetch(`${server.url}/payout-callbacks/scripted`, {
    method: 'POST',
    body: JSON.stringify(report),
  });
  expect(unsigned.status).toBe(403);
  expect((await sendReport(server.url, 'corner-desk', report)).status).toBe(
    404,
  );
  expect(
    (await sendReport(server.url, 'scripted', { ...report, id: 'none' }))
      .status,
  ).toBe(400);
  expect(
    await (await sendReport(server.url, PROVIDER_ID, report)).json(),
  ).toEqual({ verdict: 'unknown' });
  expect((await reread(member, request)).status).toBe('processing');
});
