import { useTranslation } from 'react-i18next';
import type { PayoutMethod } from '../../../contract/payouts/schemas';
import ChoiceTiles from '../../components/ChoiceTiles';
import { DESTINATION_LOOKS } from './destination-looks';

interface MethodTilesProps {
  methods: PayoutMethod[];
  chosenId: string;
  onChoose(id: string): void;
}

const MethodTiles: React.FC<MethodTilesProps> = ({
  methods,
  chosenId,
  onChoose,
}) => {
  const { t } = useTranslation();

  const termsOf = ({
    minCoins,
    feeCoins,
    feePercent,
  }: PayoutMethod): string => {
    const fee = [
      feePercent > 0 && t('payouts.percent', { percent: feePercent }),
      feeCoins > 0 && t('common.coins', { count: feeCoins }),
    ]
      .filter(Boolean)
      .join(' + ');
    return [
      t('wallet.from', { amount: t('common.coins', { count: minCoins }) }),
      fee ? t('payouts.feeOf', { fee }) : t('payouts.noFee'),
    ].join('\n');
  };

  return (
    <ChoiceTiles
      options={methods.map(method => ({
        value: method.id,
        label: method.name,
        icon: DESTINATION_LOOKS[method.destinationKind].icon,
        detail: method.perUsd ? termsOf(method) : t('payouts.paused'),
        disabled: !method.perUsd,
      }))}
      chosen={[chosenId]}
      onPress={onChoose}
    />
  );
};

export default MethodTiles;
