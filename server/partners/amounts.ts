import Big from 'big.js';
import { z } from 'zod';
import { COINS_PER_USD } from '../../contract/ledger/rules';

export const unitSchema = z.enum(['coins', 'usd', 'cents']);

/** The member's part of what a partner pays. */
export const sharePercentSchema = z.number().positive().max(100).default(100);

const COINS_PER_UNIT = {
  coins: 1,
  usd: COINS_PER_USD,
  cents: COINS_PER_USD / 100,
};

/** In decimals, since 2.01 × 1000 in floats falls short of 2010. Rounds toward zero. */
export const memberCoinsOf = (
  amount: string | number,
  unit: z.output<typeof unitSchema>,
  sharePercent: number,
): number =>
  Big(amount)
    .times(COINS_PER_UNIT[unit])
    .times(sharePercent)
    .div(100)
    .round(0, Big.roundDown)
    .toNumber();
