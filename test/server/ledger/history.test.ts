import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { withServer } from '../../support/server';

const server = withServer({ now: new Date('2027-03-01T12:00Z') });

const historyOf = (member, query = {}) =>
  member.call(ledgerRoutes.history, { query });
const coinsIn = async (member, query) =>
  (await historyOf(member, query)).items.map(entry => entry.coins);
const earningDays = async member =>
  (await member.call(ledgerRoutes.earnings)).days.filter(
    day => day.coins !== 0,
  );

test('history is filtered by source, status or both', async () => {
  const member = await server.signIn();
  await server.earn(member, 100);
  await server.earn(member, 200, { kind: 'offer' });
  await server.partnerSays(member, 'pending', 300);
  await server.partnerSays(member, 'pending', 400, { kind: 'offer' });
  await server.partnerSays(member, 'screened_out', 0);

  expect(await coinsIn(member, {})).toEqual([10, 400, 300, 200, 100]);
  expect(await coinsIn(member, { source: 'survey' })).toEqual([300, 100]);
  expect(await coinsIn(member, { source: 'screenout' })).toEqual([10]);
  expect(await coinsIn(member, { status: 'pending' })).toEqual([400, 300]);
  expect(
    await coinsIn(member, { source: 'offer', status: 'confirmed' }),
  ).toEqual([200]);
  await expect(historyOf(member, { source: 'lottery' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('an entry that arrives between two pages neither repeats nor hides another', async () => {
  const member = await server.signIn();
  for (let coins = 1; coins <= 23; coins++) {
    await server.earn(member, coins);
  }
  const first = await historyOf(member);
  await server.earn(member, 99);
  expect(first.items.at(-1).coins).toBe(4);
  expect(await historyOf(member, { cursor: first.nextCursor })).toMatchObject({
    items: [{ coins: 3 }, { coins: 2 }, { coins: 1 }],
    nextCursor: null,
  });
});

test("an entry's story has its partner and every change, for its owner alone", async () => {
  const member = await server.signIn();
  const same = { transactionId: 'storied' };
  await server.partnerSays(member, 'pending', 500, same);
  const [{ id, createdAt, expectedAt }] = (await historyOf(member)).items;
  expect(Date.parse(expectedAt) - Date.parse(createdAt)).toBe(24 * 3600_000);

  await server.partnerSays(member, 'confirmed', 450, same);
  await server.partnerSays(member, 'reversed', 0, same);
  expect(
    await member.call(ledgerRoutes.entry, { params: { id } }),
  ).toMatchObject({
    partnerName: 'Corner Desk',
    expectedAt: null,
    changes: [
      { reason: 'pending', coins: 500 },
      { reason: 'confirmed', coins: 450 },
      { reason: 'reversed', coins: 450 },
    ],
  });
  const stranger = await server.signIn();
  await expect(
    stranger.call(ledgerRoutes.entry, { params: { id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test("the graph counts coins on the member's own day of confirmation, across a change of the clocks", async () => {
  await server.moveClock('2027-03-27T22:30Z');
  const member = await server.signIn({ timeZone: 'Europe/Berlin' });
  await server.earn(member, 100);
  await server.earn(member, 700, { transactionId: 'undone' });
  await server.partnerSays(member, 'pending', 20, { transactionId: 'slow' });
  await server.partnerSays(member, 'pending', 900);
  await server.moveClock('2027-03-28T21:30Z');
  await server.earn(member, 20, { transactionId: 'slow' });
  await server.partnerSays(member, 'reversed', 700, {
    transactionId: 'undone',
  });
  await server.moveClock('2027-03-28T22:10Z');
  await server.earn(member, 3);

  const { days } = await member.call(ledgerRoutes.earnings);
  expect(days).toHaveLength(30);
  expect(days[0].date).toBe('2027-02-28');
  expect(days.slice(-3).map(day => day.coins)).toEqual([100, 20, 3]);

  await server.moveClock('2027-04-26T12:00Z');
  expect(await earningDays(member)).toEqual([
    { date: '2027-03-28', coins: 20 },
    { date: '2027-03-29', coins: 3 },
  ]);
});

test('a day with no midnight takes nothing from the day before', async () => {
  await server.moveClock('2027-04-29T21:30Z');
  const member = await server.signIn({ timeZone: 'Africa/Cairo' });
  await server.earn(member, 100);
  await server.advance({ hours: 1 });
  await server.earn(member, 5);
  expect(await earningDays(member)).toEqual([
    { date: '2027-04-29', coins: 100 },
    { date: '2027-04-30', coins: 5 },
  ]);
});
