import { randomUUID } from 'node:crypto';
import { addHours, addMinutes, subDays } from 'date-fns';
import type { Page } from 'playwright-core';
import { finishPath } from '../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { signInAs, type SignedIn } from '../../api-client';
import { panelRoutes } from '../../partners/surveys/panels.contract';
import type { Setting, Take } from '../scene';

/** A new member who finished a survey three days ago, and has heard nothing. */
export const memberOwedCoins = async ({
  stage,
  language,
}: Setting): Promise<SignedIn & { attemptId: string }> => {
  const { clock, url } = stage;
  const id = randomUUID().slice(0, 8);
  const present = clock.now();
  clock.set(subDays(present, 3));
  const member = await signInAs(url, {
    email: `wren.${id}@example.com`,
    displayName: 'PatientWren',
    language,
  });
  // Earlier earnings, so that a credit unlocks no achievement over the picture.
  await stage.core.db.transaction(tx =>
    stage.app.ledger.post(tx, {
      memberId: member.id,
      source: 'mission',
      refId: id,
      coins: 1500,
    }),
  );
  await member.call(panelRoutes.add, {
    body: [
      {
        id,
        language,
        title: 'Pet food brands',
        topic: 'pets',
        coins: 1100,
        minutes: 13,
        countries: ['US'],
        expiresAt: addHours(clock.now(), 1).toISOString(),
      },
    ],
  });
  const attempt = await member.call(surveyRoutes.start, { params: { id } });
  clock.set(addMinutes(clock.now(), 14));
  await fetch(url + finishPath(attempt.id)).then(page => page.text());
  clock.set(present);
  return { ...member, attemptId: attempt.id };
};

export const press = (
  { page, t }: Take,
  key: string,
  values?: Record<string, unknown>,
): Promise<void> =>
  page
    .getByRole('button', { name: t(key, values), exact: true })
    .last()
    .click();

export const waitForText = (page: Page, text: string): Promise<void> =>
  page.getByText(text).filter({ visible: true }).last().waitFor();

/** For a tab whose name, in some language, is also part of a button's. */
export const openTab = ({ page, t }: Take, key: string): Promise<void> =>
  page
    .getByRole('tab', { name: t(key) })
    .last()
    .click();
