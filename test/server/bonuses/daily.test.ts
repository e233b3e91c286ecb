import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { testOnPostgres } from '../../support/database';
import { paidTo } from '../../support/schedules';
import { withServer } from '../../support/server';

const server = withServer();

const memberIn = async (timeZone, now) => {
  await server.moveClock(now);
  return server.signIn({ timeZone });
};

const claimAt = async (member, now) => {
  await server.moveClock(now);
  return member.call(bonusRoutes.claimDaily);
};

const travel = async (member, timeZone, now) => {
  await server.moveClock(now);
  await member.call(accountRoutes.updateMe, { body: { timeZone } });
};

test('a streak runs through the night that Berlin’s clocks go forward', async () => {
  const member = await memberIn('Europe/Berlin', '2027-03-27T12:00:00Z');
  await claimAt(member, '2027-03-27T23:30:00+01:00');
  expect(await claimAt(member, '2027-03-28T12:00:00+02:00')).toMatchObject({
    nextClaimAt: '2027-03-28T22:00:00.000Z',
  });
  await claimAt(member, '2027-03-29T00:10:00+02:00');
  expect(await paidTo(member, 'daily')).toEqual([15, 20, 25]);
});

test('Berlin’s 25-hour day has one bonus', async () => {
  const member = await memberIn('Europe/Berlin', '2027-10-30T12:00:00Z');
  await claimAt(member, '2027-10-31T00:10:00+02:00');
  await expect(
    claimAt(member, '2027-10-31T23:50:00+01:00'),
  ).rejects.toMatchObject({
    code: 'daily_claimed',
    details: { nextClaimAt: '2027-10-31T23:00:00.000Z' },
  });
});

test('flying west gives no second claim, keeps the streak and shows the next one', async () => {
  const member = await memberIn('Asia/Tokyo', '2027-06-09T12:00:00Z');
  await claimAt(member, '2027-06-10T01:00:00+09:00');
  await travel(member, 'America/Los_Angeles', '2027-06-09T20:00:00-07:00');

  await expect(member.call(bonusRoutes.claimDaily)).rejects.toMatchObject({
    code: 'daily_claimed',
  });
  expect(await member.call(bonusRoutes.daily)).toMatchObject({
    claimed: true,
    streakDays: 1,
    nextClaimAt: '2027-06-11T07:00:00.000Z',
  });
  expect(await claimAt(member, '2027-06-11T07:00:00Z')).toMatchObject({
    coins: 20,
  });
});

test('a date skipped by flying east does not break the streak', async () => {
  const member = await memberIn('Pacific/Pago_Pago', '2027-06-09T12:00:00Z');
  await claimAt(member, '2027-06-09T23:00:00-11:00');
  await travel(member, 'Pacific/Kiritimati', '2027-06-11T00:30:00+14:00');
  expect(await member.call(bonusRoutes.claimDaily)).toMatchObject({
    day: 2,
    coins: 20,
  });
});

test('a change of zone does not mend a day that was simply missed', async () => {
  const member = await memberIn('America/Los_Angeles', '2027-06-07T12:00:00Z');
  await claimAt(member, '2027-06-07T12:00:00-07:00');
  await travel(member, 'Asia/Tokyo', '2027-06-09T20:00:00-07:00');
  expect(await member.call(bonusRoutes.claimDaily)).toMatchObject({ day: 1 });
});

test('the first claim after a gap pays 15', async () => {
  const member = await memberIn('UTC', '2027-05-01T08:00:00Z');
  for (const day of ['01', '02', '04', '05']) {
    await claimAt(member, `2027-05-${day}T09:00:00Z`);
  }
  expect(await paidTo(member, 'daily')).toEqual([15, 20, 15, 20]);
});

test('the profile shows a streak only while it is alive', async () => {
  const member = await memberIn('Asia/Tokyo', '2027-05-01T08:00:00+09:00');
  const streakAt = async now => {
    await server.moveClock(now);
    return (await member.call(accountRoutes.me)).streakDays;
  };
  await claimAt(member, '2027-05-01T09:00:00+09:00');
  await claimAt(member, '2027-05-02T09:00:00+09:00');
  expect(await streakAt('2027-05-03T23:59:00+09:00')).toBe(2);
  expect(await streakAt('2027-05-04T00:00:00+09:00')).toBe(0);
});

testOnPostgres('twenty claims at once pay one bonus', async () => {
  const member = await memberIn('UTC', '2027-05-01T08:00:00Z');
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => member.call(bonusRoutes.claimDaily)),
  );
  expect(
    results.filter(
      result =>
        result.status === 'rejected' && result.reason.code === 'daily_claimed',
    ),
  ).toHaveLength(19);
  expect(await paidTo(member, 'daily')).toEqual([15]);
});
