import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { panelRoutes } from '../../../dev/partners/surveys/panels.contract';
import { balanceOf, withServer } from '../../support/server';

const server = withServer();

const afterCalls = async (...calls) => {
  const member = await server.signIn();
  const transactionId = randomUUID();
  for (const [status, coins] of calls) {
    await server.partnerSays(member, status, coins, { transactionId });
  }
  const { items } = await member.call(ledgerRoutes.history, {
    query: { status: 'confirmed' },
  });
  return items.map(({ source, coins }) => `${source} ${coins}`);
};

test('the amount that an early reversal names is never paid', async () => {
  expect(
    await afterCalls(
      ['reversed', 999_999],
      ['confirmed', 500],
      ['reinstated', 500],
    ),
  ).toEqual(['survey 500']);
});

test('a reinstatement with no amount pays what a late confirmation named', async () => {
  expect(
    await afterCalls(['reversed', 0], ['confirmed', 500], ['reinstated', 0]),
  ).toEqual(['survey 500']);
});

test('a reinstated screen-out is a screen-out again, not a finished survey', async () => {
  expect(
    await afterCalls(
      ['screened_out', 25],
      ['reversed', 25],
      ['reinstated', 25],
    ),
  ).toEqual(['screenout 25']);
});

const startAttempt = async () => {
  await server.call(panelRoutes.replace, {
    body: [
      {
        id: 's1',
        title: 'Tea',
        coins: 300,
        minutes: 5,
        countries: ['US'],
        language: 'en',
      },
    ],
  });
  const member = await server.signIn();
  const [survey] = (await member.call(surveyRoutes.list)).items;
  const { id } = await member.call(surveyRoutes.start, { params: survey });
  return { member, attemptId: id };
};

test('two transactions for one attempt count as one survey', async () => {
  const { member, attemptId } = await startAttempt();
  await server.earn(member, 300, { attemptId });
  await server.earn(member, 300, { attemptId });
  expect(
    await server.core.db.one(
      'SELECT confirmed_surveys FROM members WHERE id = $1',
      [member.id],
    ),
  ).toEqual({ confirmedSurveys: 1 });
});

test('a reward confirmed under a new transaction id is no longer pending', async () => {
  const { member, attemptId } = await startAttempt();
  await server.partnerSays(member, 'pending', 300, { attemptId });
  await server.earn(member, 300, { attemptId });
  expect(await balanceOf(member)).toEqual({ confirmed: 300, pending: 0 });
});
