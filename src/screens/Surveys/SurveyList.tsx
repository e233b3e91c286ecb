import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import {
  surveyOrderSchema,
  type SurveyOrder,
} from '../../../contract/surveys/ranking';
import { surveyRoutes } from '../../../contract/surveys/routes';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Label from '../../components/Label';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import TextLink from '../../components/TextLink';
import { useApi, usePagedApi } from '../../libs/hooks/useApi';
import { space } from '../../libs/theme';
import PlanBanner from './Profile/PlanBanner';
import ResumeBanner from './ResumeBanner';
import SurveyTile from './SurveyTile';
import { useArrivals } from './useArrivals';
import { useLauncher } from './useLauncher';

const SurveyList: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlatList<SurveyCard>>(null);
  const [order, setOrder] = useState<SurveyOrder>('best');
  const surveys = usePagedApi(surveyRoutes.list, { query: { order } });
  const summary = useApi(surveyRoutes.matches, {});
  const arrivals = useArrivals(surveys.data?.pages);
  const launcher = useLauncher();
  const { count = 0, hasMore, plan, unfinished } = summary.data ?? {};

  const reload = (): Promise<unknown> => {
    arrivals.clear();
    return Promise.all([surveys.refetch(), summary.refetch()]);
  };

  const header = (
    <>
      <Chips
        options={surveyOrderSchema.options.map(value => ({
          value,
          label: t(`surveys.orders.${value}`),
        }))}
        value={order}
        onChange={setOrder}
      />
      {unfinished && <ResumeBanner attempt={unfinished} />}
      {plan && (
        <PlanBanner
          plan={plan}
          title={t('profile.better.title')}
          onPress={() => navigation.navigate('BetterMatches')}
        />
      )}
      <Row spread>
        <Label variant="note" tone="muted">
          {count > 0 &&
            t(hasMore ? 'surveys.list.manyMatches' : 'surveys.list.matches', {
              count,
            })}
        </Label>
        <TextLink
          label={t('surveys.mine.title')}
          onPress={() => navigation.navigate('MySurveys')}
        />
      </Row>
    </>
  );

  return (
    <View style={styles.fill}>
      <PagedList
        ref={list}
        query={surveys}
        header={header}
        onRefresh={reload}
        renderItem={survey => (
          <SurveyTile survey={survey} launcher={launcher} />
        )}
        empty={{
          icon: 'clipboard-text-search-outline',
          title: t('surveys.list.empty'),
          detail: t('surveys.list.emptyDetail'),
        }}
      />
      {arrivals.count > 0 && (
        <Button
          small
          look="claim"
          icon="arrow-up"
          label={t('surveys.list.arrivals', { count: arrivals.count })}
          onPress={() => {
            list.current?.scrollToOffset({ offset: 0 });
            reload();
          }}
          style={styles.pill}
        />
      )}
      {launcher.sheet}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pill: { position: 'absolute', bottom: space.m, alignSelf: 'center' },
});

export default SurveyList;
