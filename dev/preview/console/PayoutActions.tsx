import { useMutation, useQuery } from '@tanstack/react-query';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { isOpen } from '../../../contract/payouts/rules';
import { apiClient } from '../../api-client';
import { devPayoutRoutes } from '../../partners/payouts/routes';
import { call, type Account } from './server';

interface PayoutActionsProps {
  account: Account;
}

const OUTCOMES = [
  { status: 'paid', label: 'Pay' },
  { status: 'failed', label: 'Fail' },
] as const;

/** Shown while the member has an open withdrawal or gift card. */
const PayoutActions: React.FC<PayoutActionsProps> = ({ account }) => {
  const request = useQuery({
    queryKey: ['requests', account.id],
    queryFn: () => apiClient('', account.token)(payoutRoutes.list),
  }).data?.items.find(({ status }) => isOpen(status));
  const report = useMutation({
    mutationFn: ({ id, status }: { id: string; status: 'paid' | 'failed' }) =>
      call(devPayoutRoutes.report, { params: { id }, body: { status } }),
  });

  return (
    request && (
      <>
        <div className="actions">
          <span>Open cash-out</span>
          {OUTCOMES.map(({ status, label }) => (
            <button
              key={status}
              disabled={report.isPending}
              onClick={() => report.mutate({ id: request.id, status })}
            >
              {label}
            </button>
          ))}
        </div>
        {report.isError && report.variables.id === request.id && (
          <p role="alert">
            The provider has not received it. It may be waiting for an agent.
          </p>
        )}
      </>
    )
  );
};

export default PayoutActions;
