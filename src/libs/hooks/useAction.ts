import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Route, RouteInput, RouteResponse } from '../../../contract/route';
import { callApi } from '../../services/api.service';
import { refresh } from '../../services/query.service';
import { toastError } from '../../services/toast.service';
import { asApiError, type ApiError } from '../utils/api-error.utils';

interface Options<R extends Route> {
  /** The reads that this write outdates. It is `busy` until they have been fetched again. */
  refreshes?: Route[];
  onDone?(response: RouteResponse<R>, input: RouteInput<R>): unknown;
  /** Called after `onDone`, once those reads show the change. */
  onShown?(): void;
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
  { refreshes = [], onDone, onShown, onError }: Options<R> = {},
): Action<R> => {
  const underWay = useRef(new Set<string>());
  const latest = useRef<RouteInput<R>>(undefined);
  const { mutate, isPending } = useMutation<
    RouteResponse<R>,
    Error,
    RouteInput<R>
  >({
    mutationFn: input => callApi(route, input),
    onSuccess: (response, input) => onDone?.(response, input),
    onError: (error, input): void => {
      if (onError?.(asApiError(error), input) !== true) {
        // The toast may outlast a second try, whose success it must not repeat.
        toastError(error, () => latest.current === input && run(input));
      }
    },
    // A refusal often means that what the screen shows is stale, too.
    onSettled: async (_response, error, input) => {
      underWay.current.delete(JSON.stringify(input));
      const reading = refresh(...refreshes);
      // Without an answer, the retry must not wait for reads that will fail too.
      if (!error || asApiError(error).isRefusal) {
        await reading;
      }
      if (!error) {
        onShown?.();
      }
    },
  });

  // A double tap can land before `busy` has disabled the button.
  const run = (input: RouteInput<R>): void => {
    const write = JSON.stringify(input);
    if (!underWay.current.has(write)) {
      underWay.current.add(write);
      latest.current = input;
      mutate(input);
    }
  };
  return { run, busy: isPending };
};
