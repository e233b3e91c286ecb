import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { useApi, usePagedApi } from '../../libs/hooks/useApi';

/** Keeps the history, graph and rate cached from sign-in on, even if Wallet is never opened. */
export const useWalletCache = (): void => {
  usePagedApi(ledgerRoutes.history, { query: {} }, { keepOffline: true });
  useApi(ledgerRoutes.earnings, {}, { keepOffline: true });
  useApi(
    payoutRoutes.localRate,
    {},
    { keepOffline: true, refetchEverySeconds: 3600 },
  );
};
