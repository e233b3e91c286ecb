import { beforeEach, describe, expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { outcomeOf } from '../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { findAttemptEvidence } from '../../../server/surveys/attempts/evidence.service';
import { testOnPostgres } from '../../support/database';
import { balanceOf, withServer } from '../../support/server';
import {
  answer,
  attemptOf,
  comeBack,
  listedIds,
  publish,
  start,
  survey,
} from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;

beforeEach(async () => {
  member = await server.signIn();
  await publish(server, survey('tea'), survey('rice', { panel: 'harbor' }));
});

const act = (route, { id }, body?) =>
  member.call(route, { params: { id }, body });
const outcome = async attempt => outcomeOf(await attemptOf(member, attempt));
const says = (attempt, status, coins = 500, more = {}) =>
  server.partnerSays(member, status, coins, {
    attemptId: attempt.id,
    transactionId: attempt.id,
    ...more,
  });

describe('an attempt', () => {
  test('goes from started to awaiting, pending and confirmed, and only the partner pays', async () => {
    const { ofType } = await server.listen(member);
    const attempt = await start(member, 'tea');
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'started',
      reference: expect.stringMatching(/^S-\w{6}$/),
    });

    await comeBack(attempt);
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'awaiting',
      finishedBy: 'link',
    });
    expect(await balanceOf(member)).toEqual({ confirmed: 0, pending: 0 });

    await says(attempt, 'pending');
    expect(await outcome(attempt)).toBe('pending');
    await says(attempt, 'confirmed');
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'completed',
      paidCoins: 500,
    });
    expect((await member.call(ledgerRoutes.history)).items).toMatchObject([
      { title: 'tea', coins: 500 },
    ]);
    await expect.poll(() => ofType('attempt')).toHaveLength(3);
  });

  test('keeps the coins and minutes that were shown', async () => {
    const attempt = await start(member, 'tea');
    await publish(server, survey('tea', { coins: 50, minutes: 40 }));
    expect(await attemptOf(member, attempt)).toMatchObject({
      coins: 500,
      minutes: 10,
    });
  });

  test.each([
    ['screened_out', 10],
    ['quota_full', 10],
    ['rejected', 0],
  ])(
    'that ends %s pays %i, and the finish link does not undo it',
    async (status, paidCoins) => {
      const attempt = await start(member, 'tea');
      await says(attempt, status, 0);
      await comeBack(attempt);
      expect(await attemptOf(member, attempt)).toMatchObject({
        status,
        paidCoins,
        finishedBy: 'link',
      });
    },
  );

  test('shows a reversal and a reinstatement', async () => {
    const attempt = await start(member, 'tea');
    await says(attempt, 'confirmed');
    await says(attempt, 'reversed');
    expect(await outcome(attempt)).toBe('reversed');
    await says(attempt, 'reinstated');
    expect(await outcome(attempt)).toBe('confirmed');
  });

  test.each(['screened_out', 'quota_full'])(
    'is %s again once its reversed pay is reinstated',
    async status => {
      const attempt = await start(member, 'tea');
      await says(attempt, status, 0);
      await says(attempt, 'reversed');
      expect(await outcome(attempt)).toBe('reversed');
      await says(attempt, 'reinstated');
      expect(await outcome(attempt)).toBe(status);
      expect(await attemptOf(member, attempt)).toMatchObject({ paidCoins: 10 });
    },
  );

  test('stays completed when another transaction is rejected', async () => {
    const attempt = await start(member, 'tea');
    await says(attempt, 'confirmed');
    await says(attempt, 'rejected', 0, { transactionId: 'second-entry' });
    expect(await outcome(attempt)).toBe('confirmed');
  });

  test('follows the transaction that paid it, not a duplicate', async () => {
    const attempt = await start(member, 'tea');
    await says(attempt, 'confirmed');
    await says(attempt, 'confirmed', 500, { transactionId: 'duplicate' });
    await says(attempt, 'reversed', 500, { transactionId: 'duplicate' });
    expect(await outcome(attempt)).toBe('confirmed');
    await says(attempt, 'reversed');
    expect(await outcome(attempt)).toBe('reversed');
  });

  test('is overdue after its partner’s usual time, until support pays it', async () => {
    const attempt = await start(member, 'harbor:rice');
    await act(surveyRoutes.finish, attempt);
    await server.advance({ minutes: 100 });
    expect(await outcome(attempt)).toBe('awaiting');
    await server.advance({ minutes: 21 });
    expect(await outcome(attempt)).toBe('overdue');

    const { db } = server.core;
    const { reference } = await attemptOf(member, attempt);
    const [evidence] = await findAttemptEvidence(
      db,
      [reference.toLowerCase(), 'junk'],
      server.clock.now(),
    );
    expect(evidence).toMatchObject({
      memberId: member.id,
      finishedBy: 'member',
      typicalMinutes: 10,
    });
    await db.transaction(tx =>
      server.app.ledger.post(tx, {
        memberId: member.id,
        source: 'support',
        refId: 'ticket',
        coins: 500,
        rewardKey: evidence.rewardKey,
      }),
    );
    expect(await attemptOf(member, attempt)).toMatchObject({
      overdue: false,
      paidCoins: 500,
    });
    expect(await outcome(attempt)).toBe('paid_by_support');
  });

  test('belongs to its member alone', async () => {
    const { id } = await start(member, 'tea');
    const other = await server.signIn();
    for (const name of ['attempt', 'resume', 'leave', 'finish']) {
      await expect(
        other.call(surveyRoutes[name], { params: { id } }),
      ).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  testOnPostgres(
    'is made once when Start is pressed many times at once',
    async () => {
      const attempts = await Promise.all(
        Array.from({ length: 8 }, () => start(member, 'tea')),
      );
      expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
    },
  );

  testOnPostgres(
    'is made at only one survey of a group, however fast the member is',
    async () => {
      await publish(
        server,
        ...['a', 'b', 'c'].map(id => survey(id, { exclusionGroup: 'g' })),
      );
      const results = await Promise.allSettled(
        ['a', 'b', 'c'].map(id => start(member, id)),
      );
      expect(
        results.filter(({ status }) => status === 'fulfilled'),
      ).toHaveLength(1);
    },
  );
});

describe('resuming', () => {
  test('after the app was killed opens the same attempt by the same link', async () => {
    const attempt = await start(member, 'tea');
    expect(await listedIds(member)).not.toContain('tea');
    expect((await member.call(surveyRoutes.matches)).unfinished.id).toBe(
      attempt.id,
    );
    expect(await act(surveyRoutes.resume, attempt)).toEqual(attempt);
    expect(await start(member, 'tea')).toEqual(attempt);
  });

  test('does not count the time away', async () => {
    const attempt = await start(member, 'tea');
    await server.advance({ minutes: 4 });
    await act(surveyRoutes.leave, attempt);
    await server.advance({ hours: 5 });
    await act(surveyRoutes.resume, attempt);
    await server.advance({ minutes: 3 });
    const { secondsSpent } = await act(surveyRoutes.finish, attempt);
    expect(Math.floor(secondsSpent / 60)).toBe(7);
  });

  test('ends after a day, though a late callback still pays', async () => {
    const attempt = await start(member, 'tea');
    await server.advance({ hours: 25 });
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'abandoned',
      resumable: false,
      secondsSpent: 600,
    });
    await expect(act(surveyRoutes.resume, attempt)).rejects.toMatchObject({
      code: 'attempt_over',
    });
    await expect(start(member, 'tea')).rejects.toMatchObject({
      code: 'survey_tried',
    });
    await says(attempt, 'confirmed');
    expect(await outcome(attempt)).toBe('confirmed');
  });
});

