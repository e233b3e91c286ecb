import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { surveyRefusals } from '../../../contract/surveys/refusals';
import { surveyRoutes } from '../../../contract/surveys/routes';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import { useAction } from '../../libs/hooks/useAction';
import { dropListed } from '../../services/cached-lists.service';
import { toast } from '../../services/toast.service';
import { useOpenBrowser, type BrowserOpening } from './Browser/useOpenBrowser';
import { MATCH_READS } from './match-reads';
import SurveySheet from './SurveySheet';
import type { Launcher } from './SurveyTile';

/**
 * Starts surveys for a screen, which renders `sheet`. It lives above the tiles,
 * since an answer can take a survey's tile off the list while its sheet is open.
 */
export const useLauncher = (
  browserOpensBy?: BrowserOpening,
): Launcher & { sheet: React.ReactNode } => {
  const { t } = useTranslation();
  const openBrowser = useOpenBrowser(browserOpensBy);
  const [shown, setShown] = useState<SurveyCard>();
  const [chosen, setChosen] = useState<SurveyCard>();

  const starting = useAction(surveyRoutes.start, {
    refreshes: [...MATCH_READS, surveyRoutes.attempts],
    onDone: attempt => {
      setShown(undefined);
      openBrowser(attempt);
    },
    onError: ({ code }) => {
      const sheetExplainsIt = code in surveyRefusals;
      if (sheetExplainsIt) {
        setShown(chosen);
      }
      return sheetExplainsIt;
    },
  });
  const start = (survey: SurveyCard): void => {
    if (!starting.busy) {
      setChosen(survey);
      starting.run({ params: { id: survey.id } });
    }
  };

  const hiding = useAction(surveyRoutes.setHidden, {
    refreshes: MATCH_READS,
    onDone: (_, { params, body }): void => {
      if (body.hidden) {
        toast({
          kind: 'info',
          title: t('surveys.sheet.hidden'),
          action: {
            label: t('surveys.sheet.undo'),
            run: () => hiding.run({ params, body: { hidden: false } }),
          },
        });
      }
    },
  });

  const launcher: Launcher = {
    open: survey =>
      survey.openQuestions > 0 ? setShown(survey) : start(survey),
    showDetails: setShown,
    startingId: starting.busy ? chosen?.id : undefined,
  };
  return {
    ...launcher,
    sheet: shown && (
      <SurveySheet
        key={shown.id}
        survey={shown}
        launcher={launcher}
        onStart={() => start(shown)}
        onHide={() => {
          setShown(undefined);
          dropListed(surveyRoutes.list, shown.id);
          hiding.run({ params: { id: shown.id }, body: { hidden: true } });
        }}
        onClose={() => setShown(undefined)}
      />
    ),
  };
};
