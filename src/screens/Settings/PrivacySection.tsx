import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import MenuRow from '../../components/MenuRow';
import Points from '../../components/Points';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import { openLegalPage } from '../../services/link.service';
import DeletionSheet from './DeletionSheet';

const PrivacySection: React.FC = () => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'sharing' | 'deletion'>();
  const close = (): void => setSheet(undefined);
  const leavesApp = <Icon name="open-in-new" size={20} tone="muted" />;
  return (
    <View>
      <SectionTitle title={t('accounts.settings.privacy')} />
      <MenuRow
        icon="share-variant-outline"
        label={t('accounts.sharing.title')}
        onPress={() => setSheet('sharing')}
      />
      <MenuRow
        icon="shield-lock-outline"
        label={t('accounts.settings.privacyPolicy')}
        trailing={leavesApp}
        onPress={() => openLegalPage('privacyUrl')}
      />
      <MenuRow
        icon="file-document-outline"
        label={t('accounts.settings.terms')}
        trailing={leavesApp}
        onPress={() => openLegalPage('termsUrl')}
      />
      <MenuRow
        icon="trash-can-outline"
        tone="bad"
        label={t('accounts.deletion.title')}
        onPress={() => setSheet('deletion')}
      />
      {sheet === 'sharing' && (
        <Sheet
          title={t('accounts.sharing.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Points
            points={[
              ['share-variant-outline', t('accounts.sharing.shared')],
              ['email-off-outline', t('accounts.sharing.withheld')],
              ['bank-outline', t('accounts.sharing.payouts')],
              ['map-marker-outline', t('accounts.sharing.location')],
            ]}
          />
        </Sheet>
      )}
      {sheet === 'deletion' && <DeletionSheet onClose={close} />}
    </View>
  );
};

export default PrivacySection;
