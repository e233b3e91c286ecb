import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { bonusRoutes } from '../../contract/bonuses/routes';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { paidTo } from '../support/schedules';
import { withServer } from '../support/server';

const server = withServer({ now: new Date('2031-03-04T12:00:00Z') });
const openPhone = withPhones(server);

test('Streak continues: the daily bonus pays 15, then 20 the next day, and only once a day', async () => {
  const member = await server.signIn();
  expect(await member.call(accountRoutes.me)).toMatchObject({ streakDays: 0 });
  const page = await openPhone(member);

  await see(page, 'Daily bonus · Day 1');
  await tap(page, 'Claim 15');
  await see(page, /Next bonus in 1[12] h/);
  await page.getByRole('img', { name: '15 coins' }).waitFor();

  await server.advance({ hours: 24 });
  await page.reload();
  await see(page, 'Daily bonus · Day 2');
  await tap(page, 'Claim 20');
  await page.getByRole('img', { name: '35 coins' }).waitFor();
  await see(page, 'Claimed');
  await seeNo(page, /^Claim \d/);

  await expect(member.call(bonusRoutes.claimDaily)).rejects.toMatchObject({
    code: 'daily_claimed',
  });
  expect(await paidTo(member, 'daily')).toEqual([15, 20]);
});

test('a claim that another phone made a moment sooner is refused on screen', async () => {
  const member = await server.signIn();
  const page = await openPhone(member);
  await page.route('**/daily/claim', async route => {
    await member.call(bonusRoutes.claimDaily);
    await route.continue();
  });
  await tap(page, 'Claim 15');
  await see(page, 'You have already claimed today’s bonus.');
  expect(await paidTo(member, 'daily')).toEqual([15]);
});
