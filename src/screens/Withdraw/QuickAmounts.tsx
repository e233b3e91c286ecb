import { useTranslation } from 'react-i18next';
import Chips from '../../components/Chips';
import { useFormat } from '../../libs/hooks/useFormat';

interface QuickAmountsProps {
  least: number;
  most: number;
  coins: number;
  onChoose(coins: number): void;
}

const ROUND_AMOUNTS = [10_000, 25_000, 50_000];

const QuickAmounts: React.FC<QuickAmountsProps> = ({
  least,
  most,
  coins,
  onChoose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (most < least) {
    return null;
  }
  const amounts = [...new Set([least, ...ROUND_AMOUNTS, most])].filter(
    amount => amount >= least && amount <= most,
  );
  return (
    <Chips
      options={amounts.map(value => ({
        value,
        label: value === most ? t('payouts.amount.all') : format.number(value),
      }))}
      value={coins}
      onChange={onChoose}
    />
  );
};

export default QuickAmounts;
