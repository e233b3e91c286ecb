import { Router, urlencoded } from 'express';
import { z } from 'zod';
import type { PartnerStatus } from '../../../contract/ledger/schemas';
import { signLink } from '../../../server/partners/entry-link';
import { STAND_IN_SECRET } from '../../environment';
import { standInPage } from '../../page';
import { ROOT } from '../../paths';
import type { Stage } from '../../stage';
import { sendCallback } from '../stand-in-partner';
import { PANELS } from './panels';
import type { PanelSurvey } from './panels.contract';
import { afterAnswer, questionPage } from './questionnaire';

const entrySchema = z.object({
  survey: z.string(),
  member: z.string(),
  attempt: z.string(),
  return: z.string(),
  signature: z.string(),
});

const PENDING_AFTER_MS = 2500;
const CONFIRMED_AFTER_MS = 6000;

/** The panels' own pages. They let in only a link that we signed, and remember where each attempt has got to. */
export const createQuestionnaires = (
  { url, core, lively }: Stage,
  find: (panel: string, id: string) => PanelSurvey | undefined,
): { router: Router; stop(): void } => {
  const pages = new Map<string, number>();
  const timers: NodeJS.Timeout[] = [];

  const router = Router().all(
    '/panels/:panel/take',
    urlencoded(),
    async (request, response) => {
      const entry = entrySchema.safeParse(request.query).data;
      const unsigned = url + request.originalUrl.replace(/&signature=\w*$/, '');
      const survey = entry && find(request.params.panel, entry.survey);
      if (!survey || entry.signature !== signLink(unsigned, STAND_IN_SECRET)) {
        response
          .status(403)
          .send(
            standInPage(
              'Survey panel',
              '#5B6472',
              '<h1>This link is not valid</h1>',
            ),
          );
        return;
      }

      const page = pages.get(entry.attempt) ?? 0;
      const next =
        request.method === 'POST'
          ? afterAnswer(page, String(request.body?.answer))
          : page;
      if (typeof next === 'number') {
        const { name, brandColor } = PANELS[survey.panel];
        pages.set(entry.attempt, next);
        response.send(
          standInPage(
            name,
            brandColor,
            questionPage(survey.title ?? name, survey.language, next),
          ),
        );
        return;
      }

      const report = (status: PartnerStatus, coins: number): Promise<unknown> =>
        sendCallback(url, survey.panel, {
          kind: 'survey',
          transactionId: entry.attempt,
          attemptId: entry.attempt,
          member: entry.member,
          itemId: survey.id,
          status,
          coins,
        }).catch((err: unknown) =>
          core.log.error({ err }, 'A stand-in panel could not call back'),
        );

      if (next === 'completed' && lively) {
        timers.push(
          setTimeout(report, PENDING_AFTER_MS, 'pending', survey.coins),
          setTimeout(report, CONFIRMED_AFTER_MS, 'confirmed', survey.coins),
        );
      } else if (next !== 'completed' && next !== 'silent') {
        await report(next, 0);
      }
      response.redirect(303, entry.return);
    },
  );

  // Few Linux machines have a font for Hindi. The preview's sandboxed frame asks for it across origins.
  router.get('/panels/devanagari.ttf', (_request, response) => {
    response
      .set('access-control-allow-origin', '*')
      .sendFile('assets/fonts/NotoSansDevanagari-Regular.ttf', { root: ROOT });
  });

  return { router, stop: () => timers.forEach(clearTimeout) };
};
