import { beforeEach, describe, expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { findAttemptEvidence } from '../../../server/surveys/attempts/evidence.service';
import { testOnPostgres } from '../../support/database';
import { balanceOf, withServer } from '../../support/server';
import {
  answer,
  attemptOf,
  comeBack,
  outcomeFor,
  panelSays,
  publish,
  start,
  survey,
} from '../../support/surveys';
import { on } from '../../support/tickets';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;

beforeEach(async () => {
  member = await server.signIn();
  await publish(server, survey('tea'), survey('rice', { panel: 'harbor' }));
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

    await panelSays(server, member, attempt, 'pending');
    expect(await outcomeFor(member, attempt)).toBe('pending');
    await panelSays(server, member, attempt, 'confirmed');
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

  test('is overdue after its partner’s usual time, until support pays it', async () => {
    const attempt = await start(member, 'harbor:rice');
    await on(member, surveyRoutes.finish, attempt);
    await server.advance({ minutes: 100 });
    expect(await outcomeFor(member, attempt)).toBe('awaiting');
    await server.advance({ minutes: 21 });
    expect(await outcomeFor(member, attempt)).toBe('overdue');

    const { db } = server.core;
    const [evidence] = await findAttemptEvidence(
      db,
      [attempt.id, 'junk'],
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
    expect(await outcomeFor(member, attempt)).toBe('paid_by_support');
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

test('erasure leaves no attempt, answer or hidden survey', async () => {
  await answer(member, 'health', ['asthma'], true);
  await start(member, 'tea');
  await on(
    member,
    surveyRoutes.setHidden,
    { id: 'harbor:rice' },
    { hidden: true },
  );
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
