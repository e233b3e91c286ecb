import { beforeEach, describe, expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { DEVICE_KIND_HEADER } from '../../../contract/headers';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { withServer } from '../../support/server';
import {
  answer,
  listed,
  listedIds,
  publish,
  start,
  survey,
} from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;
beforeEach(async () => {
  member = await server.signIn();
});

const anyOf = (question, ...values) => ({ question, anyOf: values });
const needing = (id, ...qualifications) => survey(id, { qualifications });
const detailsOf = id => member.call(surveyRoutes.details, { params: { id } });
const stateOf = async question =>
  (await member.call(surveyRoutes.profile)).items.find(
    item => item.question === question,
  );

describe('the list', () => {
  test('has four orders, with ties going to the shorter survey and then the id', async () => {
    await publish(
      server,
      survey('long', { coins: 900, minutes: 30, conversion: 0.5 }),
      survey('risky', { coins: 600, minutes: 10, conversion: 0.05 }),
      survey('sure-b', { coins: 400, minutes: 10, conversion: 0.9 }),
      survey('sure-a', { coins: 400, minutes: 10, conversion: 0.9 }),
      survey('tiny', { coins: 20, minutes: 1, conversion: 0.6 }),
      survey('a-slow', { coins: 400, minutes: 40, conversion: 0.5 }),
    );
    const inOrder = async order =>
      (await listedIds(member, { order })).join(' ');
    expect(await inOrder(undefined)).toBe(
      'risky sure-a sure-b long tiny a-slow',
    );
    expect(await inOrder('likely')).toBe(
      'sure-a sure-b long tiny a-slow risky',
    );
    expect(await inOrder('shortest')).toBe(
      'tiny risky sure-a sure-b long a-slow',
    );
    expect(await inOrder('highest')).toBe(
      'long risky sure-a sure-b a-slow tiny',
    );
  });

  test('pages without a skip or a repeat while the supply changes', async () => {
    const supply = Array.from({ length: 30 }, (_, n) =>
      survey(`s_${n}`, { coins: 900 - n }),
    );
    await publish(server, ...supply);
    const { nextCursor: cursor } = await member.call(surveyRoutes.list);
    await publish(
      server,
      survey('better', { coins: 5000 }),
      ...supply.slice(20),
    );
    expect(await listedIds(member, { cursor })).toEqual(
      supply.slice(20).map(({ id }) => id),
    );
    await expect(listed(member, { cursor: 'nonsense' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('follows the country, the survey languages and the device', async () => {
    await publish(
      server,
      survey('plain'),
      survey('british', { countries: ['GB'] }),
      survey('spanish', { language: 'es' }),
      survey('tablets', { devices: ['tablet', 'desktop'] }),
    );
    expect(await listedIds(member)).toEqual(['plain']);
    await member.call(accountRoutes.updateMe, {
      body: { surveyLanguages: ['en', 'es'] },
    });
    expect(
      await listedIds(member, {}, { [DEVICE_KIND_HEADER]: 'tablet' }),
    ).toEqual(['plain', 'spanish', 'tablets']);
    await expect(start(member, 'british')).rejects.toMatchObject({
      code: 'survey_mismatch',
    });
  });

  test('counts age from midnight in the member’s own time zone', async () => {
    await server.moveClock('2030-06-09T14:00:00Z');
    await publish(
      server,
      needing('adults', { question: 'age', ranges: [[18, 99]] }),
    );
    const teenager = await server.signIn({
      birthDate: '2012-06-10',
      timeZone: 'Asia/Tokyo',
    });
    expect(await listedIds(teenager)).toEqual([]);
    await server.moveClock('2030-06-09T15:00:00Z');
    expect(await listedIds(teenager)).toEqual(['adults']);
  });

  test('leaves out a group once one of its surveys is tried, at that partner only', async () => {
    await publish(
      server,
      survey('first', { exclusionGroup: 'g' }),
      survey('second', { exclusionGroup: 'g' }),
      survey('other', { exclusionGroup: 'g', panel: 'fieldnote' }),
    );
    await start(member, 'first');
    expect(await listedIds(member)).toEqual(['fieldnote:other']);
    await expect(start(member, 'second')).rejects.toMatchObject({
      code: 'survey_tried',
    });
  });

  test('hides a survey until it is shown again', async () => {
    await publish(server, survey('dull'), survey('fun'));
    await member.call(surveyRoutes.setHidden, {
      params: { id: 'dull' },
      body: { hidden: true },
    });
    expect(await listedIds(member)).toEqual(['fun']);
    await expect(start(member, 'dull')).rejects.toMatchObject({ status: 409 });
    await member.call(surveyRoutes.showHidden);
    expect(await listedIds(member)).toEqual(['dull', 'fun']);
  });

  test.each([
    ['expired', { expiresAt: '2020-01-01T00:00:00+02:00' }],
    ['full', { quotas: [{ conditions: [], remaining: 0 }] }],
    ['withdrawn', { id: 'another', countries: ['GB'] }],
  ])('and Start both refuse a survey that is now %s', async (_, change) => {
    await publish(server, survey('going'));
    expect(await listedIds(member)).toEqual(['going']);
    await publish(server, survey('going', change));
    expect(await listedIds(member)).toEqual([]);
    await expect(start(member, 'going')).rejects.toMatchObject({
      code: 'survey_closed',
    });
  });
});

describe('an open question', () => {
  const drivers = needing('drivers', { question: 'cars', noneOf: ['none'] });

  test('is asked before the survey opens, and remembered for other partners', async () => {
    await publish(server, drivers, { ...drivers, panel: 'harbor' });
    expect(await detailsOf('drivers')).toMatchObject({
      questions: ['cars'],
      matchedOn: [],
    });
    await expect(start(member, 'drivers')).rejects.toMatchObject({
      code: 'questions_open',
    });

    await answer(member, 'cars', ['one']);
    await start(member, 'drivers');
    expect(await detailsOf('harbor:drivers')).toMatchObject({
      openQuestions: 0,
      matchedOn: ['cars'],
    });
  });

  test.each([[['none']], [null]])(
    'answered with %j rules the survey out, until the answer is deleted',
    async given => {
      await publish(server, drivers);
      await answer(member, 'cars', given);
      expect(await listedIds(member)).toEqual([]);
      await expect(start(member, 'drivers')).rejects.toMatchObject({
        code: 'survey_mismatch',
      });
      await member.call(surveyRoutes.deleteAnswer, {
        params: { question: 'cars' },
      });
      expect(await listed(member)).toMatchObject([{ openQuestions: 1 }]);
    },
  );

  test('comes back when its answer has gone stale', async () => {
    await publish(server, drivers);
    await answer(member, 'cars', ['none']);
    await server.advance({ days: 366 });
    member = await server.signIn({ email: member.email });
    expect(await listed(member)).toMatchObject([{ openQuestions: 1 }]);
    expect(await stateOf('cars')).toMatchObject({
      state: 'stale',
      answer: ['none'],
    });
  });

  test('decides whether the member falls in a full quota', async () => {
    const quotas = [
      { conditions: [anyOf('gender', 'man')], remaining: 0 },
      { conditions: [anyOf('area', 'city')], remaining: 9 },
    ];
    await publish(server, survey('balanced', { quotas }));
    expect((await detailsOf('balanced')).questions).toEqual(['gender']);
    await answer(member, 'gender', ['man']);
    expect(await listedIds(member)).toEqual([]);
    await answer(member, 'gender', ['woman']);
    expect(await listed(member)).toMatchObject([{ openQuestions: 0 }]);
  });

  test('that is sensitive is stored only with consent, and never suggested', async () => {
    await publish(server, needing('inhalers', anyOf('health', 'asthma')));
    expect((await member.call(surveyRoutes.matches)).plan).toEqual({
      questions: [],
      settles: 0,
    });
    await expect(answer(member, 'health', ['asthma'])).rejects.toMatchObject({
      code: 'consent_needed',
    });
    expect(await stateOf('health')).toMatchObject({ state: 'unanswered' });
    await answer(member, 'health', ['asthma'], true);
    expect(await listed(member)).toMatchObject([{ openQuestions: 0 }]);
  });

  test('that the country is never asked hides the survey', async () => {
    await publish(server, {
      ...needing('roots', anyOf('ethnicity', 'asian')),
      countries: ['FR'],
    });
    member = await server.signIn({ country: 'FR' });
    expect(await listedIds(member)).toEqual([]);
    expect(await stateOf('ethnicity')).toBeUndefined();
  });

  test('refuses an answer that does not fit, and keeps the last one', async () => {
    await answer(member, 'postcode', '60614');
    for (const given of ['6\u00000614', ['city'], 1e30]) {
      await expect(answer(member, 'postcode', given)).rejects.toMatchObject({
        code: 'answer_invalid',
      });
    }
    expect(await stateOf('postcode')).toMatchObject({ answer: '60614' });
  });
});

describe('better matches', () => {
  const [dog, city, owner, student] = [
    anyOf('pets', 'dog'),
    anyOf('area', 'city'),
    anyOf('housing', 'own'),
    anyOf('employment', 'student'),
  ];

  test('asks first what settles the most valuable surveys, and says how many', async () => {
    await publish(
      server,
      { ...needing('cheap', student), coins: 50 },
      { ...needing('rich', owner), coins: 3000 },
      needing('dogs-1', dog),
      needing('dogs-2', dog),
      needing('city-dogs', dog, city),
    );
    expect(await member.call(surveyRoutes.matches)).toMatchObject({
      count: 5,
      plan: { questions: ['housing', 'pets', 'area'], settles: 4 },
    });
  });

  test('brings in a survey that had more than three open questions', async () => {
    await publish(server, needing('picky', dog, city, owner, student));
    expect(await listedIds(member)).toEqual([]);
    expect(await member.call(surveyRoutes.matches)).toMatchObject({
      count: 0,
      plan: { settles: 1 },
    });
    await answer(member, 'pets', ['dog']);
    expect(await listed(member)).toMatchObject([
      { id: 'picky', openQuestions: 3 },
    ]);
  });
});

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
