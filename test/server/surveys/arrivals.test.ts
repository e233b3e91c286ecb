import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { panelRoutes } from '../../../dev/partners/surveys/panels.contract';
import { testOnPostgres } from '../../support/database';
import { startServer, withServer } from '../../support/server';
import {
  answer,
  listed,
  listedIds,
  publish,
  start,
  survey,
} from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T03:00:00Z') });
let member;
let heard;

beforeEach(async () => {
  await publish(server, survey('old'));
  member = await server.signIn({ timeZone: 'Asia/Tokyo' });
  const { ofType } = await server.listen(member);
  heard = () => ofType('surveys');
});

/** Adds surveys, and resolves to the event that they cause. */
const arrive = async (...body) => {
  const before = heard().length;
  await server.call(panelRoutes.add, { body });
  await expect.poll(heard).toHaveLength(before + 1);
  return heard().at(-1);
};

const setAlerts = changes =>
  member.call(surveyRoutes.setAlerts, {
    body: {
      enabled: true,
      minCoinsPerMinute: 0,
      maxMinutes: null,
      quietHours: null,
      ...changes,
    },
  });

test('only new surveys that match are announced, and without an alert until it is asked for', async () => {
  await answer(member, 'cars', ['none']);
  const event = await arrive(
    survey('fresh'),
    survey('abroad', { countries: ['GB'] }),
    survey('drivers', {
      qualifications: [{ question: 'cars', noneOf: ['none'] }],
    }),
  );
  expect(event).toMatchObject({ arrivals: [{ id: 'fresh' }], alert: null });
});

test('an alert keeps to the minimum rate and maximum length, and to one in ten minutes', async () => {
  await setAlerts({ minCoinsPerMinute: 60, maxMinutes: 10 });
  const poorOrLong = await arrive(
    survey('poor', { coins: 590 }),
    survey('long', { coins: 5000, minutes: 11 }),
  );
  expect(poorOrLong.alert).toBeNull();
  expect((await arrive(survey('good', { coins: 600 }))).alert).toMatchObject({
    title: 'good',
  });
  expect((await arrive(survey('too-soon', { coins: 700 }))).alert).toBeNull();
  await server.advance({ minutes: 10 });
  expect((await arrive(survey('later', { coins: 700 }))).alert).toMatchObject({
    title: 'later',
  });
});

test('quiet hours run over midnight in the member’s time zone', async () => {
  await setAlerts({ quietHours: { from: 22, until: 8 } });
  const alertsAt = async time => {
    await server.moveClock(`${time}:00+09:00`);
    return (await arrive(survey(time))).alert !== null;
  };
  expect(await alertsAt('2030-03-05T21:30')).toBe(true);
  expect(await alertsAt('2030-03-05T22:00')).toBe(false);
  expect(await alertsAt('2030-03-06T07:30')).toBe(false);
  expect(await alertsAt('2030-03-06T08:00')).toBe(true);
});

testOnPostgres(
  'a second process shares the supply, the answers and the attempts',
  async () => {
    const second = await startServer({
      databaseUrl: server.env.DATABASE_URL,
      now: server.clock.now(),
    });
    onTestFinished(second.stop);
    const there = await second.signIn({ email: member.email });
    expect(await listedIds(there)).toContain('old');

    await publish(
      second,
      survey('dogs', {
        qualifications: [{ question: 'pets', anyOf: ['dog'] }],
      }),
    );
    await expect.poll(heard).toContainEqual(
      expect.objectContaining({
        arrivals: [expect.objectContaining({ id: 'dogs' })],
      }),
    );
    expect(await listed(member)).toMatchObject([
      { id: 'dogs', openQuestions: 1 },
    ]);
    await answer(there, 'pets', ['dog']);
    expect(await listed(member)).toMatchObject([{ openQuestions: 0 }]);
    await start(there, 'dogs');
    expect(await listedIds(member)).toEqual([]);
  },
);
