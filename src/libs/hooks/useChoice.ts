import { hashKey, useMutation } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '../../../contract/route';
import {
  queryFor,
  readCached,
  refresh,
  unsavedChoices,
  updateCached,
} from '../../services/query.service';
import { toastError } from '../../services/toast.service';

/**
 * Changes fields of a read at once, and saves them behind the scenes. Choices
 * are saved in the order they were made, and one that fails is taken back.
 */
export const useChoice = <
  R extends Route,
  Choice extends Partial<RouteResponse<R>>,
>(
  read: R,
  input: RouteInput<R>,
  save: (choice: Choice) => Promise<unknown>,
): ((choice: Choice) => void) => {
  const { queryKey } = queryFor(read, input);
  const isLast = (): boolean => unsavedChoices(queryKey).length === 1;

  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    mutationFn: (choice: Choice) => save(choice),
    onMutate: choice => {
      const before = readCached(read, input);
      updateCached(read, input, shown => shown && { ...shown, ...choice });
      return before;
    },
    onError: (error, choice, before): void => {
      if (isLast()) {
        updateCached(read, input, () => before);
        toastError(error, () => mutate(choice));
      }
    },
    onSettled: () => {
      if (isLast()) {
        refresh(read);
      }
    },
  });
  return mutate;
};
