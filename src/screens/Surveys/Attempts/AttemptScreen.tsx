import { useTranslation } from 'react-i18next';
import {
  isUnfinished,
  outcomeOf,
  type Attempt,
} from '../../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import Banner from '../../../components/Banner';
import Body from '../../../components/Body';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Label from '../../../components/Label';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Stars from '../../../components/Stars';
import { useAction } from '../../../libs/hooks/useAction';
import { useApi } from '../../../libs/hooks/useApi';
import { useChoice } from '../../../libs/hooks/useChoice';
import { useUnit } from '../../../libs/hooks/useUnit';
import { ATTEMPT_READS } from '../../../libs/live/surveys.live';
import { earnTab } from '../../../libs/utils/tabs.utils';
import { callApi } from '../../../services/api.service';
import { findListed } from '../../../services/cached-lists.service';
import { updateCached } from '../../../services/query.service';
import type { ScreenProps } from '../../../types/navigation.types';
import NextBest from '../NextBest';
import { useLauncher } from '../useLauncher';
import Verdict from '../Verdict';
import AttemptSummary from './AttemptSummary';
import NextStep from './NextStep';
import { OUTCOME_LOOKS } from './outcome-looks';

const AttemptScreen: React.FC<ScreenProps<'Attempt'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const params = { id: route.params.id };
  const query = useApi(
    surveyRoutes.attempt,
    { params },
    { startWith: () => findListed(surveyRoutes.attempts, params.id) },
  );
  const launcher = useLauncher('replace');
  const rate = useChoice(
    surveyRoutes.attempt,
    { params },
    ({ rating }: { rating: number }) =>
      callApi(surveyRoutes.rate, { params, body: { stars: rating } }),
  );
  const finishing = useAction(surveyRoutes.finish, {
    refreshes: ATTEMPT_READS,
    onDone: (finished, input) =>
      updateCached(surveyRoutes.attempt, input, () => finished),
  });

  const help = {
    label: t('surveys.attempt.help'),
    onPress: () =>
      navigation.navigate('NewTicket', {
        about: { kind: 'attempt', ...params },
      }),
  };

  const renderResult = (attempt: Attempt): React.ReactNode => {
    const outcome = outcomeOf(attempt);
    const hasLapsed =
      isUnfinished(attempt.status) &&
      !attempt.resumable &&
      !attempt.paidBySupport;
    const isDisputable = outcome === 'rejected' || outcome === 'reversed';
    return (
      <>
        <Verdict
          {...OUTCOME_LOOKS[outcome]}
          title={t(`surveys.outcomes.${outcome}.title`)}
          message={
            hasLapsed
              ? t('surveys.refusals.attempt_over')
              : t(`surveys.outcomes.${outcome}.message`, {
                  partner: attempt.partnerName,
                })
          }
        />
        {attempt.paidCoins > 0 && (
          <Banner
            look="good"
            icon="check-circle"
            title={t('surveys.attempt.paid', {
              amount: unit.worded(attempt.paidCoins),
            })}
          />
        )}
        <Card look="outline">
          <AttemptSummary withStages attempt={attempt} />
        </Card>
        {isDisputable && <Button look="outline" {...help} />}
        {(attempt.overdue || attempt.resumable) && (
          <NextStep attempt={attempt} />
        )}
        {isUnfinished(attempt.status) && !attempt.paidBySupport && (
          <Button
            needsNetwork
            look="outline"
            label={t('surveys.attempt.finished')}
            busy={finishing.busy}
            onPress={() => finishing.run({ params })}
          />
        )}
        {attempt.status !== 'started' && (
          <Column>
            <Label weight="semibold" center>
              {t(
                attempt.rating
                  ? 'surveys.attempt.rated'
                  : 'surveys.attempt.rate',
              )}
            </Label>
            <Stars
              value={attempt.rating}
              onChange={rating => rate({ rating })}
            />
          </Column>
        )}
        <NextBest
          launcher={launcher}
          link={{
            label: t('surveys.seeAll'),
            onPress: () => navigation.popTo('Tabs', earnTab('surveys')),
          }}
        />
        {!attempt.overdue && !isDisputable && (
          <Button small look="quiet" {...help} />
        )}
      </>
    );
  };

  return (
    <Screen title={t('surveys.attempt.title')}>
      <Body gap="l" onRefresh={query.refetch}>
        <Loaded query={query}>{renderResult}</Loaded>
      </Body>
      {launcher.sheet}
    </Screen>
  );
};

export default AttemptScreen;
