import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import { usePasskeyAction } from '../../libs/hooks/usePasskeyAction';
import { usePasskeyOfferStore } from '../../libs/stores/passkey-offer.store';
import { addPasskey, supportsPasskeys } from '../../services/passkey.service';

const dismiss = (): void => usePasskeyOfferStore.setState({ due: false });

/** Shown once, over Home, after the first sign-in. */
const PasskeyOffer: React.FC = () => {
  const { t } = useTranslation();
  const due = usePasskeyOfferStore(state => state.due);
  const adding = usePasskeyAction(() => addPasskey().then(dismiss));
  const title = t('accounts.passkeys.offer');
  return (
    due &&
    supportsPasskeys() && (
      <Sheet
        hideTitle
        title={title}
        onClose={dismiss}
        footer={
          <>
            <Button label={t('accounts.passkeys.add')} {...adding} />
            <Button
              look="outline"
              label={t('accounts.passkeys.later')}
              onPress={dismiss}
            />
          </>
        }
      >
        <EmptyState
          icon="fingerprint"
          title={title}
          detail={t('accounts.passkeys.about')}
        />
      </Sheet>
    )
  );
};

export default PasskeyOffer;
