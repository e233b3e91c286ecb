import Big from 'big.js';
import { addDays, fromUnixTime } from 'date-fns';
import { z } from 'zod';
import { isFresh } from '../../contract/payouts/rules';
import {
  currencySchema,
  type LocalRate,
  type Rate,
} from '../../contract/payouts/schemas';
import { dayIn } from '../libs/calendar';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { fetchJson } from '../libs/fetch-json';
import { HOURLY, type Job } from '../libs/jobs';
import { Refusal, parseOrRefuse } from '../libs/refusal';
import { CURRENCIES, currencyOf } from './currencies';
import { positiveDecimalSchema } from './payouts.config';
import { findRates, saveRates } from './rates.queries';

const RATE_DIGITS = 10;

const rateTableSchema = z.object({
  base: currencySchema.default('USD'),
  date: z.iso.date().optional(),
  timestamp: z.int().min(0).max(1e11).optional(),
  // Sources also list metals and tokens, some at 0, which must not spoil the rest.
  rates: z
    .record(z.string().trim().toUpperCase(), z.unknown())
    .transform(rates =>
      Object.fromEntries(
        Object.entries(rates).filter(([code]) => CURRENCIES.has(code)),
      ),
    )
    .pipe(z.record(z.string(), positiveDecimalSchema)),
});
export type RateTable = z.input<typeof rateTableSchema>;

/** The rates that can be used now. The dollar always has one. */
export const freshRates = async (
  sql: Sql,
  currencies: string[],
  now: Date,
): Promise<Map<string, Rate>> => {
  const foreign = currencies.filter(currency => currency !== 'USD');
  const stored = foreign.length > 0 ? await findRates(sql, foreign) : [];
  return new Map<string, Rate>(
    stored
      .filter(rate => isFresh(rate, now))
      .map(({ currency, ...rate }) => [currency, rate]),
  ).set('USD', { perUsd: '1', date: now.toISOString().slice(0, 10) });
};

export const localRateOf = async (
  { db, clock }: Core,
  country: string,
): Promise<LocalRate> => {
  const currency = currencyOf(country) ?? 'USD';
  const rates = await freshRates(db, [currency], clock.now());
  return { currency, rate: rates.get(currency) ?? null };
};

/** Takes rates against any base. Resolves to how many were stored. */
export const storeRates = async (
  { db, clock }: Core,
  input: unknown,
): Promise<number> => {
  const table = parseOrRefuse(rateTableSchema, input, 'rates');
  const date =
    table.date ??
    dayIn(table.timestamp ? fromUnixTime(table.timestamp) : clock.now(), 'UTC');
  if (date > dayIn(addDays(clock.now(), 1), 'UTC')) {
    throw new Refusal('invalid_input', {
      field: 'date',
      problem: 'It is in the future',
    });
  }
  // A table that lists its own base at another rate is against some other currency.
  if ((table.rates[table.base] ?? '1') !== '1') {
    throw new Refusal('invalid_input', {
      field: 'base',
      problem: `The rate of ${table.base} is not 1, so name the currency that these rates are against`,
    });
  }
  const { USD: dollar, ...others } = { ...table.rates, [table.base]: '1' };
  if (!dollar) {
    throw new Refusal('invalid_input', {
      field: 'rates',
      problem: `Rates against ${table.base} need one for USD`,
    });
  }
  const perUsd = Object.entries(others).map(([currency, rate]) => [
    currency,
    Big(rate).div(dollar).prec(RATE_DIGITS).toFixed(),
  ]);
  return saveRates(db, date, Object.fromEntries(perUsd));
};

export const createRatesJob = (core: Core): Job => ({
  name: 'fetch-rates',
  cron: HOURLY,
  run: async () => {
    const url = core.settings.RATES_URL;
    if (url) {
      await storeRates(core, await fetchJson(url));
    }
  },
});
