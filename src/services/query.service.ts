import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  QueryClient,
  replaceEqualDeep,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { getReadableVersion } from 'react-native-device-info';
import { accountRoutes } from '../../contract/accounts/routes';
import type { Me } from '../../contract/accounts/schemas';
import { walletSchema } from '../../contract/ledger/schemas';
import type { Route, RouteInput, RouteResponse } from '../../contract/route';
import { withFirstPage } from '../libs/utils/page.utils';
import { callApi } from './api.service';
import { accountStorage } from './storage.service';

export interface ReadOptions {
  /** Also saves the answer on the device, for a cold start without a network. */
  keepOffline?: boolean;
}

// Whether the API answers decides what is offline, so no call waits for the network's say-so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 5000,
      gcTime: 24 * 3600 * 1000,
    },
    mutations: { networkMode: 'always' },
  },
});

const keyOf = (route: Route, input: object): QueryKey => [route.path, input];

export const pagedKeyOf = (route: Route, input: object): QueryKey => [
  ...keyOf(route, input),
  'pages',
];

// Answers and socket events can cross on the way, so the newer wallet wins.
queryClient.setQueryDefaults([accountRoutes.me.path], {
  structuralSharing: (cached, arrived) => {
    // Selections from the answer pass through here too, and have no version.
    const [before, after] = [cached, arrived] as (Partial<Me> | undefined)[];
    const isLate =
      (before?.walletVersion ?? 0) > (after?.walletVersion ?? Infinity);
    return replaceEqualDeep(
      before,
      isLate ? { ...after, ...walletSchema.parse(before) } : after,
    );
  },
});

/** The choices made on a read that are still being saved, oldest first. */
export const unsavedChoices = (queryKey: QueryKey): unknown[] =>
  queryClient
    .getMutationCache()
    .findAll({ mutationKey: queryKey, status: 'pending' })
    .map(({ state }) => state.variables);

export const queryFor = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  { keepOffline }: ReadOptions = {},
): {
  queryKey: QueryKey;
  queryFn(): Promise<RouteResponse<R>>;
  meta: Record<string, unknown>;
} => ({
  queryKey: keyOf(route, input),
  queryFn: async () =>
    Object.assign(
      (await callApi(route, input)) as object,
      ...unsavedChoices(keyOf(route, input)),
    ),
  meta: { keepOffline },
});

/** Fetches these reads again, for whatever input they are shown with. Resolves once they have come or failed. */
export const refresh = (...routes: Route[]): Promise<unknown> =>
  Promise.all(
    routes.map(async ({ path }) => {
      // Invalidating restarts every fetch but a first load, which may predate the change too.
      await queryClient.cancelQueries({
        queryKey: [path],
        predicate: ({ state }) => state.data === undefined,
      });
      await queryClient.invalidateQueries({ queryKey: [path] });
    }),
  );

const PACE_MS = 1000;

/** For reads that may change many times a second. Restarted at each change, a slow fetch would never finish. */
export const createPacedRefresh = (...routes: Route[]): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshSoon = (): void => {
    timer ??= setTimeout(() => {
      timer = undefined;
      if (
        routes.some(({ path }) => queryClient.isFetching({ queryKey: [path] }))
      ) {
        refreshSoon();
      } else {
        refresh(...routes);
      }
    }, PACE_MS);
  };
  return refreshSoon;
};

export const readCached = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): RouteResponse<R> | undefined =>
  queryClient.getQueryData(keyOf(route, input));

/** When the cached answer arrived, in epoch milliseconds. */
export const cachedAt = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): number | undefined =>
  queryClient.getQueryState(keyOf(route, input))?.dataUpdatedAt;

export const updateCached = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  update: (
    cached: RouteResponse<R> | undefined,
  ) => RouteResponse<R> | undefined,
): void => {
  queryClient.setQueryData<unknown>(
    keyOf(route, input),
    update(readCached(route, input)),
  );
};

/** Loads the saved answers, and from then on keeps them saved. */
export const restoreCache = (): Promise<void> => {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: 'answers',
      throttleTime: 250,
    }),
    maxAge: Infinity,
    buster: getReadableVersion(),
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.keepOffline === true && query.state.data !== undefined,
      // Every page that is saved would be fetched again at each start.
      serializeData: answer => (answer.pages ? withFirstPage(answer) : answer),
    },
  });
  // A cache that cannot be read has been discarded, and the network will fill it again.
  return restored.catch(() => {});
};
