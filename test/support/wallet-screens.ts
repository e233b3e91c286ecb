import { randomUUID } from 'node:crypto';
import { slide } from '../../dev/screens/slide';
import { tap } from './phone';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

export const seeBalance = (page, name) =>
  page.getByRole('img', { name, exact: true }).last().waitFor();

export const openWithdraw = async page => {
  await tap(page, 'Wallet');
  await button(page, 'Withdraw').click();
};

export const fillWithdrawal = async (
  page,
  coins,
  email = `${randomUUID()}@example.com`,
) => {
  await page.getByLabel('Amount in coins').fill(coins);
  await page.getByLabel('Payout email').fill(email);
};

export const requestWithdrawal = async (page, coins) => {
  await openWithdraw(page);
  await fillWithdrawal(page, coins);
  await slide(page, 'Slide to withdraw');
};
