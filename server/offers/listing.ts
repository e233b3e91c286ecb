import { hash } from 'node:crypto';
import Big from 'big.js';
import { inLanguage } from '../../contract/common';
import type { Language } from '../../contract/languages';
import { hasEnded } from '../../contract/offers/rules';
import type { Offer } from '../../contract/offers/schemas';
import type { Config } from '../libs/config';
import { findPartner, type Partner } from '../partners/partners.config';
import type { Terms } from './feed-item';
import type { OfferRow } from './offers.queries';

/** An offer as members are shown it, and as a click keeps it. */
export interface Listing {
  offerId: string;
  /** The partner's own id for the offer. */
  itemId: string;
  partner: Pick<Partner, 'id' | 'name' | 'brandColor' | 'confirmsWithinHours'>;
  terms: Terms;
}

/** Nothing for an offer that has ended, or whose feed the operator has taken away. */
export const listingOf = (
  config: Config,
  { id: offerId, partnerId, itemId, terms }: OfferRow,
  now: Date,
): Listing | undefined => {
  const partner = findPartner(config, partnerId);
  if (!partner?.offers || hasEnded(terms, now)) {
    return undefined;
  }
  const { id, name, brandColor, confirmsWithinHours } = partner;
  return {
    offerId,
    itemId,
    terms,
    partner: { id, name, brandColor, confirmsWithinHours },
  };
};

export const versionOf = ({ terms }: Listing): string =>
  hash('sha1', JSON.stringify(terms.steps), 'base64url');

export const presentOffer = (
  { offerId, partner, terms }: Listing,
  language: Language,
): Offer => {
  const prices = terms.steps.flatMap(step => step.priceUsd ?? []);
  return {
    id: offerId,
    title: inLanguage(terms.title, language),
    type: terms.type,
    topic: terms.topic,
    partnerId: partner.id,
    partnerName: partner.name,
    brandColor: partner.brandColor,
    steps: terms.steps.map(step => ({
      ...step,
      title: inLanguage(step.title, language),
    })),
    coins: terms.steps.reduce((sum, step) => sum + step.coins, 0),
    priceUsd:
      prices.length > 0
        ? prices.reduce((sum, price) => sum.plus(price), Big(0)).toFixed(2)
        : null,
    expiresAt: terms.expiresAt,
  };
};
