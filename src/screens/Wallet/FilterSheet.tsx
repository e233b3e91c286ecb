import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HistoryFilter } from '../../../contract/ledger/routes';
import {
  entryStatusSchema,
  sourceSchema,
} from '../../../contract/ledger/schemas';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';

interface FilterSheetProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
  onClose(): void;
}

const FilterSheet: React.FC<FilterSheetProps> = ({
  filter,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const all = { value: undefined, label: t('wallet.all') };
  const options = {
    status: entryStatusSchema.options.map(value => ({
      value,
      label: t(`wallet.statuses.${value}`),
    })),
    source: sourceSchema.options.map(value => ({
      value,
      label: t(`wallet.sources.${value}`),
    })),
  };
  return (
    <Sheet
      title={t('wallet.filter')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {(['status', 'source'] as const).map(facet => (
        <Column key={facet}>
          <SectionTitle title={t(`wallet.${facet}`)} />
          <Row
            wrap
            role="tablist"
            aria-label={t(`wallet.${facet}`)}
            style={styles.chips}
          >
            {[all, ...options[facet]].map(({ value, label }) => (
              <Chip
                key={label}
                label={label}
                chosen={filter[facet] === value}
                onPress={() => onChange({ ...filter, [facet]: value })}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({ chips: { rowGap: 0 } });

export default FilterSheet;
