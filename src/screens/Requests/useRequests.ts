import type { Page } from '../../../contract/common';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import { usePagedApi, type PagedQuery } from '../../libs/hooks/useApi';

/** The member's requests, newest first. */
export const useRequests = (): PagedQuery<Page<WithdrawalSummary>> =>
  usePagedApi(payoutRoutes.list, { query: {} }, { keepOffline: true });
