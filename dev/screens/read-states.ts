import type { Route } from 'playwright-core';
import { SERVER_TIME_HEADER } from '../../contract/headers';
import type { Take } from './scene';

interface ReadStates {
  screen: string;
  /** The addresses that the screen reads. */
  reads: RegExp;
  /** What they answer when there is nothing to show. */
  empty?: object;
  /** Leads from a fresh start to the screen. */
  open(): Promise<unknown>;
}

/** Answers in the server's place. The app knows the server by its time header. */
export const answerWith =
  ({ stage }: Take, json: object, status: number = 200) =>
  (route: Route): Promise<void> =>
    route.fulfill({
      status,
      json,
      headers: { [SERVER_TIME_HEADER]: String(stage.clock.now().getTime()) },
    });

/** Photographs a screen, with nothing cached, while its reads hang, fail and come back empty. */
export const shootReadStates = async (
  take: Take,
  { screen, reads, empty, open }: ReadStates,
): Promise<void> => {
  const { page, shoot } = take;
  const answers = {
    loading: () => {},
    error: answerWith(take, {}, 500),
    ...(empty && { empty: answerWith(take, empty) }),
  };
  await page.addInitScript("sessionStorage.removeItem('account/answers')");
  for (const [state, answer] of Object.entries(answers)) {
    await page.route(reads, answer);
    await page.reload();
    await open();
    await shoot(`${screen}-${state}`);
    await page.unroute(reads);
  }
};
