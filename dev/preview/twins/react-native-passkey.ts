import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';

const PHONE_ERRORS: Record<string, string> = {
  NotAllowedError: 'UserCancelled',
  InvalidStateError: 'CredentialAlreadyExists',
};

const failAsPhone = ({ name, message }: Error): Promise<never> =>
  Promise.reject({ error: PHONE_ERRORS[name] ?? 'RequestFailed', message });

export const Passkey = {
  isSupported: browserSupportsWebAuthn,
  create: (
    optionsJSON: PublicKeyCredentialCreationOptionsJSON,
  ): Promise<object> => startRegistration({ optionsJSON }).catch(failAsPhone),
  get: (optionsJSON: PublicKeyCredentialRequestOptionsJSON): Promise<object> =>
    startAuthentication({ optionsJSON }).catch(failAsPhone),
};
