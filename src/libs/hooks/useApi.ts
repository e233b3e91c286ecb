import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../contract/common';
import type {
  LooseInput,
  Route,
  RouteInput,
  RouteResponse,
} from '../../../contract/route';
import { callApi } from '../../services/api.service';
import {
  pagedKeyOf,
  queryFor,
  type ReadOptions,
} from '../../services/query.service';

interface Options extends ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while one for new input loads. */
  keepPrevious?: boolean;
  refetchEverySeconds?: number;
}

const behaviourOf = ({
  enabled,
  keepPrevious,
  refetchEverySeconds,
}: Options) => ({
  enabled,
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  refetchInterval: refetchEverySeconds && refetchEverySeconds * 1000,
});

/** Reads a route. The answer is cached, and fetched again on reconnecting or returning to the app. */
export const useApi = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options & {
    /** What a list already knows of it. It shows until the answer comes. */
    startWith?(): RouteResponse<R> | undefined;
  } = {},
): UseQueryResult<RouteResponse<R>> =>
  useQuery({
    ...queryFor(route, input, options),
    ...behaviourOf(options),
    initialData: options.startWith,
    initialDataUpdatedAt: 0,
  });

export type PagedQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;

/** Reads a list route a page at a time, through its `cursor`. */
export const usePagedApi = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options = {},
): PagedQuery<RouteResponse<R>> =>
  useInfiniteQuery({
    queryKey: pagedKeyOf(route, input),
    queryFn: ({ pageParam: cursor }) =>
      callApi(route, {
        ...input,
        query: { ...((input as LooseInput).query as object), cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => (page as Page<unknown>).nextCursor,
    meta: { keepOffline: options.keepOffline },
    ...behaviourOf(options),
  });
