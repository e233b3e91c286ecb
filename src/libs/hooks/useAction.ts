import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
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
  const underWay = useRef(new Set<string>());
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
    onSettled: (_response, _error, input) => {
      underWay.current.delete(JSON.stringify(input));
      refresh(...refreshes);
    },
  });

  // A double tap can land before `busy` has disabled the button.
  const run = (input: RouteInput<R>): void => {
    const write = JSON.stringify(input);
    if (!underWay.current.has(write)) {
      underWay.current.add(write);
      mutate(input);
    }
  };
  return { run, busy: isPending };
};
