import Big from 'big.js';
import { millisecondsInDay } from 'date-fns/constants';
import { COINS_PER_USD } from '../ledger/rules';
import type {
  PayoutMethod,
  Rate,
  WithdrawalStatus,
  WithdrawalSummary,
} from './schemas';

export const MIN_WITHDRAWAL_COINS = 5000;
export const MAX_WITHDRAWAL_COINS = 2_000_000_000;
const RATE_LIFE_DAYS = 4;

export const isOpen = (status: WithdrawalStatus): boolean =>
  status === 'requested' || status === 'processing';

/** What a member is told: a hold shows in place of the status. */
export const shownStatusOf = ({
  status,
  held,
}: Pick<WithdrawalSummary, 'status' | 'held'>): WithdrawalStatus | 'held' =>
  held ? 'held' : status;

/** Open, or settled since its account was locked: a locked account follows its request to the end. */
export const isCurrent = (
  { status, updatedAt }: Pick<WithdrawalSummary, 'status' | 'updatedAt'>,
  lockedAt: string | null | undefined,
): boolean => isOpen(status) || Boolean(lockedAt && updatedAt >= lockedAt);

/** A rate serves through the fourth UTC day after its date. */
export const isFresh = (
  rate: Pick<Rate, 'date'>,
  now: Date | number,
): boolean =>
  Number(now) <
  Date.parse(rate.date) + (RATE_LIFE_DAYS + 1) * millisecondsInDay;

/** Why `coins` cannot be cashed out. Under the minimum balance, that is always the minimum. */
export const amountFault = (
  coins: number,
  balance: number,
  minCoins: number,
): 'below_minimum' | 'insufficient_balance' | undefined => {
  if (balance < minCoins || coins < minCoins) {
    return 'below_minimum';
  }
  return coins > balance ? 'insufficient_balance' : undefined;
};

/** Rounds down, so that no sum looks larger than it pays. */
export const moneyFor = (
  coins: number,
  perUsd: string,
  decimals: number,
): string =>
  Big(coins).times(perUsd).div(COINS_PER_USD).toFixed(decimals, Big.roundDown);

export interface Quote {
  feeCoins: number;
  fiatAmount: string;
}

type Pricing = Pick<PayoutMethod, 'feeCoins' | 'feePercent' | 'decimals'>;

/** The fee comes out of the amount. Both the fee and the sum paid round down. */
export const quoteFor = (
  coins: number,
  method: Pricing,
  perUsd: string,
): Quote => {
  const feeCoins =
    method.feeCoins +
    Big(coins)
      .times(method.feePercent)
      .div(100)
      .round(0, Big.roundDown)
      .toNumber();
  return {
    feeCoins,
    fiatAmount: moneyFor(
      Math.max(0, coins - feeCoins),
      perUsd,
      method.decimals,
    ),
  };
};

export const giftCardPrice = (value: string, perUsd: string): number =>
  Big(value).times(COINS_PER_USD).div(perUsd).round(0, Big.roundUp).toNumber();
