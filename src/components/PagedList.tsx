import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Page } from '../../contract/common';
import type { PagedQuery } from '../libs/hooks/useApi';
import { usePullToRefresh } from '../libs/hooks/usePullToRefresh';
import { useIsOnline } from '../libs/stores/connection.store';
import { space } from '../libs/theme';
import { dropLaterPages } from '../services/cached-lists.service';
import Button from './Button';
import Column from './Column';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import Loaded from './Loaded';
import Skeleton from './Skeleton';

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'numColumns' | 'columnWrapperStyle'
> {
  query: PagedQuery<Page<Item>>;
  /** `previous` lets a row start a new day or section. */
  renderItem(item: Item, previous: Item | undefined): React.ReactElement;
  /** Its action is Refresh unless given. */
  empty: EmptyStateProps;
  header?: React.ReactNode;
  /** For rows that bring their own spacing. */
  flush?: boolean;
  /** Replaces what a pull does, which is to fetch the list again. */
  onRefresh?(): Promise<unknown>;
  ref?: React.Ref<FlatList<Item>>;
}

// Fills the screen, so that a filter in the header stays under the thumb while its list loads.
const SKELETON_ROWS = 8;

/** A virtualised list with its loading, empty and error states, that fetches the next page near its end. */
const PagedList = <Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  flush,
  onRefresh,
  ...list
}: PagedListProps<Item>): React.ReactNode => {
  const { t } = useTranslation();
  const pages = query.data?.pages;
  // A list that changed between two pages can hold an item twice.
  const items = useMemo(
    () => [
      ...new Map(
        pages?.flatMap(page => page.items).map(item => [item.id, item]),
      ).values(),
    ],
    [pages],
  );
  const reload = onRefresh ?? (() => query.refetch());

  // A refetch on its way is waited for, since cancelling it would lose its news.
  const loadMore = async (): Promise<void> => {
    const { data, hasNextPage, isError } = await query.fetchNextPage({
      cancelRefetch: false,
    });
    if (hasNextPage && !isError && data?.pages.length === pages?.length) {
      await loadMore();
    }
  };

  const isOnline = useIsOnline();
  const shorten = (): void => {
    if (isOnline && query.data && query.data.pages.length > 1) {
      dropLaterPages(query.data);
    }
  };
  const onLeave = useEffectEvent(shorten);
  useEffect(() => () => onLeave(), []);

  return (
    <FlatList
      {...list}
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !flush && styles.spaced]}
      refreshControl={usePullToRefresh(reload)}
      onScroll={({ nativeEvent }) =>
        nativeEvent.contentOffset.y <= 0 && shorten()
      }
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isError && loadMore()}
      ListHeaderComponent={
        header ? (
          <Column gap="m" style={flush && styles.header}>
            {header}
          </Column>
        ) : undefined
      }
      ListEmptyComponent={
        <Loaded
          query={query}
          rows={SKELETON_ROWS}
          tiles={list.numColumns === 2}
        >
          {() => (
            <EmptyState
              action={{
                label: t('common.refresh'),
                busy: query.isFetching,
                onPress: reload,
              }}
              {...empty}
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <>
            {query.isFetching && <Skeleton rows={1} />}
            {query.isError && !query.isFetching && (
              <Button
                look="quiet"
                label={t('common.retry')}
                onPress={loadMore}
              />
            )}
          </>
        ) : undefined
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.l },
  spaced: { gap: space.m },
  header: { marginBottom: space.s },
});

export default PagedList;
