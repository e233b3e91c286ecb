import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { launchBrowser, openPhone } from '../../dev/browser';

/** Returns a function that opens the app in Chromium, as a member or at Welcome. */
export const withPhones = server => {
  let browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser.close());

  return async (member?, options = {}) => {
    const page = await openPhone(browser, server.url, {
      token: member?.token,
      ...options,
    });
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.message));
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail') {
        await page.screenshot({
          path: `.cache/failures/${task.name.replace(/\W+/g, '-')}-${Date.now()}.png`,
        });
      }
      await page.context().close();
      expect(crashes).toEqual([]);
    });
    return page;
  };
};

const shown = (page, text) =>
  page
    .getByText(text)
    .and(page.locator(':visible:not([aria-hidden="true"] *)'))
    .first();

/** Fails unless the text appears on the screen in front. */
export const see = (page, text) => shown(page, text).waitFor();

export const seeNo = (page, text) =>
  shown(page, text).waitFor({ state: 'detached' });

export const tap = (page, name) =>
  page
    .getByRole('tab', { name })
    .or(page.getByRole('button', { name }))
    .last()
    .click();
