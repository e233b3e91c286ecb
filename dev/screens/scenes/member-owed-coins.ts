import { randomUUID } from 'node:crypto';
import { addHours, addMinutes, subDays } from 'date-fns';
import { finishPath } from '../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { signInAs, type SignedIn } from '../../api-client';
import { panelRoutes } from '../../partners/surveys/panels.contract';
import { studyTitle } from '../../partners/surveys/sample-markets';
import type { Setting } from '../scene';

export const owedSurveyTitle = ({ language }: Setting): string =>
  studyTitle(language, 4) ?? '';

/** A new member who finished a survey three days ago, and has heard nothing. */
export const memberOwedCoins = async (
  setting: Setting,
): Promise<SignedIn & { attemptId: string }> => {
  const { stage, language } = setting;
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
        title: owedSurveyTitle(setting),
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
