import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { queryFor, refresh } from '../../services/query.service';
import { HOME_READS } from './home-reads';

const queries = HOME_READS.map(route =>
  queryFor(route, {}, { keepOffline: true }),
);

const anyFailed = (results: { isLoadingError: boolean }[]): boolean =>
  results.some(result => result.isLoadingError);

/** One retry for all the cards, which tend to fail together. */
const LoadFailure: React.FC = () => {
  const { t } = useTranslation();
  return (
    useQueries({ queries, combine: anyFailed }) && (
      <Banner
        icon="cloud-alert-outline"
        title={t('bonuses.loadFailed')}
        detail={t('common.retry')}
        onPress={() => refresh(...HOME_READS)}
      />
    )
  );
};

export default LoadFailure;
