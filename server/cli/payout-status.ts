import { isDeepStrictEqual } from 'node:util';
import type { Core } from '../libs/core';
import { shelvesOf } from '../payouts/gift-cards.service';
import {
  giftCardsSection,
  payoutMethodsSection,
} from '../payouts/payouts.config';
import { freshRates } from '../payouts/rates.service';
import type { Context } from './context';
import { print, printTable, shortTime } from './output';
import {
  countStock,
  groupOpenRequests,
  type OpenRequests,
} from './queries/money.queries';

const awaitedBy = ({
  held,
  status,
  providerId,
  accepted,
}: OpenRequests): string => {
  if (held) {
    return 'an agent';
  }
  if (status === 'requested') {
    return providerId ? `sending to ${providerId}` : 'payouts export';
  }
  return providerId
    ? `${providerId} to ${accepted ? 'pay' : 'answer'}`
    : 'payouts settle';
};

const showRequests = async ({ db }: Core): Promise<void> => {
  const groups = await groupOpenRequests(db);
  if (groups.length === 0) {
    return print('No request is open.');
  }
  printTable(
    ['Method', 'Waiting for', 'Requests', 'Coins', 'Since', 'Oldest'],
    groups.map(group => [
      group.method,
      awaitedBy(group),
      group.requests,
      group.coins,
      shortTime(group.oldestAt),
      group.oldestId,
    ]),
  );
};

const showStock = async ({ db, config }: Core): Promise<void> => {
  const stock = await countStock(db);
  printTable(
    ['Gift card', 'Value', 'Codes left'],
    shelvesOf(config.get(giftCardsSection)).map(shelf => [
      shelf.cardId,
      `${shelf.value} ${shelf.currency}`,
      stock.find(({ cardId, currency, value }) =>
        isDeepStrictEqual(shelf, { cardId, currency, value }),
      )?.codes ?? 0,
    ]),
  );
};

const showRates = async ({ db, config, clock }: Core): Promise<void> => {
  const offered = [
    ...config.get(payoutMethodsSection),
    ...config.get(giftCardsSection),
  ];
  const currencies = [...new Set(offered.map(item => item.currency))].filter(
    currency => currency !== 'USD',
  );
  const rates = await freshRates(db, currencies, clock.now());
  printTable(
    ['Currency', 'To one dollar', 'Date'],
    currencies.map(currency => [
      currency,
      rates.get(currency)?.perUsd ?? 'No fresh rate, so cash-out is paused',
      rates.get(currency)?.date,
    ]),
  );
};

export const showPayoutStatus = async ({ core }: Context): Promise<void> => {
  await showRequests(core);
  await showStock(core);
  await showRates(core);
};
