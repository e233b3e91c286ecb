import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { useApi, usePagedApi } from '../../libs/hooks/useApi';

/**
 * Keeps the history, graph and rate cached from sign-in on, even if Wallet is
 * never opened. Returns the function that fetches them again.
 */
export const useWalletCache = (): (() => Promise<unknown>) => {
  // A query renders again only for the properties that were read, and `refetch` never changes.
  const refetches = [
    usePagedApi(ledgerRoutes.history, { query: {} }, { keepOffline: true }),
    useApi(ledgerRoutes.earnings, {}, { keepOffline: true }),
    useApi(
      payoutRoutes.localRate,
      {},
      { keepOffline: true, refetchEverySeconds: 3600 },
    ),
  ].map(query => query.refetch);
  return () => Promise.all(refetches.map(refetch => refetch()));
};
