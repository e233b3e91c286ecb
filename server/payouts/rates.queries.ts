import type { Rate } from '../../contract/payouts/schemas';
import type { Sql } from '../libs/database';

export const findRates = (
  sql: Sql,
  currencies: string[],
): Promise<(Rate & { currency: string })[]> =>
  sql.rows(
    'SELECT currency, per_usd, date FROM exchange_rates WHERE currency = ANY ($1)',
    [currencies],
  );

/** An older day's rate never replaces a newer one. */
export const saveRates = (
  sql: Sql,
  date: string,
  perUsd: Record<string, string>,
): Promise<number> =>
  sql.run(
    `INSERT INTO exchange_rates (currency, per_usd, date)
     SELECT key, value::numeric, $1 FROM json_each_text($2) ORDER BY key
     ON CONFLICT (currency) DO UPDATE SET per_usd = excluded.per_usd, date = excluded.date
     WHERE excluded.date >= exchange_rates.date`,
    [date, JSON.stringify(perUsd)],
  );
