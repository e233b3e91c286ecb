import {
  MutationCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import axios from 'axios';
import { getGenericPassword } from 'react-native-keychain';
import { accountRoutes } from '../../../contract/accounts/routes';
import type { Me } from '../../../contract/accounts/schemas';
import { SERVER_TIME_HEADER } from '../../../contract/headers';
import { apiClient } from '../../api-client';

export type Account = Me & { token: string };

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 1000 },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled: () => queryClient.invalidateQueries(),
  }),
});

export const call = apiClient('');

export const readServerTime = async (): Promise<Date> =>
  new Date(Number((await axios.get('/health')).headers[SERVER_TIME_HEADER]));

export const useServerTime = (): UseQueryResult<Date> =>
  useQuery({ queryKey: ['time'], queryFn: readServerTime });

/** Whoever is signed in on the phone, whose keychain this tab shares. */
export const useAccount = (): Account | null | undefined =>
  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const credentials = await getGenericPassword();
      if (!credentials) {
        return null;
      }
      const token = credentials.password;
      return { ...(await apiClient('', token)(accountRoutes.me)), token };
    },
  }).data;
