import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryFilter } from '../../../contract/ledger/routes';
import Chip from '../../components/Chip';
import Chips from '../../components/Chips';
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
    choices.push([words.filter(Boolean).join(' · '), filter]);
  }

  return (
    <>
      <Chips
        options={choices.map(([label], value) => ({ label, value }))}
        value={findChosen()}
        onChange={index => onChange(choices[index]?.[1] ?? {})}
      >
        <Chip
          icon="tune-variant"
          label={t('wallet.filter')}
          onPress={() => setRefining(true)}
        />
      </Chips>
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

export default HistoryFilters;
