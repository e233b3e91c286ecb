import { beforeEach, describe, expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { DEVICE_KIND_HEADER } from '../../../contract/headers';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { withServer } from '../../support/server';
import {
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

const needing = (id, ...qualifications) => survey(id, { qualifications });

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
