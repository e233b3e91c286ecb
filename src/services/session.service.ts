import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { accountRoutes } from '../../contract/accounts/routes';
import {
  loadAccountStores,
  resetAccountStores,
} from '../libs/stores/account-store';
import { useSessionStore } from '../libs/stores/session.store';
import { callApi } from './api.service';
import { queryClient, restoreCache, updateCached } from './query.service';
import { accountStorage } from './storage.service';

const OWNER_KEY = 'owner';

const wipeAccountData = async (): Promise<void> => {
  queryClient.clear();
  await resetAccountStores();
  await accountStorage.clear();
};

// A refused token leaves drafts in place, for when the same member signs in again.
useSessionStore.subscribe((now, before) => {
  if (before.token && !now.token) {
    resetGenericPassword();
    queryClient.clear();
  }
});

export const restoreSession = async (): Promise<void> => {
  const [credentials, owner] = await Promise.all([
    // A keystore restored from another phone cannot be read.
    getGenericPassword().catch(() => false as const),
    accountStorage.getItem(OWNER_KEY),
    restoreCache(),
    loadAccountStores(),
  ]);
  // The iOS keychain outlives an uninstall; the rest of the account does not.
  if (credentials && credentials.username === owner) {
    useSessionStore.setState({ token: credentials.password });
  }
};

export const beginSession = async (token: string): Promise<void> => {
  const me = await callApi(accountRoutes.me, {}, { token });
  if ((await accountStorage.getItem(OWNER_KEY)) !== me.id) {
    await wipeAccountData();
    await accountStorage.setItem(OWNER_KEY, me.id);
  }
  await setGenericPassword(me.id, token, {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  updateCached(accountRoutes.me, {}, () => me);
  useSessionStore.setState({ token });
};

export const signOut = async (): Promise<void> => {
  callApi(accountRoutes.signOut, {}).catch(() => {});
  useSessionStore.setState({ token: null });
  await wipeAccountData();
};
