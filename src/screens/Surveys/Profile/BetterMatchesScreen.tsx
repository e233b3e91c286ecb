import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import type { MatchSummary } from '../../../../contract/surveys/schemas';
import Body from '../../../components/Body';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import { useApi } from '../../../libs/hooks/useApi';
import type { ScreenProps } from '../../../types/navigation.types';
import PlanBanner from './PlanBanner';
import QuestionForm from './QuestionForm';

type Round = MatchSummary['plan'] & { answered: number };

const BetterMatchesScreen: React.FC<ScreenProps<'BetterMatches'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const summary = useApi(surveyRoutes.matches, {});
  // Each answer changes the plan, so a round keeps the one that it began with.
  const [round, setRound] = useState<Round>();
  if (!round && summary.data) {
    setRound({ ...summary.data.plan, answered: 0 });
  }

  const renderRound = ({
    count,
    hasMore,
    plan,
  }: MatchSummary): React.ReactNode => {
    const question = round?.questions[round.answered];
    if (round && question) {
      const [number, total] = [round.answered + 1, round.questions.length];
      const goOn = (): void => setRound({ ...round, answered: number });
      const position = t('profile.better.position', { number, total });
      return (
        <>
          <ProgressBar fraction={number / (total + 1)} label={position} />
          <PlanBanner plan={round} />
          <QuestionForm
            key={question}
            id={question}
            lead={position}
            submitLabel={t('common.continue')}
            aside={{ label: t('profile.better.skip'), onPress: goOn }}
            onSaved={goOn}
          />
        </>
      );
    }
    return summary.isFetching ? (
      <Skeleton />
    ) : (
      <>
        <EmptyState
          icon="crosshairs-gps"
          title={t(
            hasMore ? 'surveys.list.manyMatches' : 'surveys.list.matches',
            { count },
          )}
          detail={t('profile.better.thanks')}
        />
        <PlanBanner
          plan={plan}
          title={t('profile.better.more')}
          onPress={() => setRound(undefined)}
        />
        <Button label={t('surveys.browse')} onPress={navigation.goBack} />
      </>
    );
  };

  return (
    <Screen
      title={t('profile.better.title')}
      action={{
        icon: 'account-edit-outline',
        label: t('profile.title'),
        onPress: () => navigation.navigate('SurveyProfile'),
      }}
    >
      <Body gap="l">
        <Loaded query={summary}>{renderRound}</Loaded>
      </Body>
    </Screen>
  );
};

export default BetterMatchesScreen;
