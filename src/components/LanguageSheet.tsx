import { useTranslation } from 'react-i18next';
import { LANGUAGES, LANGUAGE_NAMES } from '../../contract/languages';
import { useLanguage } from '../libs/hooks/useLanguage';
import { chooseLanguage } from '../services/language.service';
import ChoiceTiles from './ChoiceTiles';
import Sheet from './Sheet';

interface LanguageSheetProps {
  onClose(): void;
}

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** Chooses the app's language. */
const LanguageSheet: React.FC<LanguageSheetProps> = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('accounts.settings.language')} onClose={onClose}>
      <ChoiceTiles
        options={LANGUAGE_OPTIONS}
        chosen={[useLanguage()]}
        onPress={language => {
          onClose();
          chooseLanguage(language);
        }}
      />
    </Sheet>
  );
};

export default LanguageSheet;
