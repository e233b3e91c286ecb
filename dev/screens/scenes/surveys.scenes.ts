import { surveyRoutes } from '../../../contract/surveys/routes';
import { panelRoutes } from '../../partners/surveys/panels.contract';
import { translate } from '../../partners/surveys/questionnaire-wording';
import { devRoutes } from '../../routes.contract';
import { fillSampleProfile } from '../../seed/surveys.seed';
import type { Scene, Take } from '../scene';
import {
  newcomerScene,
  openList,
  openStudy,
  shootOutcome,
} from '../survey-steps';
import { surveyHistoryScene } from './survey-history.scene';

const answerPanel = async (
  { page, language }: Take,
  ...answers: string[]
): Promise<void> => {
  for (const answer of answers) {
    await page
      .frameLocator('iframe')
      .getByText(translate(answer, language), { exact: true })
      .click();
  }
};

export const surveyScenes: Scene[] = [
  newcomerScene('surveys-member', async (take, member) => {
    const { page, tap, shoot } = take;
    await fillSampleProfile(member);
    await page.reload();
    await openList(take);
    await shoot('surveys-list');
    await tap('surveys.alerts.title');
    await shoot('surveys-alerts');
    await tap('surveys.alerts.minRate');
    await shoot('surveys-alerts-rate');
    await page.getByRole('radio').first().click();
    await tap('common.back');
    await tap('profile.better.title');
    await tap('profile.title');
    await shoot('surveys-profile');
    for (const question of ['postcode', 'income', 'pets', 'health']) {
      await tap(`profile.questions.${question}.name`);
      await shoot(`surveys-profile-${question}`);
      await page.keyboard.press('Escape');
    }
    await tap('profile.deleteAll');
    await shoot('surveys-profile-delete');
  }),
  surveyHistoryScene,
  newcomerScene('surveys-questions', async (take, member) => {
    const { page, t, tap, shoot } = take;
    await openList(take);
    await shoot('surveys-list-newcomer');
    await page
      .getByRole('button', { name: t('surveys.card.details') })
      .first()
      .click();
    await shoot('surveys-sheet');
    await page.keyboard.press('Escape');
    await openStudy(take, 3);
    await page.getByRole('radio').nth(1).click();
    await shoot('surveys-sheet-question');
    await page.getByRole('radio').first().click();
    await tap('surveys.sheet.start');
    await page.getByText(t('surveys.sheet.ruledOut')).waitFor();
    await shoot('surveys-sheet-ruled-out');
    await page.keyboard.press('Escape');

    const { plan } = await member.call(surveyRoutes.matches);
    await tap('profile.better.title');
    await shoot('surveys-better-matches');
    for (const [index] of plan.questions.entries()) {
      await page
        .getByText(
          t('profile.better.position', {
            number: index + 1,
            total: plan.questions.length,
          }),
        )
        .waitFor();
      await tap('profile.better.skip');
    }
    await page.getByText(t('profile.better.thanks')).waitFor();
    await shoot('surveys-better-matches-done');
    await tap('surveys.browse');

    await member.call(panelRoutes.publishOne);
    await page
      .getByText(t('surveys.list.arrivals', { count: 1 }), { exact: true })
      .waitFor();
    await shoot('surveys-list-arrivals');
    await member.call(panelRoutes.restore);
  }),
  newcomerScene('surveys-attempts', async (take, member) => {
    const { page, t, tap, shoot } = take;
    await openList(take);
    await page.route('**/take?*', route => route.abort());
    await openStudy(take, 0);
    await page.getByText(t('surveys.browser.dead')).waitFor();
    await shoot('surveys-browser-error');
    await page.unroute('**/take?*');
    await tap('common.retry');
    await answerPanel(take, 'No, nobody');
    await page
      .frameLocator('iframe')
      .getByText(translate('Most days', take.language))
      .waitFor();
    await shoot('surveys-browser');
    await tap('common.back');
    await shoot('surveys-browser-leave');
    await tap('surveys.browser.leave');
    await shootOutcome(take, 'abandoned');
    await tap('surveys.seeAll');
    await shoot('surveys-list-unfinished');
    await tap('surveys.attempt.resume');
    await answerPanel(take, 'Most days', 'Satisfied');
    await shootOutcome(take, 'awaiting');

    const endings: [study: number, outcome: string, ...answers: string[]][] = [
      [1, 'screened_out', 'Yes, somebody'],
      [7, 'quota_full', 'No, nobody', 'Hardly ever'],
      [
        2,
        'rejected',
        'Other ways that a survey can end',
        'Fail the quality check',
      ],
    ];
    for (const [study, outcome, ...answers] of endings) {
      await tap('surveys.seeAll');
      await openStudy(take, study);
      await answerPanel(take, ...answers);
      await shootOutcome(take, outcome);
    }

    await tap('surveys.seeAll');
    await tap('surveys.mine.title');
    await tap('surveys.outcomes.awaiting.badge');
    const { items } = await member.call(surveyRoutes.attempts);
    const id = items.at(-1)?.id ?? '';
    for (const status of ['pending', 'confirmed', 'reversed'] as const) {
      await member.call(devRoutes.callback, {
        body: {
          memberId: member.id,
          kind: 'survey',
          attemptId: id,
          transactionId: id,
          status,
          coins: 620,
        },
      });
      await shootOutcome(take, status);
    }
  }),
];