describe('a callback', () => {
  test('without our attempt id is matched by member and item', async () => {
    const attempt = await start(member, 'harbor:rice');
    await server.earn(member, 500, {
      partnerId: 'harbor',
      itemId: 'rice',
      attemptId: 'not ours',
    });
    expect(await outcome(attempt)).toBe('confirmed');
  });

  test('does not match the attempt of another partner or member', async () => {
    const attempt = await start(member, 'tea');
    await says(attempt, 'confirmed', 500, {
      partnerId: 'harbor',
      itemId: 'tea',
    });
    await server.earn(await server.signIn(), 500, {
      attemptId: attempt.id,
      itemId: 'tea',
    });
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'started',
      paidCoins: 0,
    });
  });
});

test('pay per hour counts the time lost to a screen-out, for seven days', async () => {
  const paid = await start(member, 'tea');
  await server.advance({ minutes: 50 });
  await says(paid, 'confirmed', 990);
  const lost = await start(member, 'harbor:rice');
  await server.advance({ minutes: 70 });
  await says(lost, 'screened_out', 0);

  const pay = await member.call(surveyRoutes.pay);
  expect(pay).toMatchObject({ attempts: 2, finished: 1 });
  expect(pay.coinsPerHour).toBeCloseTo(500, -1);
  await server.advance({ days: 8 });
  expect(await member.call(surveyRoutes.pay)).toMatchObject({
    attempts: 0,
    coinsPerHour: null,
  });
});

test('erasure leaves no attempt, answer or hidden survey', async () => {
  await answer(member, 'health', ['asthma'], true);
  await start(member, 'tea');
  await act(surveyRoutes.setHidden, { id: 'harbor:rice' }, { hidden: true });
  const { db } = server.core;
  await db.transaction(tx => server.app.surveys.erase(tx, member.id));
  for (const table of [
    'survey_attempts',
    'survey_profiles',
    'hidden_surveys',
  ]) {
    expect(
      await db.rows(`SELECT 1 FROM ${table} WHERE member_id = $1`, [member.id]),
    ).toEqual([]);
  }
});
