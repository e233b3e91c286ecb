import { useTranslation } from 'react-i18next';
import { COINS_PER_USD } from '../../../contract/ledger/rules';
import { MIN_WITHDRAWAL_COINS } from '../../../contract/payouts/rules';
import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import type { Fact } from '../../components/FactCard';
import { useFormat } from '../../libs/hooks/useFormat';

type Terms = Pick<
  WithdrawalSummary,
  'destination' | 'coins' | 'feeCoins' | 'perUsd' | 'currency'
>;

/** A request's terms read the same before it is confirmed and after. */
export const useQuoteFacts = ({
  destination,
  coins,
  feeCoins,
  perUsd,
  currency,
}: Terms): Fact[] => {
  const { t } = useTranslation();
  const format = useFormat();
  const inCoins = (count: number): string => t('common.coins', { count });
  // A percentage of a half-typed amount can be 0 too.
  const isFree = feeCoins === 0 && coins >= MIN_WITHDRAWAL_COINS;
  return [
    {
      label: t('payouts.to'),
      value: destination && format.leftToRight(destination),
    },
    { label: t('payouts.fromBalance'), value: inCoins(coins) },
    {
      label: t('payouts.fee'),
      value: isFree ? t('payouts.noFee') : inCoins(feeCoins),
    },
    {
      label: t('payouts.rate'),
      value: `${inCoins(COINS_PER_USD)} = ${format.rate(perUsd, currency)}`,
    },
  ];
};
