import { beforeEach, describe, expect, test } from 'vitest';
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
