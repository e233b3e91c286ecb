import { beforeEach, describe, expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { testOnPostgres } from '../../support/database';
import { feedOffer, publishOffers, startCastle } from '../../support/offers';
import { balanceOf, withServer } from '../../support/server';
import { on, openTicket } from '../../support/tickets';

const server = withServer();
let member;

beforeEach(async () => {
  await publishOffers(server, [feedOffer('Castle')]);
  member = await server.signIn({ country: 'IS' });
});

const start = () => startCastle(server, member);
const coins = async () => (await balanceOf(member)).confirmed;
const report = (amount, more = {}, status = 'confirmed') =>
  server.partnerSays(member, status, amount, {
    kind: 'offer',
    partnerId: 'playhaven',
    itemId: 'Castle',
    ...more,
  });
const evidenceOf = async ticket =>
  on(await server.signIn({ role: 'agent' }), agentRoutes.evidence, ticket);
const roomOf = async ticket => (await evidenceOf(ticket)).creditRoom.ticket;

test("are paid in full beside the partner's other reports, and tick off no step", async () => {
  const { statuses } = await start();
  await report(30);
  await report(30);
  expect(await statuses()).toEqual(['todo', 'todo', 'todo']);
  await report(500, { step: 'level-5' });
  expect(await coins()).toBe(560);
});

describe.each([
  ['an unknown step', 500, { step: 'lvl5' }],
  ['an amount that no step has', 480, {}],
])('a report of %s', (_name, amount, naming) => {
  test('leaves support only the difference, and is in the evidence', async () => {
    const { claim, credit } = await start();
    await report(amount, naming);
    await expect(credit('level-5', 500)).rejects.toMatchObject({
      code: 'credit_over_limit',
      details: { max: 500 - amount },
    });
    expect(
      (await evidenceOf(await claim('level-5'))).reward.calls,
    ).toMatchObject([{ coins: amount }]);
  });

  test('pays only what support has not', async () => {
    await (await start()).credit('level-5', 300);
    await report(amount, naming);
    expect(await coins()).toBe(amount);
  });

  test('counts though it came before the offer was started here', async () => {
    await report(amount, naming);
    const { claim } = await start();
    expect(await roomOf(await claim('level-5'))).toBe(500 - amount);
  });

  testOnPostgres('and a credit at one instant pay the step once', async () => {
    const { credit } = await start();
    await Promise.allSettled([
      credit('level-5', amount),
      report(amount, naming),
    ]);
    expect(await coins()).toBe(amount);
  });
});

test('one credit is taken off later reports only once', async () => {
  await (await start()).credit('level-5', 500);
  for (const step of ['lvl5', 'lvl9', 'bonus']) {
    await report(400, { step });
  }
  expect(await coins()).toBe(1200);
});

test('a credit for a step that the partner has since reported is not taken off', async () => {
  await (await start()).credit('level-5', 500);
  await report(500, { step: 'level-5' });
  await report(30);
  expect(await coins()).toBe(530);
});

test('a reversed one is paid once between its dispute, a claim and its reinstatement', async () => {
  const { credit } = await start();
  const transaction = { transactionId: member.id };
  await report(480, transaction);
  await report(480, transaction, 'reversed');
  const [{ id }] = (await member.call(ledgerRoutes.history)).items;
  const dispute = await openTicket(member, { about: { kind: 'entry', id } });
  expect(await roomOf(dispute)).toBe(480);

  await credit('level-5', 500);
  expect(await roomOf(dispute)).toBe(0);
  await report(480, transaction, 'reinstated');
  expect(await roomOf(dispute)).toBe(0);
  expect(await coins()).toBe(500);
});

test('an offerwall task that was never started here pays each time it is done', async () => {
  await report(20, { step: 'daily' });
  await report(20, { step: 'daily' });
  expect(await coins()).toBe(40);
});
