import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Page } from '../../contract/common';
import type { PagedQuery } from '../libs/hooks/useApi';
import { usePullToRefresh } from '../libs/hooks/usePullToRefresh';
import { space } from '../libs/theme';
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

  return (
    <FlatList
      {...list}
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !flush && styles.spaced]}
      refreshControl={usePullToRefresh(reload)}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isError &&
        query.fetchNextPage()
      }
      ListHeaderComponent={
        header ? (
          <Column gap="m" style={flush && styles.header}>
            {header}
          </Column>
        ) : undefined
      }
      ListEmptyComponent={
        <Loaded query={query}>
          {() => (
            <EmptyState
              action={{ label: t('common.refresh'), onPress: reload }}
              {...empty}
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton rows={1} />}
          {query.isFetchNextPageError && (
            <Button
              look="quiet"
              label={t('common.retry')}
              onPress={query.fetchNextPage}
            />
          )}
        </>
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
