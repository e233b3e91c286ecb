import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MINIMUM_AGE } from '../../../contract/accounts/rules';
import Column from '../../components/Column';
import SelectField from '../../components/SelectField';
import { useScheme } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { serverNow } from '../../libs/utils/server-time.utils';
import type { NewcomerForm } from './sign-in-forms';

// The phone and JavaScript can disagree on a zone's old offsets; at noon they agree on the day.
const noonOf = (day: string): Date => parseISO(`${day}T12:00`);

const BirthDateField: React.FC<Pick<NewcomerForm, 'control'>> = ({
  control,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const scheme = useScheme();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name: 'birthDate' });
  const [showsWheels, setShowsWheels] = useState(false);

  const label = t('accounts.signUp.birthDate');
  const picker = {
    value: noonOf(field.value || '2000-01-01'),
    minimumDate: noonOf('1900-01-01'),
    maximumDate: serverNow(),
    onValueChange: (_: unknown, date: Date) =>
      field.onChange(lightFormat(date, 'yyyy-MM-dd')),
  };

  return (
    <Column gap="s">
      <SelectField
        label={label}
        icon="calendar-blank-outline"
        value={field.value ? format.date(picker.value) : undefined}
        placeholder={t('accounts.signUp.choose')}
        error={
          error?.type === 'too_young'
            ? t('accounts.refusals.too_young', { age: MINIMUM_AGE })
            : error && t('accounts.signUp.birthDateMissing')
        }
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open({
                ...picker,
                startOnYearSelection: true,
              })
            : setShowsWheels(!showsWheels)
        }
      />
      {showsWheels && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={language}
          themeVariant={scheme}
          accessibilityLabel={label}
        />
      )}
    </Column>
  );
};

export default BirthDateField;
