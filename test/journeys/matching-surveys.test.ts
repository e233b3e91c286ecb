import { beforeEach, expect, test } from 'vitest';
import { surveyRoutes } from '../../contract/surveys/routes';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { answer, listedIds, publish, survey } from '../support/surveys';

const server = withServer({ now: new Date('2030-03-04T12:00:00Z') });
const openPhone = withPhones(server);
let member;

const supply = [
  survey('Road trips', {
    coins: 900,
    qualifications: [
      { question: 'cars', noneOf: ['none'] },
      { question: 'trips', ranges: [[1, 50]] },
    ],
  }),
  survey('Bus routes'),
];

beforeEach(async () => {
  await publish(server, ...supply);
  member = await server.signIn();
});

const openList = async () => {
  const page = await openPhone(member);
  await expect
    .poll(() => server.core.hub.connectionsOf(`member:${member.id}`))
    .toHaveLength(1);
  await tap(page, /^Earn$/i);
  await see(page, 'Bus routes');
  return page;
};
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

test('an answer that rules a survey out says so kindly, and offers the next best', async () => {
  const page = await openList();
  await tap(page, 'Road trips');
  await choose(page, 'None');
  await tap(page, 'Continue');
  await see(page, 'Not a match this time');
  expect((await member.call(surveyRoutes.attempts)).items).toEqual([]);

  await tap(page, 'Bus routes');
  await page.frameLocator('iframe').getByText('Bus routes').waitFor();
});

test('open questions are asked one by one, checked, and then the survey opens', async () => {
  const page = await openList();
  await tap(page, 'Road trips');
  await see(page, '2 questions first');
  await tap(page, 'Continue');
  await see(page, 'Choose an answer.');
  await choose(page, 'Two');
  await tap(page, 'Continue');

  await page.getByLabel('Trips a year').fill('lots');
  await tap(page, 'Start survey');
  await see(page, 'Enter a whole number from 0 to 200.');
  await page.getByLabel('Trips a year').fill('٣');
  await tap(page, 'Start survey');
  await page.frameLocator('iframe').getByText('Road trips').waitFor();
});

test('a survey does not start once its sheet is closed, however slowly the last answer saves', async () => {
  await answer(member, 'trips', 4);
  const page = await openList();
  let held;
  await page.route('**/me/answers/cars', route => (held = route));
  await tap(page, 'Road trips');
  await choose(page, 'Two');
  await tap(page, 'Start survey');
  await expect.poll(() => held).toBeDefined();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await held.continue();
  await seeNo(page, 'Get better matches');
  expect((await member.call(surveyRoutes.attempts)).items).toEqual([]);
});

test('"Get better matches" settles surveys, and the profile edits and deletes its answers', async () => {
  const page = await openList();
  await tap(page, '2 quick questions settle 1 survey');
  await choose(page, 'None');
  await tap(page, 'Continue');
  await see(page, 'Question 2 of 2');
  await tap(page, 'Skip for now');
  await see(page, '1 survey matches you');

  await tap(page, 'Survey profile');
  await tap(page, /^Cars/);
  await choose(page, 'One');
  await tap(page, 'Save');
  await tap(page, 'Cars One');
  expect(await listedIds(member)).toContain('Road trips');
  await tap(page, 'Delete this answer');
  await see(page, '0 of 21 answered');

  await tap(page, /^Health/);
  await see(page, 'This is a sensitive question');
  await seeNo(page, 'Asthma');
  await tap(page, 'I agree');
  await page.getByRole('checkbox', { name: 'Asthma' }).click();
  await tap(page, 'Save');
  await see(page, '1 of 21 answered');
});

test('new matches wait behind a pill, so the list does not move', async () => {
  const page = await openList();
  await page.waitForLoadState('networkidle');
  await publish(
    server,
    ...supply,
    ...['Kites', 'Lamps', 'Maps'].map(id => survey(id, { coins: 2000 })),
  );
  await see(page, '3 new');
  expect(await page.getByRole('button', { name: 'Kites' }).count()).toBe(0);
  await tap(page, '3 new');
  await see(page, 'Kites');
  await see(page, '5 surveys match you');
  await seeNo(page, '3 new');
});

test('an alert announces a survey that passes the member’s limits', async () => {
  const page = await openList();
  await tap(page, 'Survey alerts');
  await page.getByRole('switch', { name: 'Alert me to new surveys' }).click();
  await tap(page, 'Minimum rate');
  await choose(page, '80 coins/min');
  await expect
    .poll(() => member.call(surveyRoutes.alerts))
    .toMatchObject({ enabled: true, minCoinsPerMinute: 80 });

  await publish(server, ...supply, survey('Kites', { coins: 2000 }));
  await see(page, 'New survey: Kites');
});

test('a survey is hidden from its sheet, and that can be undone', async () => {
  const page = await openList();
  await tap(page, 'Details');
  await see(page, '10 coins if screened out (5 left today)');
  await tap(page, 'Hide this survey');
  await seeNo(page, 'Bus routes');
  await tap(page, 'Undo');
  await see(page, 'Bus routes');
});

test('a stale answer is shown for the member to confirm', async () => {
  await answer(member, 'cars', ['two']);
  await answer(member, 'trips', 4);
  await server.advance({ days: 200 });
  member = await server.signIn({ email: member.email });
  const page = await openList();
  await tap(page, 'Road trips');
  await expect
    .poll(() => page.getByLabel('Trips a year').inputValue())
    .toBe('4');
  await tap(page, 'Start survey');
  await page.frameLocator('iframe').getByText('Road trips').waitFor();
});
