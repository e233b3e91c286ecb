import { millisecondsInDay } from 'date-fns/constants';
import { jwtDecode } from 'jwt-decode';
import { accountRoutes } from '../../contract/accounts/routes';
import { TOKEN_DAYS } from '../../contract/accounts/rules';
import type { Me } from '../../contract/accounts/schemas';
import {
  loadAccountStores,
  resetAccountStores,
} from '../libs/stores/account-store';
import { useSessionStore } from '../libs/stores/session.store';
import { ApiError } from '../libs/utils/api-error.utils';
import { serverNow } from '../libs/utils/server-time.utils';
import { callApi } from './api.service';
import { forgetToken, readToken, saveToken } from './keychain.service';
import { adoptLanguage, forgetUnsentLanguage } from './language.service';
import { queryClient, restoreCache, updateCached } from './query.service';
import {
  finishRevocation,
  pursueRevocation,
  revoke,
} from './revocation.service';
import { accountStorage } from './storage.service';
import { toastError } from './toast.service';

const OWNER_KEY = 'owner';
const RENEW_AFTER_DAYS = 7;

let leavingByChoice = false;

const wipeAccountData = async (): Promise<void> => {
  queryClient.clear();
  resetAccountStores();
  await accountStorage.clear();
};

// A refused token leaves drafts in place, for when the same member signs in again.
useSessionStore.subscribe((now, before) => {
  if (before.token && !now.token) {
    queryClient.clear();
    if (!leavingByChoice) {
      forgetToken();
      toastError(new ApiError('signed_out'));
    }
  }
});

export const restoreSession = async (): Promise<void> => {
  pursueRevocation();
  const [token] = await Promise.all([
    // The iOS keychain outlives an uninstall; the rest of the account does not.
    accountStorage.getItem(OWNER_KEY).then(readToken),
    restoreCache(),
    loadAccountStores(),
  ]);
  if (token) {
    useSessionStore.setState({ token });
  }
};

export const beginSession = async (token: string): Promise<void> => {
  // The new token takes the place of one that may be waiting to be ended.
  await finishRevocation();
  const me = await callApi(accountRoutes.me, {}, { token });
  if ((await accountStorage.getItem(OWNER_KEY)) !== me.id) {
    await wipeAccountData();
    await accountStorage.setItem(OWNER_KEY, me.id);
  }
  await saveToken(me.id, token);
  await adoptLanguage(me);
  updateCached(accountRoutes.me, {}, () => me);
  useSessionStore.setState({ token });
};

const daysLeft = (token: string): number =>
  ((jwtDecode(token).exp ?? 0) * 1000 - serverNow().getTime()) /
  millisecondsInDay;

export const renewTokenIfDue = async ({ id }: Me): Promise<void> => {
  const { token } = useSessionStore.getState();
  if (!token || daysLeft(token) > TOKEN_DAYS - RENEW_AFTER_DAYS) {
    return;
  }
  // Asked even for a token that looks expired, since the phone's clock may be wrong.
  const renewed = await callApi(accountRoutes.renewToken, {}).catch(() => null);
  if (useSessionStore.getState().token !== token) {
    return;
  }
  if (renewed) {
    useSessionStore.setState(renewed);
    await saveToken(id, renewed.token);
  } else if (daysLeft(token) <= 0) {
    useSessionStore.setState({ token: null });
  }
};

export const signOut = async (): Promise<void> => {
  const { token } = useSessionStore.getState();
  leavingByChoice = true;
  useSessionStore.setState({ token: null });
  leavingByChoice = false;
  await Promise.all([
    token && revoke(token),
    wipeAccountData(),
    forgetUnsentLanguage(),
  ]);
};
