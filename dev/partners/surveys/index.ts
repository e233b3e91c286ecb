import { handle } from '../../../server/libs/handler';
import { findAttemptEvidence } from '../../../server/surveys/attempts/evidence.service';
import type { Stage, StandIn } from '../../stage';
import { PANELS, PANEL_IDS, feedItemOf, partnerOf } from './panels';
import { panelRoutes, type PanelSurvey } from './panels.contract';
import { createQuestionnaires } from './questionnaire.routes';
import { STANDING_SUPPLY, waveOf, wavesAt } from './sample-supply';

export const createSurveyPanels = (stage: Stage): StandIn => {
  const { url, core, app, clock, lively } = stage;
  let withSamples = true;
  let given: PanelSurvey[] = [];
  // A survey can be finished after it has left the feed.
  const everListed = new Map<string, PanelSurvey>();

  const supply = (): PanelSurvey[] =>
    withSamples
      ? [...STANDING_SUPPLY, ...(lively ? wavesAt(clock.now()) : []), ...given]
      : given;

  const publish = async (
    surveys: PanelSurvey[],
    samples: boolean,
  ): Promise<Record<string, never>> => {
    given = surveys;
    withSamples = samples;
    await app.surveys.sync();
    return {};
  };

  const { router, stop } = createQuestionnaires(
    stage,
    (panel, id) =>
      everListed.get(`${panel} ${id}`) ??
      supply().find(survey => survey.panel === panel && survey.id === id),
  );

  router.get('/panels/:panel/feed', ({ params, query }, response) => {
    const isForAsker = ({ panel, countries, language }: PanelSurvey): boolean =>
      PANELS[panel].feed.kind !== 'member' ||
      (countries.includes(String(query.country)) &&
        String(query.languages).split(',').includes(language));
    const surveys = supply().filter(
      survey => survey.panel === params.panel && isForAsker(survey),
    );
    surveys.forEach(survey =>
      everListed.set(`${survey.panel} ${survey.id}`, survey),
    );
    response.json({ items: surveys.map(survey => feedItemOf(survey, url)) });
  });

  return {
    partners: PANEL_IDS.map(id => partnerOf(id, url)),
    handlers: [
      handle(panelRoutes.replace, ({ body }) => publish(body, false)),
      handle(panelRoutes.add, ({ body }) =>
        publish(given.concat(body), withSamples),
      ),
      handle(panelRoutes.restore, () => publish([], true)),
      handle(panelRoutes.publishOne, () =>
        publish(given.concat(waveOf(Date.now())), withSamples),
      ),
    ],
    router,
    partnerOfAttempt: async id =>
      (await findAttemptEvidence(core.db, [id], clock.now()))[0]?.partnerId,
    stop,
  };
};
