import type { Page, Route } from 'playwright-core';
import { SERVER_TIME_HEADER } from '../../contract/headers';
import type { Take } from './scene';

/** Presses the button with exactly this wording. */
export const press = (
  { page, t }: Take,
  key: string,
  values?: Record<string, unknown>,
): Promise<void> =>
  page
    .getByRole('button', { name: t(key, values), exact: true })
    .last()
    .click();

/** For a tab whose name, in some language, is also part of a button's. */
export const openTab = ({ page, t }: Take, key: string): Promise<void> =>
  page
    .getByRole('tab', { name: t(key) })
    .last()
    .click();

/** Opens a screen as a notification would. */
export const goTo = async (
  { page }: Take,
  name: string,
  params?: object,
): Promise<void> => {
  await page.waitForFunction('window.remote?.isReady()');
  await page.evaluate(`remote.open(${JSON.stringify({ name, params })})`);
};

export const goToTab = (
  take: Take,
  screen: string,
  segment?: string,
): Promise<void> => goTo(take, 'Tabs', { screen, params: { segment } });

export const waitForText = (page: Page, text: string): Promise<void> =>
  page.getByText(text).filter({ visible: true }).last().waitFor();

/** Opens a sheet, photographs it and closes it. */
export const shootSheet = async (
  { page, tap, shoot }: Take,
  key: string,
  screen: string,
): Promise<void> => {
  await tap(key);
  await shoot(screen);
  await page.keyboard.press('Escape');
};

/** Answers in the server's place. The app knows the server by its time header. */
export const answerWith =
  ({ stage }: Pick<Take, 'stage'>, json: object, status: number = 200) =>
  (route: Route): Promise<void> =>
    route.fulfill({
      status,
      json,
      headers: { [SERVER_TIME_HEADER]: String(stage.clock.now().getTime()) },
    });
