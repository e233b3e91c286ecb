import { createAccountStore } from './account-store';

/** Due from the first sign-in until the member answers it. */
export const usePasskeyOfferStore = createAccountStore('passkey-offer', {
  due: false,
});
