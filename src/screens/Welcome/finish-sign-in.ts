import { usePasskeyOfferStore } from '../../libs/stores/passkey-offer.store';
import { beginSession } from '../../services/session.service';
import { toastError } from '../../services/toast.service';

/** The code or passkey is spent by now, so a retry repeats only this step. */
export const finishSignIn = (
  token: string,
  { isNewcomer = false }: { isNewcomer?: boolean } = {},
): Promise<void> =>
  beginSession(token).then(
    () => usePasskeyOfferStore.setState({ due: isNewcomer }),
    (error: unknown) =>
      toastError(error, () => finishSignIn(token, { isNewcomer })),
  );
