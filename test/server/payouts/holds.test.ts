import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  cancel,
  decide,
  memberWith,
  providerSays,
  timelineOf,
  withPayouts,
  withdraw,
} from '../../support/payouts';
import { balanceOf } from '../../support/server';

const server = withPayouts();

const ask = async (destination, headers = {}) => {
  const member = await memberWith(server, 8000);
  return {
    member,
    request: await withdraw(member, 6000, { destination }, headers),
  };
};
const newAddress = () => `${randomUUID()}@example.com`;
const heldRequest = async () => {
  const destination = newAddress();
  await ask(destination);
  return ask(destination.toUpperCase());
};
const agentView = ({ member, request }) =>
  server.app.payouts.view(server.core.db, member.id, request.id, 'en');

test("a destination on another account's request waits, unsent, until it is approved", async () => {
  const { member, request } = await heldRequest();
  await server.advance({ days: 1 });
  expect(await agentView({ member, request })).toMatchObject({
    status: 'requested',
    held: true,
    holdReason: 'destination',
  });

  await decide(server, request, true);
  await expect(decide(server, request, false)).rejects.toMatchObject({
    code: 'not_held',
  });
  await providerSays(server, request, 'paid');
  expect(await timelineOf(member, request)).toEqual([
    'requested',
    'held',
    'approved',
    'processing',
    'paid',
  ]);
});

test("a device on another account's paid request is held too", async () => {
  const device = { 'x-device-id': 'family-phone' };
  await providerSays(server, (await ask(newAddress(), device)).request, 'paid');
  expect(await agentView(await ask(newAddress(), device))).toMatchObject({
    held: true,
    holdReason: 'device',
  });
});

test("neither a member's own requests nor others' failed ones cause a hold", async () => {
  const destination = newAddress();
  await providerSays(server, (await ask(destination)).request, 'failed');
  const { member, request } = await ask(destination);
  expect(request.held).toBe(false);
  await providerSays(server, request, 'paid');
  await server.earn(member, 5000);
  expect(await withdraw(member, 5000, { destination })).toMatchObject({
    held: false,
  });
});

test('declining or cancelling ends the hold and gives the coins back', async () => {
  const outcomes = [];
  server.app.payouts.holdEnded.listen(async (_tx, { outcome }) =>
    outcomes.push(outcome),
  );
  const [declined, cancelled] = [await heldRequest(), await heldRequest()];
  await decide(server, declined.request, false);
  await cancel(cancelled.member, cancelled.request);

  expect(outcomes).toEqual(['declined', 'cancelled']);
  expect(await agentView(declined)).toMatchObject({
    status: 'failed',
    held: false,
  });
  expect(await balanceOf(declined.member)).toMatchObject({ confirmed: 8000 });
  expect(await balanceOf(cancelled.member)).toMatchObject({ confirmed: 8000 });
});
