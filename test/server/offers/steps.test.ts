import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { offerRoutes } from '../../../contract/offers/routes';
import { sendCallback } from '../../../dev/partners/stand-in-partner';
import { findOfferStep } from '../../../server/offers/evidence.service';
import { testOnPostgres } from '../../support/database';
import { feedOffer, publishOffers, startCastle } from '../../support/offers';
import { balanceOf, withServer } from '../../support/server';

const server = withServer();
beforeEach(() => publishOffers(server, [feedOffer('Castle')]));

const CHEAPER = feedOffer('Castle', {
  steps: [{ id: 'install', title: 'Install', coins: 1 }],
});

const browse = async () => {
  const member = await server.signIn({ country: 'IS' });
  const [params] = (await member.call(offerRoutes.list)).items;
  return { member, params };
};

const start = async () => startCastle(server, (await browse()).member);

test('Start gives a signed link that does not name the member, and credits nothing', async () => {
  const { member, params } = await browse();
  const { id, url } = await member.call(offerRoutes.click, { params });
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    attempt: id,
    country: 'IS',
    member: expect.not.stringContaining(member.id.slice(0, 8)),
    signature: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
  expect(await balanceOf(member)).toEqual({ confirmed: 0, pending: 0 });
  expect(await member.call(offerRoutes.list)).toMatchObject({
    items: [],
    startedCount: 1,
  });
  expect((await member.call(offerRoutes.started)).items).toMatchObject([
    { title: 'Castle', click: { id } },
  ]);
});

testOnPostgres('ten taps at once make one click', async () => {
  const { member, params } = await browse();
  const clicks = await Promise.all(
    Array.from({ length: 10 }, () =>
      member.call(offerRoutes.click, { params }),
    ),
  );
  expect(new Set(clicks.map(click => click.id)).size).toBe(1);
});

test('each step goes pending, confirmed or reversed on its own', async () => {
  const { member, report, statuses } = await start();
  await report(0, 'pending');
  await report(1, 'pending');
  expect(await statuses()).toEqual(['pending', 'pending', 'todo']);
  await report(1);
  await report(0, 'reversed');
  await report(2);
  expect(await statuses()).toEqual(['reversed', 'confirmed', 'confirmed']);
  expect(await balanceOf(member)).toEqual({ confirmed: 1000, pending: 0 });
  expect((await member.call(ledgerRoutes.history)).items[0].title).toBe(
    'Castle · Reach level 9',
  );
});

test('a step sent again under a new transaction is not paid again', async () => {
  const { member, clickId, report, confirm } = await start();
  await report(1);
  await confirm(500, { attemptId: clickId, step: 'level-5' });
  expect((await balanceOf(member)).confirmed).toBe(500);
});

test('a click keeps what was shown when the offer changes or leaves the feed', async () => {
  const { member, offer, clickId, detail } = await start();
  for (const feed of [[CHEAPER], []]) {
    await publishOffers(server, feed);
    const { steps, version } = await detail();
    expect(steps).toEqual(offer.steps);
    expect(
      await member.call(offerRoutes.click, {
        params: offer,
        body: { version },
      }),
    ).toMatchObject({ id: clickId });
  }
});

test('Start is refused if the rewards changed after they were shown', async () => {
  const { member, params } = await browse();
  const { version } = await member.call(offerRoutes.detail, { params });
  await publishOffers(server, [CHEAPER]);
  await expect(
    member.call(offerRoutes.click, { params, body: { version } }),
  ).rejects.toMatchObject({ code: 'offer_changed' });
  expect((await member.call(offerRoutes.started)).items).toEqual([]);
});

test('an ended offer cannot be continued, but a late confirmation still pays', async () => {
  const expiresAt = addHours(server.clock.now(), 1).toISOString();
  await publishOffers(server, [feedOffer('Castle', { expiresAt })]);
  const { member, offer, report, statuses } = await start();
  await server.advance({ hours: 2 });
  await expect(
    member.call(offerRoutes.click, { params: offer }),
  ).rejects.toMatchObject({ code: 'offer_unavailable' });
  await report(0);
  expect(await statuses()).toEqual(['confirmed', 'todo', 'todo']);
});

