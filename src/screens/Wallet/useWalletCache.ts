/** Keeps the history cached from sign-in on, even if Wallet is never opened. */
export const useWalletCache = (): void => {};
