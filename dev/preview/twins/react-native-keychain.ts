// In sessionStorage, so that each browser tab keeps its own sign-in.
const KEY = 'keychain';

export const ACCESSIBLE = {};

export const getGenericPassword = async (): Promise<unknown> =>
  JSON.parse(sessionStorage.getItem(KEY) ?? 'false');

export const setGenericPassword = async (
  username: string,
  password: string,
): Promise<void> =>
  sessionStorage.setItem(KEY, JSON.stringify({ username, password }));

export const resetGenericPassword = async (): Promise<void> =>
  sessionStorage.removeItem(KEY);
