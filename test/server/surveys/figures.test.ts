import { beforeEach, describe, expect, test } from 'vitest';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { withServer } from '../../support/server';
import { listedIds, publish, start, survey } from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;
beforeEach(async () => {
  member = await server.signIn();
});

const detailsOf = id => member.call(surveyRoutes.details, { params: { id } });

describe('what members find', () => {
  const startMany = (count, id) =>
    Promise.all(
      Array.from({ length: count }, async () => {
        const taker = await server.signIn();
        return { taker, attemptId: (await start(taker, id)).id };
      }),
    );
  const end = (attempts, status) =>
    Promise.all(
      attempts.map(({ taker, attemptId }) =>
        server.partnerSays(taker, status, 0, { attemptId }),
      ),
    );

  test('becomes the finish rate, the typical length and the rating', async () => {
    await publish(server, survey('padded', { rating: 5 }));
    const attempts = await startMany(10, 'padded');
    await end(attempts.slice(4), 'screened_out');
    await server.advance({ minutes: 25 });
    expect(await detailsOf('padded')).toMatchObject({
      finishRate: null,
      typicalMinutes: null,
    });

    await end(attempts.slice(0, 4), 'confirmed');
    for (const stars of [4, 1]) {
      for (const { taker, attemptId: id } of attempts.slice(0, 5)) {
        await taker.call(surveyRoutes.rate, {
          params: { id },
          body: { stars },
        });
      }
      await server.advance({ minutes: 1 });
    }
    const details = await detailsOf('padded');
    expect(details).toMatchObject({
      minutes: 10,
      finishRate: 0.4,
      rating: 3,
      ratings: 5,
    });
    expect(details.typicalMinutes).toBeCloseTo(25, -0.5);
  });

  test('pauses a survey for a day once twenty have tried and none has completed', async () => {
    await publish(server, survey('trap'));
    const attempts = await startMany(20, 'trap');
    await end(attempts.slice(1), 'screened_out');
    await server.advance({ minutes: 1 });
    expect(await listedIds(member)).toEqual(['trap']);

    await end(attempts.slice(0, 1), 'quota_full');
    await expect.poll(() => listedIds(member)).toEqual([]);
    await server.advance({ hours: 23 });
    await expect(start(member, 'trap')).rejects.toMatchObject({
      code: 'survey_closed',
    });
    await server.advance({ hours: 1 });
    expect(await listedIds(member)).toEqual(['trap']);
  });

  test('includes how many paid screen-outs are left today', async () => {
    await publish(server, survey('one'));
    await server.partnerSays(member, 'screened_out', 0);
    expect((await detailsOf('one')).screenOut).toEqual({
      coins: 10,
      leftToday: 4,
    });
  });
});
