import { see, tap } from './phone';
import { codeAfter } from './sign-in';

/** From Welcome to the code boxes. Resolves to the emailed code. */
export const reachCodeBoxes = async (server, page, email) => {
  await tap(page, 'Continue with email');
  await page.getByRole('textbox').fill(email);
  return codeAfter(server, email, () => tap(page, 'Send code'));
};

export const signInByEmail = async (server, page, email) =>
  page
    .getByLabel('Six-digit code')
    .fill(await reachCodeBoxes(server, page, email));

export const chooseBirthDate = async (page, birthDate) => {
  await tap(page, 'Birth date');
  await page.locator('input[type=date]').fill(birthDate);
  await tap(page, 'Birth date');
};

export const signOut = async page => {
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await see(page, 'Continue with email');
};

export const seeTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).waitFor();
