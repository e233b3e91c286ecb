import { useTranslation } from 'react-i18next';
import type { HistoryFilter } from '../../../contract/ledger/routes';
import {
  entryStatusSchema,
  sourceSchema,
} from '../../../contract/ledger/schemas';
import Button from '../../components/Button';
import ChipField from '../../components/ChipField';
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

  return (
    <Sheet
      title={t('wallet.filter')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChipField
        label={t('wallet.status')}
        options={[
          all,
          ...entryStatusSchema.options.map(value => ({
            value,
            label: t(`wallet.statuses.${value}`),
          })),
        ]}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <ChipField
        label={t('wallet.source')}
        options={[
          all,
          ...sourceSchema.options.map(value => ({
            value,
            label: t(`wallet.sources.${value}`),
          })),
        ]}
        value={filter.source}
        onChange={source => onChange({ ...filter, source })}
      />
    </Sheet>
  );
};

export default FilterSheet;
