import Big from 'big.js';
import { z } from 'zod';
import type { payoutRoutes } from '../../contract/payouts/routes';
import {
  MIN_WITHDRAWAL_COINS,
  giftCardPrice,
} from '../../contract/payouts/rules';
import {
  GIFT_CARD_METHOD,
  giftSchema,
  type Gift,
  type GiftCard,
} from '../../contract/payouts/schemas';
import type { RouteRequest } from '../../contract/route';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { Refusal, parseOrRefuse } from '../libs/refusal';
import { onOffer } from './on-offer';
import {
  giftCardsSection,
  positiveDecimalSchema,
  type CardConfig,
} from './payouts.config';
import { checkAmount, type Buyer, type PricedOrder } from './requests.service';
import { findEmptyShelves, insertCodes, type Shelf } from './stock.queries';

type PricedCard = CardConfig & { perUsd: string };

/** A card whose currency has no rate has no price, and is left out. */
const cardsOnSale = async (
  core: Core,
  sql: Sql,
  country: string,
): Promise<PricedCard[]> =>
  (await onOffer(core, sql, core.config.get(giftCardsSection), country)).filter(
    (card): card is PricedCard => card.perUsd !== null,
  );

/** Every denomination of the cards that are sold from stock. */
export const shelvesOf = (cards: CardConfig[]): Shelf[] =>
  cards.flatMap(({ id, currency, provider, denominations }) =>
    provider
      ? []
      : denominations.map(value => ({ cardId: id, currency, value })),
  );

export const giftCardsFor = async (
  core: Core,
  country: string,
): Promise<GiftCard[]> => {
  const cards = await cardsOnSale(core, core.db, country);
  const shelves = shelvesOf(cards);
  const empty =
    shelves.length > 0 ? await findEmptyShelves(core.db, shelves) : [];
  return cards
    .map(
      ({
        id,
        brand,
        brandColor,
        category,
        currency,
        denominations,
        perUsd,
      }) => ({
        id,
        brand,
        brandColor,
        category,
        currency,
        denominations: denominations
          .map(value => ({
            value,
            coins: giftCardPrice(value, perUsd),
            inStock: !empty.some(
              shelf => shelf.cardId === id && shelf.value === value,
            ),
          }))
          .filter(({ coins }) => coins >= MIN_WITHDRAWAL_COINS),
      }),
    )
    .filter(card => card.denominations.length > 0);
};

export const priceGiftCard = async (
  core: Core,
  buyer: Buyer,
  { params, body }: RouteRequest<typeof payoutRoutes.redeem>,
): Promise<PricedOrder> => {
  const card = (await cardsOnSale(core, buyer.tx, buyer.country)).find(
    ({ id }) => id === params.id,
  );
  const value = card?.denominations.find(offered =>
    Big(offered).eq(body.value),
  );
  if (!card || !value) {
    throw new Refusal('method_unavailable');
  }
  const { id, category, brandColor, perUsd, currency } = card;
  const coins = giftCardPrice(value, perUsd);
  checkAmount(buyer, coins);
  if (coins !== (body.quotedCoins ?? coins)) {
    throw new Refusal('quote_changed');
  }
  return {
    coins,
    perUsd,
    currency,
    method: GIFT_CARD_METHOD,
    title: card.brand,
    card: { id, category, brandColor },
    feeCoins: 0,
    fiatAmount: value,
    providerId: card.provider ?? null,
  };
};

export type StockedGift = Gift & { value: string | number };

export interface StockResult {
  added: number;
  /** Codes that were imported before, whether or not they have been given out. */
  repeated: number;
}

export const addGiftCodes = async (
  { config, db, vault }: Core,
  cardId: string,
  gifts: StockedGift[],
): Promise<StockResult> => {
  const card = config.get(giftCardsSection).find(({ id }) => id === cardId);
  if (!card || card.provider) {
    throw new Refusal('invalid_input', {
      field: 'card',
      problem: `No gift card "${cardId}" is sold from stock`,
    });
  }
  const valueSchema = positiveDecimalSchema.refine(
    value => card.denominations.includes(value),
    `Must be one of ${card.denominations.join(', ')}`,
  );
  const checked = parseOrRefuse(
    z.array(giftSchema.safeExtend({ value: valueSchema })),
    gifts,
    'codes',
  );
  const codes = checked.map(({ value, ...gift }) => ({
    value,
    digest: vault.digest(
      gift.code?.replace(/[\s-]/g, '').toUpperCase() ?? gift.link ?? '',
    ),
    sealedGift: vault.seal(JSON.stringify(gift)),
  }));
  const added = await insertCodes(db, card.id, card.currency, codes);
  return { added, repeated: codes.length - added };
};
