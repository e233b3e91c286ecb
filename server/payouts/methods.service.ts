import Big from 'big.js';
import { inLanguage } from '../../contract/common';
import { parseDestination } from '../../contract/payouts/destination';
import type { payoutRoutes } from '../../contract/payouts/routes';
import { quoteFor } from '../../contract/payouts/rules';
import type { PayoutMethod } from '../../contract/payouts/schemas';
import type { RouteRequest } from '../../contract/route';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import { Refusal } from '../libs/refusal';
import { onOffer } from './on-offer';
import { payoutMethodsSection } from './payouts.config';
import { checkAmount, type Buyer, type PricedOrder } from './requests.service';

export const methodsFor = async (
  core: Core,
  { country, language }: Caller,
): Promise<PayoutMethod[]> => {
  const methods = await onOffer(
    core,
    core.db,
    core.config.get(payoutMethodsSection),
    country,
  );
  return methods.map(method => ({
    id: method.id,
    name: inLanguage(method.name, language),
    destinationKind: method.destinationKind,
    destinationLabel:
      method.destinationLabel && inLanguage(method.destinationLabel, language),
    destinationPattern: method.destinationPattern,
    minCoins: method.minCoins,
    feeCoins: method.feeCoins,
    feePercent: method.feePercent,
    currency: method.currency,
    decimals: method.decimals,
    perUsd: method.perUsd,
    usualHours: method.usualHours,
  }));
};

export const priceWithdrawal = async (
  core: Core,
  buyer: Buyer,
  {
    coins,
    quotedAmount,
    ...asked
  }: RouteRequest<typeof payoutRoutes.withdraw>['body'],
): Promise<PricedOrder> => {
  const methods = await onOffer(
    core,
    buyer.tx,
    core.config.get(payoutMethodsSection),
    buyer.country,
  );
  const method = methods.find(({ id }) => id === asked.method);
  checkAmount(buyer, coins, method?.minCoins);
  if (!method?.perUsd) {
    throw new Refusal('method_unavailable');
  }
  const destination = parseDestination(
    asked.destination,
    method,
    buyer.country,
  );
  if (!destination) {
    throw new Refusal('invalid_destination', { field: 'destination' });
  }
  const quote = quoteFor(coins, method, method.perUsd);
  if (quotedAmount && !Big(quotedAmount).eq(quote.fiatAmount)) {
    throw new Refusal('quote_changed');
  }
  return {
    coins,
    destination,
    method: method.id,
    title: method.name,
    card: null,
    perUsd: method.perUsd,
    currency: method.currency,
    providerId: method.provider ?? null,
    ...quote,
  };
};
