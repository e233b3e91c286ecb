import { beforeEach, expect, test } from 'vitest';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { withServer } from '../../support/server';
import { panelSays, publish, start, survey } from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;

beforeEach(async () => {
  member = await server.signIn();
  await publish(server, survey('tea'), survey('rice', { panel: 'harbor' }));
});

test('pay per hour counts the time lost to a screen-out, for seven days', async () => {
  const paid = await start(member, 'tea');
  await server.advance({ minutes: 50 });
  await panelSays(server, member, paid, 'confirmed', 990);
  const lost = await start(member, 'harbor:rice');
  await server.advance({ minutes: 70 });
  await panelSays(server, member, lost, 'screened_out', 0);

  const pay = await member.call(surveyRoutes.pay);
  expect(pay).toMatchObject({ attempts: 2, finished: 1 });
  expect(pay.coinsPerHour).toBeCloseTo(500, -1);
  await server.advance({ days: 8 });
  expect(await member.call(surveyRoutes.pay)).toMatchObject({
    attempts: 0,
    coinsPerHour: null,
  });
});
