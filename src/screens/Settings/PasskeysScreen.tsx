import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import Body from '../../components/Body';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useApi } from '../../libs/hooks/useApi';
import { usePasskeyAction } from '../../libs/hooks/usePasskeyAction';
import { addPasskey } from '../../services/passkey.service';
import PasskeyCard from './PasskeyCard';

const PasskeysScreen: React.FC = () => {
  const { t } = useTranslation();
  const passkeys = useApi(accountRoutes.passkeys, {});
  const adding = usePasskeyAction(addPasskey);
  const about = t('accounts.passkeys.about');
  return (
    <Screen
      title={t('accounts.passkeys.title')}
      footer={
        <Button
          needsNetwork
          icon="plus"
          label={t('accounts.passkeys.add')}
          {...adding}
        />
      }
    >
      <Body onRefresh={passkeys.refetch}>
        <Loaded query={passkeys} rows={2} rowHeight={72}>
          {({ items }) =>
            items.length > 0 ? (
              <>
                <Label tone="muted">{about}</Label>
                {items.map(passkey => (
                  <PasskeyCard key={passkey.id} passkey={passkey} />
                ))}
              </>
            ) : (
              <EmptyState
                icon="fingerprint"
                title={t('accounts.passkeys.none')}
                detail={about}
              />
            )
          }
        </Loaded>
      </Body>
    </Screen>
  );
};

export default PasskeysScreen;
