import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { useApi } from '../../libs/hooks/useApi';
import { earnTab } from '../../libs/utils/tabs.utils';
import { queryClient } from '../../services/query.service';
import NextBest from './NextBest';
import ResumeBanner from './ResumeBanner';
import { useLauncher } from './useLauncher';

// Arrivals never swap the tile under a thumb, so it catches up when Home comes to the front.
const catchUp = (): void =>
  [surveyRoutes.list, surveyRoutes.matches].forEach(({ path }) =>
    queryClient.refetchQueries(
      { queryKey: [path], type: 'active', stale: true },
      { cancelRefetch: false },
    ),
  );

const BestSurvey: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const launcher = useLauncher();
  const matches = useApi(surveyRoutes.matches, {}).data;
  useFocusEffect(catchUp);
  return (
    <>
      {matches?.unfinished?.status === 'started' && (
        <ResumeBanner attempt={matches.unfinished} />
      )}
      <NextBest
        launcher={launcher}
        title={t('surveys.best')}
        link={{
          label:
            matches && matches.count > 1 && !matches.hasMore
              ? t('surveys.seeAllOf', { total: matches.count })
              : t('surveys.seeAll'),
          onPress: () => navigation.navigate('Tabs', earnTab('surveys')),
        }}
      />
      {launcher.sheet}
    </>
  );
};

export default BestSurvey;
