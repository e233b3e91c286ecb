import Big from 'big.js';
import { inLanguage } from '../../contract/common';
import { parseDestination } from '../../contract/payouts/destination';
import { quoteFor } from '../../contract/payouts/rules';
import type { payoutRoutes } from '../../contract/payouts/routes';
import type { PayoutMethod } from '../../contract/payouts/schemas';
import type { RouteRequest } from '../../contract/route';
import type { Member } from '../accounts/members.queries';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { isOfferedIn, payoutMethodsSection } from './payouts.config';
import { freshRates } from './rates.service';
import { checkAmount, type PricedOrder } from './requests.service';

export const methodsFor = async (
  { config, clock }: Core,
  sql: Sql,
  { country, language }: Pick<Member, 'country' | 'language'>,
): Promise<PayoutMethod[]> => {
  const methods = config
    .get(payoutMethodsSection)
    .filter(method => isOfferedIn(config, method, country));
  const rates = await freshRates(
    sql,
    methods.map(method => method.currency),
    clock.now(),
  );
  return methods.map(method => ({
    id: method.id,
    name: inLanguage(method.name, language),
    destinationKind: method.destinationKind,
    destinationLabel: method.destinationLabel
      ? inLanguage(method.destinationLabel, language)
      : null,
    destinationPattern: method.destinationPattern ?? null,
    minCoins: method.minCoins,
    feeCoins: method.feeCoins,
    feePercent: method.feePercent,
    currency: method.currency,
    decimals: method.decimals,
    perUsd: rates.get(method.currency)?.perUsd ?? null,
    usualHours: method.usualHours,
  }));
};

export const priceWithdrawal = async (
  core: Core,
  sql: Sql,
  member: Member,
  {
    coins,
    quotedAmount,
    ...asked
  }: RouteRequest<typeof payoutRoutes.withdraw>['body'],
): Promise<PricedOrder> => {
  const method = (await methodsFor(core, sql, member)).find(
    ({ id }) => id === asked.method,
  );
  checkAmount(member, coins, method?.minCoins);
  if (!method?.perUsd) {
    throw new Refusal('method_unavailable');
  }
  const destination = parseDestination(
    asked.destination,
    method,
    member.country,
  );
  if (!destination) {
    throw new Refusal('invalid_destination', { field: 'destination' });
  }
  const quote = quoteFor(coins, method, method.perUsd);
  if (quotedAmount && !Big(quotedAmount).eq(quote.fiatAmount)) {
    throw new Refusal('quote_changed');
  }
  const configured = core.config
    .get(payoutMethodsSection)
    .find(({ id }) => id === method.id);
  if (!configured) {
    throw new Refusal('method_unavailable');
  }
  return {
    ...quote,
    coins,
    destination,
    method: method.id,
    title: configured.name,
    card: null,
    perUsd: method.perUsd,
    currency: method.currency,
    providerId: configured.provider ?? null,
  };
};
