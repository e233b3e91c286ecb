import { useMutation } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '../../../contract/route';
import { asApiError, type ApiError } from '../../libs/utils/api-error.utils';
import { callApi } from '../../services/api.service';
import { readImages, timeoutFor } from '../../services/images.service';

interface Sending<R extends Route> {
  /** `inputOf` is given the files' contents. */
  send(
    imageUris: string[],
    inputOf: (images: string[]) => RouteInput<R>,
    idempotencyKey?: string,
  ): void;
  busy: boolean;
}

/** Like `useAction`, for a write that may carry images and so needs longer. */
export const useSending = <R extends Route>(
  route: R,
  on: {
    done(response: RouteResponse<R>, input: RouteInput<R>): unknown;
    error(error: ApiError): void;
  },
): Sending<R> => {
  const { mutate, isPending } = useMutation({
    mutationFn: async ([uris, inputOf, idempotencyKey]: Parameters<
      Sending<R>['send']
    >) => {
      const input = inputOf(await readImages(uris));
      await on.done(
        await callApi(route, input, {
          idempotencyKey,
          timeoutMs: timeoutFor(uris),
        }),
        input,
      );
    },
    onError: error => on.error(asApiError(error)),
  });
  return { send: (...write) => mutate(write), busy: isPending };
};