test('a call is matched by our click id alone, or by member and item', async () => {
  const { clickId, confirm, statuses } = await start();
  await confirm(100, { itemId: 'Castle', step: 'install' });
  await confirm(500, {
    attemptId: '{click}',
    itemId: 'Castle',
    step: 'level-5',
  });
  await sendCallback(server.url, 'playhaven', {
    kind: 'offer',
    transactionId: randomUUID(),
    status: 'pending',
    coins: 500,
    attemptId: clickId.toUpperCase(),
    step: 'level-9',
  });
  expect(await statuses()).toEqual(['confirmed', 'confirmed', 'pending']);
});

test("a click does not match another partner's or member's call", async () => {
  const owner = await start();
  const stranger = await start();
  const about = { attemptId: owner.clickId, step: 'install' };
  await stranger.confirm(100, about);
  expect((await balanceOf(owner.member)).confirmed).toBe(0);
  await owner.confirm(100, {
    ...about,
    itemId: 'Castle',
    partnerId: 'tryloop',
  });
  expect(await owner.statuses()).toEqual(['todo', 'todo', 'todo']);
});

describe('calls that name no step', () => {
  test('fill the steps of their amount in order, each once', async () => {
    const { member, clickId, confirm, statuses } = await start();
    await confirm(500, { attemptId: clickId });
    expect(await statuses()).toEqual(['todo', 'confirmed', 'todo']);
    for (const coins of [100, 500, 500]) {
      await confirm(coins, { attemptId: clickId });
    }
    expect(await statuses()).toEqual(['confirmed', 'confirmed', 'confirmed']);
    expect((await balanceOf(member)).confirmed).toBe(1100);
  });

  test('leave support nothing to pay for their step', async () => {
    const { member, clickId, confirm, credit } = await start();
    await confirm(500, { attemptId: clickId });
    await expect(credit('level-5', 500)).rejects.toMatchObject({
      code: 'credit_over_limit',
    });
    expect((await balanceOf(member)).confirmed).toBe(500);
  });

  test('go first to a step that support has paid', async () => {
    const { member, clickId, confirm, credit } = await start();
    await credit('level-9', 500);
    await confirm(500, { attemptId: clickId });
    expect((await balanceOf(member)).confirmed).toBe(500);
    await confirm(500, { attemptId: clickId });
    expect((await balanceOf(member)).confirmed).toBe(1000);
  });

  testOnPostgres(
    'get a step each when they and their repeats race',
    async () => {
      const { member, clickId, confirm, statuses } = await start();
      await Promise.all(
        [1, 2, 1, 1, 2, 2].map(number =>
          confirm(500, { attemptId: clickId, transactionId: clickId + number }),
        ),
      );
      expect(await statuses()).toEqual(['todo', 'confirmed', 'confirmed']);
      expect((await balanceOf(member)).confirmed).toBe(1000);
    },
  );
});

test('a step that support paid shows as paid, and the partner adds nothing to it', async () => {
  const { member, clickId, detail, report, credit } = await start();
  const { db } = server.core;
  const step = await findOfferStep(db, member.id, clickId, 'level-5');
  expect(step).toMatchObject({
    title: 'Castle · Reach level 5',
    coins: 500,
    progress: { claimFrom: addHours(step.startedAt, 24).toISOString() },
  });
  expect(
    await findOfferStep(db, randomUUID(), clickId, 'level-5'),
  ).toBeUndefined();

  await credit('level-5', 500);
  expect((await detail()).click.progress[1]).toMatchObject({
    status: 'paid',
    coins: 500,
    claimFrom: null,
  });
  await report(1);
  expect((await detail()).click.progress[1]).toMatchObject({ coins: 500 });
  expect((await balanceOf(member)).confirmed).toBe(500);
});

test('erasure removes the clicks', async () => {
  const { member } = await start();
  await server.core.db.transaction(tx =>
    server.app.offers.erase(tx, member.id),
  );
  expect((await member.call(offerRoutes.started)).items).toEqual([]);
});
