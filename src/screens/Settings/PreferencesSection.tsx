import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Me } from '../../../contract/accounts/schemas';
import { LANGUAGE_NAMES } from '../../../contract/languages';
import LanguageSheet from '../../components/LanguageSheet';
import MenuRow from '../../components/MenuRow';
import SectionTitle from '../../components/SectionTitle';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { usePorts } from '../../libs/hooks/usePorts';
import UnitSheet from '../Wallet/UnitSheet';
import NotificationsRow from './NotificationsRow';
import SurveyLanguagesSheet from './SurveyLanguagesSheet';

interface PreferencesSectionProps {
  me: Me;
}

const PreferencesSection: React.FC<PreferencesSectionProps> = ({ me }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'language' | 'surveyLanguages' | 'unit'>();
  const close = (): void => setSheet(undefined);
  return (
    <View>
      <SectionTitle title={t('accounts.settings.preferences')} />
      <MenuRow
        icon="translate"
        label={t('accounts.settings.language')}
        value={LANGUAGE_NAMES[useLanguage()]}
        onPress={() => setSheet('language')}
      />
      <MenuRow
        icon="comment-text-outline"
        label={t('accounts.settings.surveyLanguages')}
        detail={me.surveyLanguages
          .map(code => LANGUAGE_NAMES[code])
          .join(' · ')}
        onPress={() => setSheet('surveyLanguages')}
      />
      <MenuRow
        icon="circle-multiple-outline"
        label={t('accounts.settings.unit')}
        value={t(`wallet.units.${me.displayUnit}`)}
        onPress={() => setSheet('unit')}
      />
      {usePorts().push && <NotificationsRow />}
      <MenuRow
        icon="clipboard-alert-outline"
        label={t('accounts.settings.surveyAlerts')}
        onPress={() => navigation.navigate('SurveyAlerts')}
      />
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'surveyLanguages' && (
        <SurveyLanguagesSheet languages={me.surveyLanguages} onClose={close} />
      )}
      {sheet === 'unit' && <UnitSheet onClose={close} />}
    </View>
  );
};

export default PreferencesSection;
