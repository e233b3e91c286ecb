import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { dropsSection } from '../../../server/bonuses/bonuses.config';
import { testOnPostgres } from '../../support/database';
import { paidTo, schedule, startNewWeek } from '../../support/schedules';
import { withServer } from '../../support/server';

const server = withServer();

const EVERY_SIX_HOURS = { every: { hours: 6 }, lasts: { minutes: 30 } };
const scheduleDrop = (more = {}) =>
  schedule(server, dropsSection, [
    {
      id: 'regular',
      schedule: EVERY_SIX_HOURS,
      coinsEach: 25,
      maxClaims: 100,
      ...more,
    },
  ]);
const dropsFor = async member => (await member.call(bonusRoutes.drops)).items;
const claim = (member, { id }) =>
  member.call(bonusRoutes.claimDrop, { params: { id } });

beforeEach(async () => {
  await schedule(server, dropsSection, []);
  await startNewWeek(server);
});

test('a second claim says "already claimed", even once the drop is full', async () => {
  await scheduleDrop({ maxClaims: 1 });
  const [first, second] = [await server.signIn(), await server.signIn()];
  const [drop] = await dropsFor(first);

  expect(await claim(first, drop)).toMatchObject({ claimed: true, claims: 1 });
  await expect(claim(first, drop)).rejects.toMatchObject({
    code: 'already_claimed',
  });
  await expect(claim(second, drop)).rejects.toMatchObject({
    message: 'Drop ended',
  });
  expect(await paidTo(first, 'drop')).toEqual([25]);
  expect(await paidTo(second, 'drop')).toEqual([]);
});

test('a late claim is refused, and the next drop comes by itself', async () => {
  await scheduleDrop();
  const member = await server.signIn();
  const [missed] = await dropsFor(member);
  await server.moveClock(missed.endsAt);
  await expect(claim(member, missed)).rejects.toMatchObject({
    code: 'drop_ended',
  });

  const { items, nextStartsAt } = await member.call(bonusRoutes.drops);
  expect(items).toEqual([]);
  expect(nextStartsAt).toMatch(/T18:00:00/);
  await server.moveClock(nextStartsAt);
  await claim(member, (await dropsFor(member))[0]);
  expect(await paidTo(member, 'drop')).toEqual([25]);
});

test('a drop is announced once, at its start', async () => {
  const member = await server.signIn();
  const heard = await server.listen(member);
  const firstStart = new Date(
    server.clock.now().getTime() + 3000,
  ).toISOString();
  await scheduleDrop({ schedule: { firstStart, lasts: { hours: 1 } } });
  await expect
    .poll(() => heard.ofType('drop'))
    .toMatchObject([{ startsAt: firstStart, coinsEach: 25 }]);

  await server.advance({ minutes: 1 });
  await claim(member, heard.ofType('drop')[0]);
  await expect.poll(() => heard.ofType('balance')).toHaveLength(1);
  expect(heard.ofType('drop')).toHaveLength(1);
});

test('a change of terms or times leaves the running drop alone and applies to the next', async () => {
  await scheduleDrop();
  const member = await server.signIn();
  await server.advance({ minutes: 15 });
  await scheduleDrop({
    coinsEach: 40,
    schedule: { ...EVERY_SIX_HOURS, firstStart: '2030-01-01T00:10:00Z' },
  });

  const { items, nextStartsAt } = await member.call(bonusRoutes.drops);
  expect(items).toMatchObject([{ coinsEach: 25 }]);
  expect(nextStartsAt).toMatch(/T18:10:00/);
  await server.moveClock(nextStartsAt);
  expect(await dropsFor(member)).toMatchObject([{ coinsEach: 40 }]);
});

test('an unknown drop is not found', async () => {
  await expect(
    claim(await server.signIn(), { id: randomUUID() }),
  ).rejects.toMatchObject({ status: 404 });
});

test.each([
  [{}, 'Needs "every"'],
  [{ lasts: { hours: 1 } }, 'Needs "every"'],
  [{ every: { minutes: 0 } }, 'Needs days, hours or minutes'],
  [{ every: { hours: 1 }, lasts: { hours: 2 } }, 'Cannot be longer'],
])('the schedule %j is refused', (wrong, reason) => {
  const { error } = dropsSection.schema.safeParse([
    { id: 'regular', schedule: wrong, coinsEach: 25, maxClaims: 1 },
  ]);
  expect(error.issues[0].message).toContain(reason);
});

testOnPostgres(
  '500 claims at once on a 100-claim drop pay exactly 100',
  async () => {
    await scheduleDrop();
    const members = [];
    while (members.length < 500) {
      members.push(
        ...(await Promise.all(
          Array.from({ length: 50 }, () => server.signIn()),
        )),
      );
    }
    const [drop] = await dropsFor(members[0]);

    const answers = await Promise.all(
      members.map(member =>
        claim(member, drop).then(
          () => 'paid',
          error => error.code,
        ),
      ),
    );
    expect(answers.filter(answer => answer === 'paid')).toHaveLength(100);
    expect(answers.filter(answer => answer === 'drop_ended')).toHaveLength(400);
    expect(
      await server.core.db.one(
        'SELECT sum(coins) FROM ledger_entries WHERE ref_id = $1',
        [drop.id],
      ),
    ).toEqual({ sum: 2500 });
  },
);
