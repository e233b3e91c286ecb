import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { NamedCountry } from '../../contract/accounts/schemas';
import { useCountries } from '../libs/hooks/useCountries';
import EmptyState from './EmptyState';
import Field from './Field';
import Loaded from './Loaded';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

interface CountrySheetProps {
  /** The chosen country's code. */
  value: string | undefined;
  onChange(code: string): void;
  onClose(): void;
}

/** Drops what people leave out when they search: case, accents and Turkish dots. */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{Mn}\p{P}\s]/gu, '')
    .toUpperCase();

/** The likeliest come first: the chosen one, or those that begin as typed. */
const search = (
  countries: NamedCountry[],
  typed: string,
  chosen: string | undefined,
): NamedCountry[] => {
  const wanted = fold(typed);
  const first = countries.filter(({ code, name }) =>
    wanted ? code === wanted || fold(name).startsWith(wanted) : code === chosen,
  );
  const rest = countries.filter(
    ({ name, englishName }) =>
      fold(name).includes(wanted) || fold(englishName).includes(wanted),
  );
  return [...new Set([...first, ...rest])];
};

const CountrySheet: React.FC<CountrySheetProps> = ({
  value,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const countries = useCountries();
  const [typed, setTyped] = useState('');
  const found = useMemo(
    () => search(countries.data?.items ?? [], typed, value),
    [countries.data, typed, value],
  );

  return (
    <Sheet ownScroll title={t('accounts.country.title')} onClose={onClose}>
      <Field
        label={t('accounts.country.search')}
        value={typed}
        onChangeText={setTyped}
        maxLength={60}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.list}>
        <Loaded query={countries} rows={6} rowHeight={54}>
          {() => (
            <FlatList
              data={found}
              keyExtractor={({ code }) => code}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item: { code, name } }) => (
                <MenuRow
                  label={name}
                  chosen={code === value}
                  onPress={() => {
                    onClose();
                    onChange(code);
                  }}
                />
              )}
              ListEmptyComponent={
                <EmptyState icon="earth" title={t('accounts.country.none')} />
              }
            />
          )}
        </Loaded>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the list narrows.
  list: { height: 600, flexShrink: 1, overflow: 'hidden' },
});

export default CountrySheet;
