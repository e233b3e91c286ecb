import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  finishPath,
  isUnfinished,
  type Attempt,
} from '../../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import Dialog from '../../../components/Dialog';
import Screen from '../../../components/Screen';
import { useAction } from '../../../libs/hooks/useAction';
import { useApi } from '../../../libs/hooks/useApi';
import { ATTEMPT_READS } from '../../../libs/live/surveys.live';
import { refresh, updateCached } from '../../../services/query.service';
import type { ScreenProps } from '../../../types/navigation.types';
import { useSurveyText } from '../useSurveyText';
import SurveyPage, { type SurveyPageHandle } from './SurveyPage';
import TimeSpent from './TimeSpent';

const BrowserScreen: React.FC<ScreenProps<'SurveyBrowser'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const text = useSurveyText();
  const { id, url } = route.params;
  const input = { params: { id } };
  const page = useRef<SurveyPageHandle>(null);
  const { data: attempt, refetch } = useApi(surveyRoutes.attempt, input);
  const [step, setStep] = useState<'answering' | 'confirming' | 'over'>(
    'answering',
  );
  const showResult = (): void => setStep('over');

  const showEnded = (ended: Attempt): void => {
    updateCached(surveyRoutes.attempt, input, () => ended);
    showResult();
  };
  const finishing = useAction(surveyRoutes.finish, { onDone: showEnded });
  // Leaving must work offline too; the server then closes the attempt by itself.
  const leaving = useAction(surveyRoutes.leave, {
    onDone: showEnded,
    onError: () => {
      showResult();
      return true;
    },
  });

  const isOver = step === 'over' || attempt?.finishedBy === 'link';
  usePreventRemove(!isOver, () =>
    setStep(attempt && !isUnfinished(attempt.status) ? 'over' : 'confirming'),
  );
  useEffect(() => {
    if (isOver) {
      refresh(...ATTEMPT_READS);
      navigation.popTo('Attempt', { id });
    }
  }, [isOver, id, navigation]);

  return (
    <Screen
      title={attempt ? text.title(attempt) : t('surveys.attempt.title')}
      action={{
        icon: 'refresh',
        label: t('common.refresh'),
        onPress: () => page.current?.reload(),
      }}
    >
      {attempt && <TimeSpent attempt={attempt} />}
      <SurveyPage
        ref={page}
        entryUrl={url}
        onLoaded={loaded => {
          if (loaded.replace(/[?#].*/, '').endsWith(finishPath(id))) {
            refetch().then(showResult);
          }
        }}
      />
      {step === 'confirming' && (
        <Dialog
          title={t('surveys.browser.leaveTitle')}
          message={t('surveys.browser.leaveMessage')}
          actions={[
            {
              look: 'outline',
              label: t('surveys.browser.leave'),
              busy: leaving.busy,
              onPress: () => leaving.run(input),
            },
            {
              look: 'outline',
              needsNetwork: true,
              label: t('surveys.attempt.finished'),
              busy: finishing.busy,
              onPress: () => finishing.run(input),
            },
          ]}
          closeLabel={t('surveys.browser.stay')}
          onClose={() => setStep('answering')}
        />
      )}
    </Screen>
  );
};

export default BrowserScreen;
