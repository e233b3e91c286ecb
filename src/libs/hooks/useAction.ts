import { useMutation } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '../../../contract/route';
import { callApi } from '../../services/api.service';
import { refresh } from '../../services/query.service';
import { toastError } from '../../services/toast.service';
import { asApiError, type ApiError } from '../utils/api-error.utils';

interface Options<R extends Route> {
  /** The reads that this write outdates. */
  refreshes?: Route[];
  onDone?(response: RouteResponse<R>, input: RouteInput<R>): unknown;
  /** Return true to show the error yourself instead of in a toast. */
  onError?(error: ApiError, input: RouteInput<R>): boolean | void;
}

export interface Action<R extends Route> {
  run(input: RouteInput<R>): void;
  busy: boolean;
}

/** Calls a write route. A refusal becomes a translated toast, and a timeout offers a safe retry. */
export const useAction = <R extends Route>(
  route: R,
  { refreshes = [], onDone, onError }: Options<R> = {},
): Action<R> => {
  const { mutate, isPending } = useMutation<
    RouteResponse<R>,
    Error,
    RouteInput<R>
  >({
    mutationFn: input => callApi(route, input),
    onSuccess: (response, input) => onDone?.(response, input),
    onError: (error, input): void => {
      if (onError?.(asApiError(error), input) !== true) {
        toastError(error, () => mutate(input));
      }
    },
    // A refusal often means that what the screen shows is stale, too.
    onSettled: () => refresh(...refreshes),
  });
  return { run: mutate, busy: isPending };
};
