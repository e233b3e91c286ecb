import { beforeEach, describe, expect, test } from 'vitest';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { toPartnerAnswers } from '../../../server/surveys/supply/question-map';
import { withServer } from '../../support/server';
import { answer, publish, start, survey } from '../../support/surveys';

const server = withServer();
let member;

beforeEach(async () => {
  member = await server.signIn();
});

describe('the entry link', () => {
  const pets = survey('pets', {
    qualifications: [{ question: 'pets', anyOf: ['cat'] }],
  });

  test('is signed, and carries only the answers that the survey needs, in the partner’s ids', async () => {
    await publish(server, pets);
    await answer(member, 'pets', ['cat', 'dog']);
    await answer(member, 'cars', ['two']);
    const { id, url } = await start(member, 'pets');

    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      survey: 'pets',
      q_55: '1,2',
      return: `${server.url}/attempts/${id}/return`,
      member: expect.stringMatching(/^[0-9a-f]{32}$/),
      attempt: id,
      country: 'US',
      device: expect.any(String),
      signature: expect.any(String),
    });
    expect((await fetch(url)).status).toBe(200);
    expect((await fetch(url.replace('country=US', 'country=GB'))).status).toBe(
      403,
    );
  });

  test('drops an answer that was deleted before resuming', async () => {
    await publish(server, pets);
    await answer(member, 'pets', ['cat']);
    const attempt = await start(member, 'pets');
    await member.call(surveyRoutes.deleteAnswers);
    expect(
      (await member.call(surveyRoutes.resume, { params: attempt })).url,
    ).not.toContain('q_55');
  });
});

test('an answer goes to each of the partner’s questions that it settles', () => {
  const questions = {
    7: {
      question: 'cars',
      answers: { 0: ['none'], 1: ['one', 'two', 'more'] },
    },
    8: { question: 'cars', answers: { 1: ['one'], 2: ['two'] } },
  };
  expect(toPartnerAnswers({ questions }, ['cars'], { cars: ['two'] })).toEqual({
    q_7: '1',
    q_8: '2',
  });
});
