import { expect, test } from 'vitest';
import { dropsSection } from '../../server/bonuses/bonuses.config';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { paidTo, schedule } from '../support/schedules';
import { withServer } from '../support/server';

const server = withServer({ now: new Date('2031-03-04T12:00:00Z') });
const openPhone = withPhones(server);

test('Drop limit: a drop whose one place another member took says "Drop ended"', async () => {
  await schedule(server, dropsSection, [
    {
      id: 'single',
      coinsEach: 25,
      maxClaims: 1,
      schedule: { every: { hours: 1 } },
    },
  ]);
  const [quick, slow] = [await server.signIn(), await server.signIn()];
  const [quickPhone, slowPhone] = [
    await openPhone(quick),
    await openPhone(slow),
  ];

  await see(slowPhone, /Ends in \d\d:\d\d · 1 left/);
  const claimOnItsWay = new Promise(resolve =>
    slowPhone.route('**/drops/*/claim', resolve),
  );
  await tap(slowPhone, /^Claim$/);
  const slowClaim = await claimOnItsWay;
  await tap(quickPhone, /^Claim$/);
  await see(quickPhone, 'Claimed');
  await slowClaim.continue();

  await slowPhone.getByRole('alert').getByText('Drop ended').waitFor();
  await see(slowPhone, /Next drop in/);
  await seeNo(slowPhone, /^Claim$/);
  expect(await paidTo(quick, 'drop')).toEqual([25]);
  expect(await paidTo(slow, 'drop')).toEqual([]);
});
