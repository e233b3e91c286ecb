import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { racesSection } from '../../../server/compete/compete.config';
import { testOnPostgres } from '../../support/database';
import { paidTo, schedule, startNewWeek } from '../../support/schedules';
import { startServer, withServer } from '../../support/server';

const server = withServer();

const WEEKLY = {
  id: 'weekly',
  schedule: { every: { days: 7 } },
  prizes: [5000, 2500, 1000],
};

let race;
const racesFor = async member => (await member.call(competeRoutes.races)).items;
const join = (member, { id } = race) =>
  member.call(competeRoutes.joinRace, { params: { id } });
const seenBy = (member, { id } = race) =>
  member.call(competeRoutes.race, { params: { id } });
const prizesOf = members =>
  Promise.all(members.map(member => paidTo(member, 'race')));
const entrant = async (coins, login = {}) => {
  const member = await server.signIn(login);
  await join(member);
  await (coins && server.earn(member, coins));
  return member;
};

beforeEach(async () => {
  await server.configure(racesSection, [WEEKLY]);
  await startNewWeek(server);
  [race] = await racesFor(await server.signIn());
});

test('only confirmed offer and survey coins of the window count, those before joining too', async () => {
  const member = await server.signIn();
  const [, next] = await racesFor(member);
  await server.earn(member, 10_000);
  await server.moveClock(next.startsAt);
  await server.earn(member, 300);
  await server.partnerSays(member, 'pending', 4000);
  await server.partnerSays(member, 'screened_out', 20);
  await member.call(bonusRoutes.claimDaily);
  expect((await seenBy(member, next)).me).toBeNull();

  await join(member, next);
  await join(member, next);
  await server.earn(member, 200, { kind: 'offer' });
  expect((await seenBy(member, next)).me).toEqual({
    rank: 1,
    coins: 500,
    coinsToClimb: null,
  });
});

test('a tie goes to whoever reached the total first, whatever was reversed since', async () => {
  const leader = await entrant(690);
  const first = await entrant(500);
  await server.advance({ minutes: 1 });
  const second = await entrant(500);
  const transactionId = randomUUID();
  await server.earn(first, 100, { transactionId });
  await server.partnerSays(first, 'reversed', 100, { transactionId });

  expect((await seenBy(first)).me).toEqual({
    rank: 2,
    coins: 500,
    coinsToClimb: 191,
  });
  expect((await seenBy(second)).me).toEqual({
    rank: 3,
    coins: 500,
    coinsToClimb: 1,
  });
  await server.moveClock(race.endsAt);
  expect(await prizesOf([leader, first, second])).toEqual([
    [5000],
    [2500],
    [1000],
  ]);
});

test('zero coins, staff and onlookers win nothing', async () => {
  const winner = await entrant(10);
  const idle = await entrant(0);
  const agent = await entrant(900, { role: 'agent' });
  const { email } = await entrant(800);
  expect((await seenBy(winner)).me.rank).toBe(2);
  const promoted = await server.signIn({ email, role: 'moderator' });
  const onlooker = await server.signIn();
  await server.earn(onlooker, 700);

  await server.moveClock(race.endsAt);
  expect(await prizesOf([winner, idle, agent, promoted, onlooker])).toEqual([
    [5000],
    [],
    [],
    [],
    [],
  ]);
});

test('prizes are paid once when the server was down at the end, and results are final', async () => {
  const [winner, late] = [await entrant(0), await entrant(100)];
  const transactionId = randomUUID();
  await server.earn(winner, 400, { transactionId });
  server.clock.set(addDays(race.endsAt, 3));
  await server.earn(late, 9000);
  expect(await seenBy(winner)).toMatchObject({ status: 'counting' });
  await expect(join(await server.signIn())).rejects.toMatchObject({
    code: 'race_ended',
  });

  await server.advance({ minutes: 1 });
  await server.partnerSays(winner, 'reversed', 400, { transactionId });
  await server.advance({ minutes: 1 });
  expect(await prizesOf([winner, late])).toEqual([[5000], [2500]]);
  expect(await racesFor(winner)).toMatchObject([
    { status: 'active', me: null },
    { status: 'upcoming' },
    {
      status: 'final',
      me: { rank: 1, coins: 400 },
      standings: [{ isMe: true }, { coins: 100 }],
    },
  ]);
});

test('an upcoming race keeps its entrants when its prizes change, and goes when its series does', async () => {
  const member = await server.signIn();
  await join(member, (await racesFor(member))[1]);
  await schedule(server, racesSection, [{ ...WEEKLY, prizes: [70] }]);
  expect(await racesFor(member)).toMatchObject([
    { prizes: WEEKLY.prizes },
    { prizes: [70], me: { coins: 0 } },
  ]);
  await schedule(server, racesSection, []);
  expect(await racesFor(member)).toMatchObject([{ id: race.id }]);
});

test('a longer schedule neither reopens a finished race nor counts its days again', async () => {
  const sprint = (days, prize, firstStart?) => ({
    id: 'sprint',
    schedule: { firstStart, every: { days: 7 }, lasts: { days } },
    prizes: [prize],
  });
  await schedule(server, racesSection, [sprint(1, 70)]);
  const member = await server.signIn();
  const [first] = await racesFor(member);
  await join(member, first);
  await server.earn(member, 100);
  await server.moveClock(first.endsAt);

  for (const firstStart of [undefined, '2024-01-01T01:00:00Z']) {
    await schedule(server, racesSection, [sprint(3, 9000, firstStart)]);
    expect(await seenBy(member, first)).toMatchObject({
      status: 'final',
      endsAt: first.endsAt,
      prizes: [70],
    });
    expect(
      (await racesFor(member)).filter(({ prizes }) => prizes[0] === 9000),
    ).toMatchObject([{ status: 'upcoming' }]);
  }
});

testOnPostgres(
  'two servers pay each prize once while callbacks keep coming',
  async () => {
    const members = [];
    for (let place = 0; place < 6; place++) {
      members.push(await entrant(600 - place));
    }
    const other = await startServer({
      databaseUrl: server.env.DATABASE_URL,
      now: new Date(race.endsAt),
    });
    onTestFinished(other.stop);
    server.clock.set(new Date(race.endsAt));

    await Promise.all(
      [server, other].flatMap(one => [
        one.advance({ seconds: 1 }),
        one.advance({ seconds: 1 }),
        ...members
          .toReversed()
          .map((member, index) => one.earn(member, 900 - index * 50)),
      ]),
    );
    expect(await prizesOf(members)).toEqual([
      [5000],
      [2500],
      [1000],
      [],
      [],
      [],
    ]);
  },
);
