import { t } from 'i18next';
import { nanoid } from 'nanoid/non-secure';
import { getModel } from 'react-native-device-info';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import { accountRoutes } from '../../contract/accounts/routes';
import { ApiError } from '../libs/utils/api-error.utils';
import { callApi } from './api.service';
import { refresh } from './query.service';
import { toast, toastError, toastSuccess } from './toast.service';

const PHONE_FAULTS: Record<string, 'missing' | 'exists' | 'unsupported'> = {
  NoCredentials: 'missing',
  CredentialAlreadyExists: 'exists',
  NoCreateOption: 'unsupported',
  NotSupported: 'unsupported',
};

export const supportsPasskeys = (): boolean => Passkey.isSupported();

/** Resolves to a token. */
export const provePasskey = async (): Promise<string> => {
  const options = await callApi(accountRoutes.startPasskeySignIn, {});
  const { token } = await callApi(accountRoutes.signInWithPasskey, {
    body: {
      challenge: options.challenge,
      credential: await Passkey.get(options),
    },
  });
  return token;
};

export const addPasskey = async (): Promise<void> => {
  // After a lost answer, the same key would bring back a challenge that may have expired.
  const options = await callApi(
    accountRoutes.startPasskey,
    {},
    { idempotencyKey: nanoid() },
  );
  await callApi(accountRoutes.addPasskey, {
    body: {
      challenge: options.challenge,
      credential: await Passkey.create(options),
      deviceName: getModel(),
    },
  }).finally(() => refresh(accountRoutes.passkeys));
  toastSuccess(t('accounts.passkeys.added'));
};

/** Closing the system's prompt is a choice, not an error. */
export const toastPasskeyError = (error: unknown, retry: () => void): void => {
  const fault = (error as PasskeyError).error;
  if (error instanceof ApiError) {
    toastError(error, retry);
  } else if (fault !== 'UserCancelled') {
    toast({
      kind: 'error',
      title: t(`accounts.passkeys.${PHONE_FAULTS[fault] ?? 'failed'}`),
    });
  }
};
