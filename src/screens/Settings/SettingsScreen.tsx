import { useTranslation } from 'react-i18next';
import { getVersion } from 'react-native-device-info';
import Body from '../../components/Body';
import Label from '../../components/Label';
import Screen from '../../components/Screen';
import { useMe } from '../../libs/hooks/useMe';
import AccountSection from './AccountSection';
import PreferencesSection from './PreferencesSection';
import PrivacySection from './PrivacySection';
import SignOutButton from './SignOutButton';

const SettingsScreen: React.FC = () => {
  const { t } = useTranslation();
  const me = useMe(member => member);
  return (
    <Screen title={t('common.settings')}>
      {me && (
        <Body gap="xxl">
          <AccountSection me={me} />
          <PreferencesSection me={me} />
          <PrivacySection />
          <SignOutButton />
          <Label variant="note" tone="muted" center>
            {t('accounts.settings.version', { version: getVersion() })}
          </Label>
        </Body>
      )}
    </Screen>
  );
};

export default SettingsScreen;
