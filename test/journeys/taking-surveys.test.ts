import { beforeEach, expect, test } from 'vitest';
import { surveyRoutes } from '../../contract/surveys/routes';
import { see, tap, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';
import {
  answerPanel,
  comeBack,
  publish,
  start,
  survey,
} from '../support/surveys';

const server = withServer();
const openPhone = withPhones(server);
let member;

beforeEach(async () => {
  await publish(
    server,
    survey('Tea time', { coins: 620 }),
    survey('Bus routes'),
  );
  member = await server.signIn();
});

const panel = page => page.frameLocator('iframe');
const attempts = async () => (await member.call(surveyRoutes.attempts)).items;

const openTeaTime = async () => {
  const page = await openPhone(member);
  await tap(page, /^Earn$/i);
  await tap(page, 'Tea time');
  return page;
};

test('a completed survey is awaited, then pending, then confirmed, without a reload', async () => {
  const page = await openTeaTime();
  await answerPanel(page, 'No, nobody', 'Most days', 'Satisfied');
  await see(page, /^Awaiting confirmation$/);

  const [{ id }] = await attempts();
  const call = { attemptId: id, transactionId: id };
  await server.partnerSays(member, 'pending', 620, call);
  await see(page, 'Your coins are pending');
  await server.partnerSays(member, 'confirmed', 620, call);
  await see(page, '620 coins added to your wallet');

  await tap(page, /^4 of 5 stars$/);
  await see(page, 'Your rating helps other members');
  await tap(page, 'Bus routes');
  await panel(page).getByText('Bus routes').waitFor();
  expect(await attempts()).toMatchObject([
    { status: 'started' },
    { status: 'completed', rating: 4 },
  ]);
});

test.each([
  ['You were screened out', ['Yes, somebody']],
  ['This survey filled up', ['No, nobody', 'Hardly ever']],
])(
  '"%s" pays for the time and offers the next survey',
  async (verdict, answers) => {
    const page = await openTeaTime();
    await answerPanel(page, ...answers);
    await see(page, verdict);
    await see(page, '10 coins added to your wallet');
    await see(page, 'Bus routes');
    expect(await balanceOf(member)).toEqual({ confirmed: 10, pending: 0 });
  },
);

test('a survey is left only after a question, and resumed where it stopped', async () => {
  const page = await openTeaTime();
  await answerPanel(page, 'No, nobody');
  await tap(page, 'Back');
  await tap(page, 'Keep going');
  await panel(page).getByText('question 2 of 3').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Leave for now');
  await see(page, 'Left unfinished');

  await tap(page, 'Back');
  await tap(page, 'My surveys');
  await tap(page, /^Continue$/);
  await answerPanel(page, 'Most days', 'Satisfied');
  await see(page, /^Awaiting confirmation$/);
  expect(await attempts()).toMatchObject([
    { status: 'awaiting', finishedBy: 'link' },
  ]);
});

test('after the app is killed, Home offers the same attempt', async () => {
  const page = await openTeaTime();
  await answerPanel(page, 'No, nobody');
  await panel(page).getByText('question 2 of 3').waitFor();
  await page.reload();
  await tap(page, 'Continue your survey');
  await panel(page).getByText('question 2 of 3').waitFor();
  expect(await attempts()).toHaveLength(1);
});

test('a dead page is loaded again within the same attempt, and never sees the token', async () => {
  const page = await openPhone(member);
  await page.route('**/take?*', route => route.abort());
  await tap(page, 'Tea time');
  await see(page, 'The survey page stopped');

  await page.unroute('**/take?*');
  const entering = page.waitForRequest(request =>
    request.isNavigationRequest(),
  );
  await tap(page, 'Try again');
  await panel(page).getByText('question 1 of 3').waitFor();
  const request = await entering;
  expect(
    JSON.stringify([request.url(), await request.allHeaders()]),
  ).not.toContain(member.token);
  expect(await attempts()).toHaveLength(1);
});

test('a member who says they finished is awaiting too', async () => {
  const page = await openTeaTime();
  await tap(page, 'Back');
  await tap(page, 'I finished it');
  await see(page, /^Awaiting confirmation$/);
  expect(await attempts()).toMatchObject([{ finishedBy: 'member' }]);
});

test('a survey that closed under the member’s thumb says so, and offers the next', async () => {
  const page = await openPhone(member);
  await tap(page, /^Earn$/i);
  await see(page, 'Bus routes');
  await page.route('**/surveys/*/attempts', async route => {
    await publish(server, survey('Bus routes'));
    await route.continue();
  });
  await tap(page, 'Tea time');
  await see(page, 'This survey has filled up or closed.');
  await tap(page, 'Bus routes');
  await panel(page).getByText('Bus routes').waitFor();
});

test('a slow Start asks first if the member has gone elsewhere, and leaves a way back', async () => {
  const page = await openTeaTime();
  await answerPanel(page, 'Yes, somebody');
  await see(page, 'You were screened out');
  let held;
  await page.route('**/surveys/*/attempts', route => (held = route));
  await tap(page, 'Bus routes');
  await tap(page, 'Back');
  await see(page, 'My surveys');
  await held.continue();

  await tap(page, /^Continue$/);
  await answerPanel(page, 'Yes, somebody');
  await see(page, 'You were screened out');
  await tap(page, 'Back');
  await see(page, 'My surveys');
});

test('a Start whose answer is lost opens the same attempt when tried again', async () => {
  const page = await openPhone(member);
  await page.route(
    '**/surveys/*/attempts',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tap(page, 'Tea time');
  await tap(page, 'Try again');
  await panel(page).getByText('question 1 of 3').waitFor();
  expect(await attempts()).toHaveLength(1);
});

test('an overdue survey is marked in My surveys, and leads to a claim about it', async () => {
  await comeBack(await start(member, 'Tea time'));
  await server.advance({ hours: 25 });
  const page = await openPhone(member);
  await tap(page, /^Earn$/i);
  await tap(page, 'My surveys');
  await see(page, 'Overdue');
  await tap(page, 'Claim coins');
  await page.getByRole('textbox').first().waitFor();
  await see(page, 'Tea time');
});
