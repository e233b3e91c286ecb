import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { panelRoutes } from '../../partners/surveys/panels.contract';
import { devRoutes } from '../../routes.contract';
import Panel from './Panel';
import PayoutActions from './PayoutActions';
import { call, type Account } from './server';

interface PartnerPanelProps {
  account: Account | null | undefined;
}

const COINS = 500;

const REPORTS = {
  pending: { label: 'Pending', outcome: `${COINS} coins are pending` },
  confirmed: { label: 'Confirm', outcome: `${COINS} coins were confirmed` },
  reversed: { label: 'Reverse', outcome: `${COINS} coins were reversed` },
  screened_out: { label: 'Screen out', outcome: 'The member was screened out' },
};
type Report = keyof typeof REPORTS;

interface Transaction {
  transactionId: string;
  status: Report;
}

/** Whether a report is about the last transaction, rather than the start of another. */
const follows = (status: Report, last: Transaction | undefined): boolean =>
  (last?.status === 'pending' && status !== 'pending') ||
  (last?.status === 'confirmed' && status === 'reversed');

const PartnerPanel: React.FC<PartnerPanelProps> = ({ account }) => {
  const [last, setLast] = useState<Transaction>();
  const send = useMutation({
    mutationFn: (report: Transaction & { memberId: string }) =>
      call(devRoutes.callback, {
        body: {
          ...report,
          kind: 'survey',
          coins: report.status === 'screened_out' ? 0 : COINS,
        },
      }),
    onSuccess: (_verdict, report) => setLast(report),
  });
  const publish = useMutation({
    mutationFn: () => call(panelRoutes.publishOne),
  });

  const report = (memberId: string, status: Report): void =>
    send.mutate({
      memberId,
      status,
      transactionId:
        last && follows(status, last)
          ? last.transactionId
          : window.crypto.randomUUID(),
    });

  const about = account
    ? `Signed callbacks for ${account.displayName}`
    : 'Sign in to send callbacks';
  return (
    <Panel
      icon="handshake-outline"
      title="Partners"
      error={send.error ?? publish.error}
      note={<output>{last ? REPORTS[last.status].outcome : about}</output>}
    >
      <div className="actions">
        <span>{COINS}-coin survey</span>
        {(Object.keys(REPORTS) as Report[]).map(status => (
          <button
            key={status}
            disabled={
              !account ||
              send.isPending ||
              (status === 'reversed' && !follows(status, last))
            }
            onClick={() => account && report(account.id, status)}
          >
            {REPORTS[status].label}
          </button>
        ))}
      </div>
      <div className="actions">
        <span>Survey feed</span>
        <button disabled={publish.isPending} onClick={() => publish.mutate()}>
          {publish.isSuccess
            ? 'Published. Send another'
            : 'Publish a new survey'}
        </button>
      </div>
      {account && <PayoutActions account={account} />}
    </Panel>
  );
};

export default PartnerPanel;
