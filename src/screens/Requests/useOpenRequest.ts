import { payoutRoutes } from '../../../contract/payouts/routes';
import { isCurrent } from '../../../contract/payouts/rules';
import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import { usePagedApi } from '../../libs/hooks/useApi';
import { useMe } from '../../libs/hooks/useMe';

export const useOpenRequest = (): WithdrawalSummary | undefined => {
  const lockedAt = useMe(me => me.deletionRequestedAt);
  const { data } = usePagedApi(
    payoutRoutes.list,
    { query: {} },
    { keepOffline: true },
  );
  return data?.pages[0]?.items.find(request => isCurrent(request, lockedAt));
};
