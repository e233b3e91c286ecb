import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attempt } from '../../../../contract/surveys/attempts';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import FigureRow from '../../../components/FigureRow';
import Label from '../../../components/Label';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SectionTitle from '../../../components/SectionTitle';
import Touchable from '../../../components/Touchable';
import { useApi, usePagedApi } from '../../../libs/hooks/useApi';
import { useFormat } from '../../../libs/hooks/useFormat';
import { useUnit } from '../../../libs/hooks/useUnit';
import { space } from '../../../libs/theme';
import { earnTab } from '../../../libs/utils/tabs.utils';
import type { ScreenProps } from '../../../types/navigation.types';
import AttemptSummary from './AttemptSummary';
import NextStep from './NextStep';

const MySurveysScreen: React.FC<ScreenProps<'MySurveys'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const attempts = usePagedApi(
    surveyRoutes.attempts,
    { query: {} },
    { keepOffline: true },
  );
  const { data: pay, refetch } = useApi(
    surveyRoutes.pay,
    {},
    { keepOffline: true },
  );
  const inMoney = unit.isCoins ? unit.other : unit.amount;

  const header = pay && pay.attempts > 0 && (
    <Column gap="s" style={styles.pay}>
      <Label variant="note" tone="muted">
        {t('surveys.mine.period')}
      </Label>
      <FigureRow
        figures={[
          {
            value: pay.coinsPerHour === null ? '–' : inMoney(pay.coinsPerHour),
            label: t('surveys.mine.perHour'),
          },
          {
            value: t('surveys.mine.share', {
              part: pay.finished,
              whole: pay.attempts,
            }),
            label: t('surveys.mine.finished'),
          },
          {
            value: format.duration(pay.secondsSpent / 60),
            label: t('surveys.mine.spent'),
          },
        ]}
      />
    </Column>
  );

  const renderAttempt = (
    attempt: Attempt,
    previous: Attempt | undefined,
  ): React.ReactElement => {
    const day = format.day(attempt.startedAt);
    return (
      <Column gap="m">
        {day !== (previous && format.day(previous.startedAt)) && (
          <SectionTitle title={day} />
        )}
        <Card>
          <Touchable
            onPress={() => navigation.navigate('Attempt', { id: attempt.id })}
          >
            <AttemptSummary attempt={attempt} />
          </Touchable>
          {(attempt.overdue || attempt.resumable) && (
            <Row wrap>
              <Label variant="note" tone="muted" style={styles.reason}>
                {t(
                  attempt.overdue
                    ? 'surveys.mine.overdue'
                    : 'surveys.mine.resumable',
                )}
              </Label>
              <NextStep small attempt={attempt} />
            </Row>
          )}
        </Card>
      </Column>
    );
  };

  return (
    <Screen title={t('surveys.mine.title')}>
      <PagedList
        query={attempts}
        header={header}
        renderItem={renderAttempt}
        onRefresh={() => Promise.all([attempts.refetch(), refetch()])}
        empty={{
          icon: 'clipboard-text-clock-outline',
          title: t('surveys.mine.empty'),
          detail: t('surveys.mine.emptyDetail'),
          action: {
            label: t('surveys.browse'),
            onPress: () => navigation.popTo('Tabs', earnTab('surveys')),
          },
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pay: { marginBottom: space.s },
  reason: { flexBasis: 140, flexGrow: 1 },
});

export default MySurveysScreen;
