import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useMe } from './useMe';

/** Shows coins in the member's chosen unit. */
export interface Unit {
  isCoins: boolean;
  amount(coins: number): string;
  /** With a plus or minus that stays in place in right-to-left text. */
  signed(coins: number): string;
  /** For sentences: "620 coins" or "$0.62". */
  worded(coins: number): string;
  /** The same value the other way: money for coins, coins for money. */
  other(coins: number): string;
}

export const useUnit = (): Unit => {
  const { t } = useTranslation();
  const format = useFormat();
  const isCoins = useMe(me => me.displayUnit) !== 'usd';
  const inCoins = (count: number): string => t('common.coins', { count });
  const amount = isCoins ? format.number : format.usd;
  return {
    isCoins,
    amount,
    signed: coins =>
      format.leftToRight(`${coins < 0 ? '-' : '+'}${amount(Math.abs(coins))}`),
    worded: isCoins ? inCoins : amount,
    other: isCoins ? format.usd : inCoins,
  };
};
