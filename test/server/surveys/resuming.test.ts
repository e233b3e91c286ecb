import { beforeEach, describe, expect, test } from 'vitest';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { withServer } from '../../support/server';
import {
  attemptOf,
  listedIds,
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

describe('resuming', () => {
  test('after the app was killed opens the same attempt by the same link', async () => {
    const attempt = await start(member, 'tea');
    expect(await listedIds(member)).not.toContain('tea');
    expect((await member.call(surveyRoutes.matches)).unfinished.id).toBe(
      attempt.id,
    );
    expect(await on(member, surveyRoutes.resume, attempt)).toEqual(attempt);
    expect(await start(member, 'tea')).toEqual(attempt);
  });

  test('does not count the time away', async () => {
    const attempt = await start(member, 'tea');
    await server.advance({ minutes: 4 });
    await on(member, surveyRoutes.leave, attempt);
    await server.advance({ hours: 5 });
    await on(member, surveyRoutes.resume, attempt);
    await server.advance({ minutes: 3 });
    const { secondsSpent } = await on(member, surveyRoutes.finish, attempt);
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
    await expect(
      on(member, surveyRoutes.resume, attempt),
    ).rejects.toMatchObject({
      code: 'attempt_over',
    });
    await expect(start(member, 'tea')).rejects.toMatchObject({
      code: 'survey_tried',
    });
    await panelSays(server, member, attempt, 'confirmed');
    expect(await outcomeFor(member, attempt)).toBe('confirmed');
  });
});
