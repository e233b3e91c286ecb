import { payoutRoutes } from '../../../contract/payouts/routes';
import { isOpen } from '../../../contract/payouts/rules';
import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import { usePagedApi } from '../../libs/hooks/useApi';

export const useOpenRequest = (): WithdrawalSummary | undefined =>
  usePagedApi(
    payoutRoutes.list,
    { query: {} },
    { keepOffline: true },
  ).data?.pages[0]?.items.find(request => isOpen(request.status));
