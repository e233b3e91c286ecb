import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedPasskey } from '../../../contract/accounts/passkey-routes';
import { accountRoutes } from '../../../contract/accounts/routes';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import Disc from '../../components/Disc';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useAction } from '../../libs/hooks/useAction';
import { useFormat } from '../../libs/hooks/useFormat';
import { dropListed } from '../../services/cached-lists.service';

interface PasskeyCardProps {
  passkey: SavedPasskey;
}

const PasskeyCard: React.FC<PasskeyCardProps> = ({
  passkey: { id, deviceName, createdAt, lastUsedAt },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const removal = useAction(accountRoutes.removePasskey, {
    refreshes: [accountRoutes.passkeys],
    onDone: () => dropListed(accountRoutes.passkeys, id),
  });
  const label = t('accounts.passkeys.remove');

  return (
    <Card>
      <Row gap="m">
        <Disc icon="key-variant" size={44} />
        <Column fill>
          <Label variant="control">{deviceName}</Label>
          <Label variant="note" tone="muted">
            {lastUsedAt
              ? t('accounts.passkeys.usedOn', { date: format.date(lastUsedAt) })
              : t('accounts.passkeys.addedOn', {
                  date: format.date(createdAt),
                })}
          </Label>
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={label}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <Dialog
          title={label}
          message={t('accounts.passkeys.removeDetail', { device: deviceName })}
          actions={[
            {
              label,
              look: 'danger',
              needsNetwork: true,
              busy: removal.busy,
              onPress: () => removal.run({ params: { id } }),
            },
          ]}
          onClose={close}
        />
      )}
    </Card>
  );
};

export default PasskeyCard;
