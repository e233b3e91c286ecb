import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import Button from '../../components/Button';
import Points from '../../components/Points';
import Sheet from '../../components/Sheet';
import { useAction } from '../../libs/hooks/useAction';
import { updateCached } from '../../services/query.service';
import LostBalance from './LostBalance';

interface DeletionSheetProps {
  onClose(): void;
}

const DeletionSheet: React.FC<DeletionSheetProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const request = useAction(accountRoutes.requestDeletion, {
    refreshes: [accountRoutes.me],
    onDone: deletion => {
      updateCached(accountRoutes.deletion, {}, () => deletion);
      updateCached(
        accountRoutes.me,
        {},
        me => me && { ...me, deletionRequestedAt: deletion.requestedAt },
      );
    },
  });
  return (
    <Sheet
      title={t('accounts.deletion.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            needsNetwork
            look="danger"
            label={t('accounts.deletion.confirm')}
            busy={request.busy}
            onPress={() => request.run({})}
          />
          <Button label={t('accounts.deletion.keep')} onPress={onClose} />
        </>
      }
    >
      <LostBalance />
      <Points
        points={[
          ['lock-outline', t('accounts.deletion.locks')],
          ['trash-can-outline', t('accounts.deletion.erases')],
          ['undo', t('accounts.deletion.undo')],
        ]}
      />
    </Sheet>
  );
};

export default DeletionSheet;
