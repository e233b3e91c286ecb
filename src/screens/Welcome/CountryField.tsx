import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import CountrySheet from '../../components/CountrySheet';
import SelectField from '../../components/SelectField';
import { useCountryName } from '../../libs/hooks/useCountries';
import { space } from '../../libs/theme';
import { locateCountry } from '../../services/location.service';
import type { NewcomerForm } from './sign-in-forms';

const CountryField: React.FC<Pick<NewcomerForm, 'control'>> = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'country' });
  const [picking, setPicking] = useState(false);
  const locating = useMutation({ mutationFn: locateCountry });
  const outcome = locating.data ? 'located' : 'notLocated';
  const hint = locating.isIdle || locating.isPending ? 'countryHint' : outcome;

  return (
    <View>
      <SelectField
        label={t('accounts.country.title')}
        value={useCountryName(field.value)}
        placeholder={t('accounts.signUp.choose')}
        hint={t(`accounts.signUp.${hint}`)}
        error={fieldState.error && t('accounts.signUp.countryMissing')}
        onPress={() => setPicking(true)}
      />
      <Button
        small
        look="quiet"
        icon="crosshairs-gps"
        label={t('accounts.signUp.locate')}
        busy={locating.isPending}
        onPress={() =>
          locating.mutate(undefined, {
            onSuccess: country => country && field.onChange(country),
          })
        }
        style={styles.locate}
      />
      {picking && (
        <CountrySheet
          value={field.value}
          onChange={country => {
            // A position that arrives late must not undo this choice.
            locating.reset();
            field.onChange(country);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  locate: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -space.s,
  },
});

export default CountryField;
