import type { Page } from 'playwright-core';

/** Holds a text down until its sheet opens. */
export const holdText = async (page: Page, text: string): Promise<void> => {
  await page.getByText(text).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
};
