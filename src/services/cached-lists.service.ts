import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../contract/common';
import type { Route, RouteResponse } from '../../contract/route';
import { withFirstPage } from '../libs/utils/page.utils';
import { queryClient } from './query.service';

type Id = string | number;
type AnyPage = Page<{ id: Id }>;
/** A list route is cached whole by `useApi`, and in pages by `usePagedApi`. */
type CachedList = AnyPage | InfiniteData<AnyPage>;
type ItemOf<R extends Route> =
  RouteResponse<R> extends Page<infer Item> ? Item : never;

export const findListed = <R extends Route>(
  { path }: R,
  id: Id,
): ItemOf<R> | undefined =>
  queryClient
    .getQueriesData<CachedList>({ queryKey: [path] })
    .flatMap(([, list]) =>
      list && 'pages' in list ? list.pages : (list ?? []),
    )
    .flatMap(page => page.items)
    .find(item => item.id === id) as ItemOf<R> | undefined;

export const dropListed = ({ path }: Route, id: Id): void => {
  const without = (page: AnyPage): AnyPage => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  });
  queryClient.setQueriesData<CachedList>({ queryKey: [path] }, list =>
    list && 'pages' in list
      ? { ...list, pages: list.pages.map(without) }
      : list && without(list),
  );
};

/** Pages are fetched again one after another, so each that is kept delays the news on the first. */
export const dropLaterPages = (list: InfiniteData<unknown>): void => {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({
    predicate: ({ state }) => state.data === list,
  })) {
    queryClient.setQueryData(query.queryKey, withFirstPage(list), {
      updatedAt: query.state.dataUpdatedAt,
    });
  }
};
