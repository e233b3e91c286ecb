import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { isFresh } from '../../../contract/payouts/rules';
import { queryFor } from '../../services/query.service';
import { serverNow } from '../utils/server-time.utils';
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

const RATE_QUERY = queryFor(payoutRoutes.localRate, {}, { keepOffline: true });

/** Shows coins in the local currency. There is no such function without a fresh rate. */
export const useLocalMoney = (wanted: boolean): Unit['amount'] | undefined => {
  const format = useFormat();
  const { data } = useQuery({
    ...RATE_QUERY,
    refetchOnMount: false,
    retryOnMount: false,
    subscribed: wanted,
  });
  const rate = data?.rate;
  return wanted && rate && isFresh(rate, serverNow())
    ? coins => format.worth(coins, data.currency, rate.perUsd)
    : undefined;
};

export const useUnit = (): Unit => {
  const { t } = useTranslation();
  const format = useFormat();
  const chosen = useMe(me => me.displayUnit);
  const inLocalMoney = useLocalMoney(chosen === 'local');
  const inMoney = chosen === 'usd' ? format.usd : inLocalMoney;
  const inCoins = (count: number): string => t('common.coins', { count });
  const unsigned = inMoney ?? format.number;
  const signed = (coins: number): string =>
    format.leftToRight(`${coins < 0 ? '-' : '+'}${unsigned(Math.abs(coins))}`);
  return {
    isCoins: !inMoney,
    amount: coins => (coins < 0 ? signed : unsigned)(coins),
    signed,
    worded: inMoney ?? inCoins,
    other: inMoney ? inCoins : format.usd,
  };
};
