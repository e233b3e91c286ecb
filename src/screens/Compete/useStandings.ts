import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '../../../contract/route';
import { useApi } from '../../libs/hooks/useApi';

/** Reads a ranking again and again while it is in front, since no event tells of others' earnings. */
export const useStandings = <R extends Route>(
  route: R,
  input: RouteInput<R>,
): UseQueryResult<RouteResponse<R>> =>
  useApi(route, input, { enabled: useIsFocused(), refetchEverySeconds: 30 });
