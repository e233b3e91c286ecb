import { isCurrent } from '../../../contract/payouts/rules';
import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import { useMe } from '../../libs/hooks/useMe';
import { useRequests } from './useRequests';

export const useOpenRequest = (): WithdrawalSummary | undefined => {
  const lockedAt = useMe(me => me.deletionRequestedAt);
  const { data } = useRequests();
  return data?.pages[0]?.items.find(request => isCurrent(request, lockedAt));
};
