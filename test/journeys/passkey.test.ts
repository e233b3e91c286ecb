import { test } from 'vitest';
import { addVirtualAuthenticator } from '../../dev/virtual-authenticator';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { chooseBirthDate, signInByEmail, signOut } from '../support/welcome';

const server = withServer();
const openApp = withPhones(server);

test('a newcomer takes the passkey offer, signs in with it, and removes it', async () => {
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInByEmail(server, page, 'keyholder@example.com');
  await chooseBirthDate(page, '1990-05-17');
  await page.getByRole('checkbox').click();
  await tap(page, 'Create account');
  await tap(page, 'Add a passkey');
  await see(page, 'Passkey added');

  await signOut(page);
  await tap(page, 'Sign in with a passkey');
  await tap(page, 'Settings');
  await see(page, 'keyholder@example.com');
  await tap(page, 'Passkeys');
  await see(page, 'Last used');
  await tap(page, 'Add a passkey');
  await see(page, 'This phone already has a passkey');

  await tap(page, 'Remove passkey');
  await see(page, 'will stop working');
  await tap(page, 'Remove passkey');
  await see(page, 'No passkeys yet');
  await page.reload();
  await signOut(page);
  await tap(page, 'Sign in with a passkey');
  await see(page, 'We could not verify that passkey');
});
