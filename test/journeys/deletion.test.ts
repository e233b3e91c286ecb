import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { offerSamplePayouts } from '../../dev/seed/payouts.seed';
import { memberWith, providerSays, withdraw } from '../support/payouts';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { seeTab, signInByEmail } from '../support/welcome';

const server = withServer({
  fresh: true,
  now: new Date('2031-03-01T12:00:00Z'),
});
const openApp = withPhones(server);

test('a member deletes their data, changes their mind, deletes it again and is erased', async () => {
  await offerSamplePayouts(server);
  const member = await memberWith(server, 8240);
  await server.partnerSays(member, 'pending', 620);
  const request = await withdraw(member, 5000);
  const page = await openApp(member);
  const deleteMyData = async () => {
    await tap(page, 'Settings');
    await tap(page, 'Delete my data');
    await see(page, 'You will lose 3,240 coins');
    await see(page, 'Pending rewards of 620 coins');
    await tap(page, 'Lock and delete');
    await see(page, 'Your data will be erased on Mar 31');
  };

  await deleteMyData();
  expect(await page.getByRole('tab').count()).toBe(0);
  expect(await page.getByRole('button', { name: 'Back' }).count()).toBe(0);
  await tap(page, /\$\d/);
  await tap(page, /^Back$/);
  await tap(page, 'Write to support');
  await tap(page, /^Back$/);
  await tap(page, 'Keep my account');
  await seeTab(page, 'Home');
  await see(page, '3,240');

  await deleteMyData();
  await providerSays(server, request, 'paid');
  await server.advance({ days: 31 });
  await signInByEmail(server, page, member.email);
  await see(page, 'About you');
});

test('a deletion asked for on another phone locks this one', async () => {
  const member = await server.signIn();
  const page = await openApp(member);
  await tap(page, 'Settings');
  await page.waitForLoadState('networkidle');
  await member.call(accountRoutes.requestDeletion);
  await tap(page, 'Passkeys');
  await see(page, 'Account locked');
});
