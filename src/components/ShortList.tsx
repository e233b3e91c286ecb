import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Page } from '../../contract/common';
import Body from './Body';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import Loaded from './Loaded';
import type { SkeletonProps } from './Skeleton';

interface ShortListProps<Item> extends SkeletonProps {
  query: UseQueryResult<Page<Item>>;
  empty: Omit<EmptyStateProps, 'action'>;
  /** Lays out the items, of which there is at least one. */
  children(items: Item[]): React.ReactNode;
}

/** A one-page list in a layout of its own, with its loading, empty and error states. */
const ShortList = <Item,>({
  query,
  empty,
  children,
  ...skeleton
}: ShortListProps<Item>): React.ReactNode => {
  const { t } = useTranslation();
  return (
    <Body onRefresh={query.refetch}>
      <Loaded query={query} {...skeleton}>
        {({ items }) =>
          items.length > 0 ? (
            children(items)
          ) : (
            <EmptyState
              {...empty}
              action={{
                label: t('common.refresh'),
                busy: query.isFetching,
                onPress: query.refetch,
              }}
            />
          )
        }
      </Loaded>
    </Body>
  );
};

export default ShortList;
