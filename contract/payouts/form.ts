import { z } from 'zod';
import type { Language } from '../languages';
import { parseCoins } from './amount';
import { parseDestination } from './destination';
import { amountFault } from './rules';
import type { PayoutMethod } from './schemas';

export interface TypedWithdrawal {
  coins: string;
  destination: string;
}

export interface WithdrawalContext {
  method: PayoutMethod;
  balance: number;
  country: string;
  language: Language;
}

/** The message of an issue with `coins`. */
export type CoinsFault =
  | 'empty'
  | 'fraction'
  | 'unreadable'
  | 'below_minimum'
  | 'insufficient_balance';

/** Turns what a member typed into a request, by the rules that the server will apply. */
export const withdrawalFormSchema = ({
  method,
  balance,
  country,
  language,
}: WithdrawalContext): z.ZodType<
  { coins: number; destination: string },
  TypedWithdrawal
> =>
  z.object({
    coins: z.string().transform((typed, context) => {
      const { coins, fault } = parseCoins(typed, language);
      const refused = amountFault(coins, balance, method.minCoins);
      const message: CoinsFault | undefined =
        balance < method.minCoins ? refused : (fault ?? refused);
      if (message) {
        context.addIssue(message);
      }
      return coins;
    }),
    destination: z
      .string()
      .transform(typed => parseDestination(typed, method, country))
      .pipe(z.string()),
  });
