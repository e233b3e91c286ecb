import { accountRoutes } from '../../contract/accounts/routes';
import { asApiError } from '../libs/utils/api-error.utils';
import { callApi } from './api.service';
import { forgetToken, readToken, saveToken } from './keychain.service';

/** Holds the token of a member who has signed out, until the server has ended it. */
const NOBODY = 'signed-out';
const RETRY_MS = 5000;

let underWay: Promise<void> | undefined;

const send = async (): Promise<void> => {
  const token = await readToken(NOBODY);
  if (token) {
    await callApi(accountRoutes.signOut, {}, { token }).catch(
      (error: unknown) => asApiError(error).isRefusal || Promise.reject(error),
    );
    await forgetToken();
  }
};

/** Rejects if a token is waiting to be ended and the server cannot be told. */
export const finishRevocation = (): Promise<void> =>
  (underWay ??= send().finally(() => (underWay = undefined)));

export const pursueRevocation = (): void => {
  finishRevocation().catch(() => setTimeout(pursueRevocation, RETRY_MS));
};

/** Ends the token on the server, now or when it is next reachable. */
export const revoke = (token: string): Promise<void> =>
  saveToken(NOBODY, token).then(pursueRevocation);
