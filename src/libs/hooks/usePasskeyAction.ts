import { useMutation } from '@tanstack/react-query';
import { toastPasskeyError } from '../../services/passkey.service';

/** Runs work that shows the system's passkey prompt. Spread the result on its button. */
export const usePasskeyAction = (
  work: () => Promise<unknown>,
): { onPress(): void; busy: boolean } => {
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: (error): void => toastPasskeyError(error, () => mutate()),
  });
  return { onPress: () => mutate(), busy: isPending };
};
