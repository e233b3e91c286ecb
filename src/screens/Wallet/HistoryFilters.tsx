import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryFilter } from '../../../contract/ledger/routes';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { space } from '../../libs/theme';
import FilterSheet from './FilterSheet';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

const HistoryFilters: React.FC<HistoryFiltersProps> = ({
  filter,
  onChange,
}) => {
  const { t } = useTranslation();
  const [refining, setRefining] = useState(false);
  const { source, status } = filter;
  const choices: [label: string, filter: HistoryFilter][] = [
    [t('wallet.all'), {}],
    [t('common.earn.surveys'), { source: 'survey' }],
    [t('common.earn.offers'), { source: 'offer' }],
    [t('wallet.statuses.pending'), { status: 'pending' }],
  ];
  const findChosen = (): number =>
    choices.findIndex(
      ([, each]) => each.source === source && each.status === status,
    );
  if (findChosen() < 0) {
    const words = [
      source && t(`wallet.sources.${source}`),
      status && t(`wallet.statuses.${status}`),
    ];
    // Second, where it is in view.
    choices.splice(1, 0, [words.filter(Boolean).join(' · '), filter]);
  }

  return (
    <>
      <Row gap="xs">
        <View style={styles.strip}>
          <Chips
            options={choices.map(([label], value) => ({ label, value }))}
            value={findChosen()}
            onChange={index => onChange(choices[index]?.[1] ?? {})}
          />
        </View>
        <IconButton
          icon="tune-variant"
          tone="text"
          label={t('wallet.filter')}
          onPress={() => setRefining(true)}
        />
      </Row>
      {refining && (
        <FilterSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setRefining(false)}
        />
      )}
    </>
  );
};

// The chips reach out by a screen's padding, and must stop short of the button.
const styles = StyleSheet.create({ strip: { flex: 1, paddingEnd: space.l } });

export default HistoryFilters;
