import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import {
  findProvider,
  type CardConfig,
  type MethodConfig,
} from './payouts.config';
import { freshRates } from './rates.service';

/** A country's methods or cards, each with its rate. One whose provider is missing could never be sent, so it is left out. */
export const onOffer = async <Item extends MethodConfig | CardConfig>(
  { config, clock }: Core,
  sql: Sql,
  configured: Item[],
  country: string,
): Promise<(Item & { perUsd: string | null })[]> => {
  const items = configured.filter(
    ({ countries, provider }) =>
      countries.includes(country) &&
      (!provider || findProvider(config, provider)),
  );
  const rates = await freshRates(
    sql,
    items.map(item => item.currency),
    clock.now(),
  );
  return items.map(item => ({
    perUsd: rates.get(item.currency)?.perUsd ?? null,
    ...item,
  }));
};
