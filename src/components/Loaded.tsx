import { useTranslation } from 'react-i18next';
import { describeError } from '../libs/utils/api-error.utils';
import Banner from './Banner';
import EmptyState from './EmptyState';
import Skeleton, { type SkeletonProps } from './Skeleton';

interface LoadedProps<Data> extends SkeletonProps {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  /** For one card among others: its error takes a line, not the screen. */
  compact?: boolean;
  children(data: Data): React.ReactNode;
}

/** A skeleton, then the data or an error with retry. Cached data wins over an error. */
const Loaded = <Data,>({
  query,
  compact,
  children,
  ...skeleton
}: LoadedProps<Data>): React.ReactNode => {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <Skeleton rows={compact ? 1 : undefined} {...skeleton} />;
  }
  return compact ? (
    <Banner
      look="plain"
      icon="refresh"
      title={t('common.loadFailed')}
      detail={t('common.retry')}
      onPress={query.refetch}
    />
  ) : (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      detail={describeError(query.error)}
      action={{
        label: t('common.retry'),
        busy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
};

export default Loaded;
