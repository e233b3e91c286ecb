import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../contract/languages';
import Button from '../../components/Button';
import ChoiceTiles from '../../components/ChoiceTiles';
import Label from '../../components/Label';
import { LANGUAGE_OPTIONS } from '../../components/LanguageSheet';
import Sheet from '../../components/Sheet';
import { useSavePreferences } from './useSavePreferences';

interface SurveyLanguagesSheetProps {
  languages: Language[];
  onClose(): void;
}

const SurveyLanguagesSheet: React.FC<SurveyLanguagesSheetProps> = ({
  languages,
  onClose,
}) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(languages);
  const saving = useSavePreferences(onClose);
  return (
    <Sheet
      title={t('accounts.settings.surveyLanguages')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={chosen.length === 0}
          busy={saving.busy}
          onPress={() => saving.run({ body: { surveyLanguages: chosen } })}
        />
      }
    >
      <Label tone="muted" center>
        {t('accounts.settings.surveyLanguagesHint')}
      </Label>
      <ChoiceTiles
        multiple
        options={LANGUAGE_OPTIONS}
        chosen={chosen}
        onPress={language =>
          setChosen(
            chosen.includes(language)
              ? chosen.filter(other => other !== language)
              : [...chosen, language],
          )
        }
      />
    </Sheet>
  );
};

export default SurveyLanguagesSheet;
