import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Me } from '../../../contract/accounts/schemas';
import MenuRow from '../../components/MenuRow';
import SectionTitle from '../../components/SectionTitle';
import { useCountryName } from '../../libs/hooks/useCountries';
import { useFormat } from '../../libs/hooks/useFormat';
import NameSheet from './NameSheet';

interface AccountSectionProps {
  me: Me;
}

const AccountSection: React.FC<AccountSectionProps> = ({ me }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState(false);
  return (
    <View>
      <SectionTitle title={t('accounts.settings.account')} />
      <MenuRow
        icon="account-outline"
        label={t('accounts.settings.name')}
        value={me.displayName}
        onPress={() => setRenaming(true)}
      />
      <MenuRow
        icon="email-outline"
        label={t('accounts.email.label')}
        detail={useFormat().leftToRight(me.email)}
      />
      <MenuRow
        icon="earth"
        label={useCountryName(me.country) ?? t('accounts.country.title')}
        detail={t('accounts.settings.countryHint')}
        onPress={() => navigation.navigate('NewTicket')}
      />
      <MenuRow
        icon="key-outline"
        label={t('accounts.passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <NameSheet
        name={me.displayName}
        open={renaming}
        onClose={() => setRenaming(false)}
      />
    </View>
  );
};

export default AccountSection;
