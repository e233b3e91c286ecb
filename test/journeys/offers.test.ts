import { beforeAll, expect, test } from 'vitest';
import { takeOffer } from '../../dev/partners/offers/take-offer';
import { feedOffer, publishOffers } from '../support/offers';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';

const server = withServer();
const openPhone = withPhones(server);
beforeAll(() => server.app.offers.sync());

const openOffers = async member => {
  const page = await openPhone(member);
  await page.getByRole('tab', { name: 'Earn' }).click();
  await page.getByRole('tab', { name: 'Offers' }).click();
  return page;
};

test('a member takes a three-step offer from its tile to its last coin', async () => {
  const member = await server.signIn();
  const page = await openOffers(member);
  await see(page, '2 steps · costs $4.99');
  await tap(page, 'Games');
  await seeNo(page, 'Wavelength');
  await tap(page, 'Castle Tiles');
  await see(page, 'Credits after partner confirms');

  const opening = page.context().waitForEvent('page');
  await tap(page, 'Start');
  const partner = await opening;
  await see(page, '0 of 3 steps');

  const steps = [
    ['Install and open it', 100],
    ['Reach level 10', 1200],
    ['Reach level 20', 3500],
  ] as const;
  let confirmed = 0;
  for (const [name, coins] of steps) {
    const card = page.getByRole('button', { name });
    await tap(partner, name);
    await card.getByText('Pending').waitFor();
    expect(await balanceOf(member)).toEqual({ confirmed, pending: coins });
    await tap(partner, 'Confirm it');
    await card.getByText('Confirmed').waitFor();
    confirmed += coins;
  }
  await see(page, '3 of 3 steps');
  expect(await balanceOf(member)).toEqual({ confirmed: 4800, pending: 0 });

  await tap(page, 'Back');
  await seeNo(page, 'Castle Tiles');
  await tap(page, 'My offers');
  await see(page, 'Completed');
});

test('an offer that changes or goes while it is open is not started unseen', async () => {
  const listed = more => [feedOffer('Fickle', more)];
  await publishOffers(server, listed(), 'sunbeam');
  const page = await openOffers(await server.signIn({ country: 'IS' }));
  await tap(page, 'Fickle');
  await see(page, 'Nothing to pay');

  const steps = [{ id: 'buy', title: 'Buy', coins: 900, priceUsd: '2.50' }];
  await publishOffers(server, listed({ steps }), 'sunbeam');
  await tap(page, 'Start');
  await see(page, 'This offer has just changed.');
  await see(page, 'You spend $2.50 with the partner');

  await publishOffers(server, [], 'sunbeam');
  await tap(page, 'Start');
  await tap(page, 'See offers');
  await see(page, 'No offers in your country right now; pull to refresh.');
  expect(page.context().pages()).toHaveLength(1);
});

test('the offerwall opens inside the app, and its task pays by callback', async () => {
  const member = await server.signIn();
  const page = await openOffers(member);
  await tap(page, 'Partner offerwall');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Start' })
    .first()
    .click();
  await see(page, 'Completed');
  expect(await balanceOf(member)).toEqual({ confirmed: 150, pending: 0 });
});

test('a missing step can be claimed once the partner is late', async () => {
  const member = await server.signIn();
  await (await takeOffer(server, member, 'Castle Tiles')).report(0);
  const openClaims = async () => {
    const page = await openOffers(member);
    await tap(page, 'My offers');
    await tap(page, 'Next: Reach level 10');
    await tap(page, 'Did a step but got no coins?');
    return page;
  };
  await see(await openClaims(), 'Claims open:');

  await server.advance({ hours: 25 });
  const page = await openClaims();
  await tap(page, 'Reach level 10');
  await see(page, 'Castle Tiles · Reach level 10');
});
