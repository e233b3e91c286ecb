import { tap } from './phone';

export const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const openSupport = async page => {
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, /^Support(?! queue)/);
};

export const openQueue = async page => {
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, 'Support queue');
};

export const composerOf = page => page.getByRole('textbox');

export const sendMessage = async (page, text) => {
  await composerOf(page).fill(text);
  await press(page, 'Send');
};

export const stageOf = page =>
  page
    .getByRole('progressbar', { name: /^(Open|Answered|Closed)$/ })
    .getAttribute('aria-label');
