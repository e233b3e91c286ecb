import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { useAction } from '../../libs/hooks/useAction';
import { OUTDATED_BY_REQUESTS, cacheRequest } from './useCashOut';

interface CancelRequestProps {
  id: string;
}

const CancelRequest: React.FC<CancelRequestProps> = ({ id }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useAction(payoutRoutes.cancel, {
    refreshes: OUTDATED_BY_REQUESTS,
    onDone: cacheRequest,
  });
  const button = {
    look: 'danger',
    label: t('payouts.cancel.action'),
    needsNetwork: true,
  } as const;
  const confirm = (): void => {
    setAsking(false);
    cancel.run({ params: { id } });
  };
  return (
    <>
      <Button
        {...button}
        fill
        busy={cancel.busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('payouts.cancel.question')}
          message={t('payouts.cancel.detail')}
          actions={[{ ...button, onPress: confirm }]}
          closeLabel={t('payouts.cancel.keep')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default CancelRequest;
