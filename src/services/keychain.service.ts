import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const saveToken = (holder: string, token: string): Promise<unknown> =>
  setGenericPassword(holder, token, {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

/** The one saved token, if it was saved for this holder. */
export const readToken = async (
  holder: string | null,
): Promise<string | null> => {
  // A keystore restored from another phone cannot be read.
  const saved = await getGenericPassword().catch(() => false as const);
  return saved && saved.username === holder ? saved.password : null;
};

export const forgetToken = (): Promise<unknown> => resetGenericPassword();
