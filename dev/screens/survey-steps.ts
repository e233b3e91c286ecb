import { randomUUID } from 'node:crypto';
import { signInAs, type SignedIn } from '../api-client';
import { sendCallbackFor } from '../partners/stand-in-partner';
import { studyTitle } from '../partners/surveys/sample-markets';
import type { Scene, Take } from './scene';

/** A scene for someone who answers in its language and has tried nothing yet, so that every take starts alike. */
export const newcomerScene = (
  name: string,
  play: (take: Take, member: SignedIn) => Promise<void>,
): Scene => {
  let member: SignedIn;
  return {
    name,
    who: async ({ stage, language }) => {
      member = await signInAs(stage.url, {
        email: `${randomUUID()}@sayworth.test`,
        language,
      });
      // Otherwise the notice of a first survey's achievement would cover the results.
      await sendCallbackFor(stage, {
        memberId: member.id,
        kind: 'survey',
        transactionId: member.id,
        status: 'confirmed',
        coins: 100,
      });
      return member;
    },
    play: take => play(take, member),
  };
};

/** Opens one of the worldwide sample studies from the list. */
export const openStudy = (
  { page, language }: Take,
  index: number,
): Promise<void> =>
  page
    .getByRole('button', {
      name: studyTitle(language, index),
    })
    .last()
    .click();

export const shootOutcome = async (
  { page, t, shoot }: Take,
  outcome: string,
): Promise<void> => {
  await page
    .getByRole('heading', { name: t(`surveys.outcomes.${outcome}.title`) })
    .waitFor();
  await shoot(`surveys-result-${outcome.replaceAll('_', '-')}`);
};

export const openList = ({ page, t }: Take): Promise<void> =>
  page.getByRole('tab', { name: t('common.tabs.Earn') }).click();

export const openMySurveys = async (take: Take): Promise<void> => {
  await openList(take);
  await take.tap('surveys.mine.title');
};
