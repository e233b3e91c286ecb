import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

/** What axe rates serious or worse. */
export const findAccessFaults = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    // A partner's page is not ours to check, and without it axe needs no second tab.
    .exclude('iframe')
    .setLegacyMode()
    // A sheet under another, from which react-native-web has taken the role.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} at ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`,
    );
};

export const findMisfits = (page: Page): Promise<string[]> =>
  page.evaluate('remote.findMisfits()');

/** Waits until the screen has loaded, or with `loading` until it shows that it is. */
export const settle = async (page: Page, loading?: boolean): Promise<void> => {
  await page.waitForTimeout(150);
  await page
    .locator('[aria-busy="true"]:visible')
    .first()
    .waitFor({ state: loading ? 'attached' : 'detached' });
  await page.evaluate('document.fonts.ready');
};
