import { inLanguage } from '../../contract/common';
import { LANGUAGES, type Language } from '../../contract/languages';
import type {
  Withdrawal,
  WithdrawalSummary,
} from '../../contract/payouts/schemas';
import type { Vault } from '../libs/vault';
import type { StoredRequest } from './withdrawals.queries';

const countryNames = new Map(
  LANGUAGES.map(language => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }),
  ]),
);

/** Enough for its owner to know it by. */
const mask = (destination: string): string => {
  const at = destination.lastIndexOf('@');
  if (at > 0) {
    return `${destination.slice(0, Math.min(2, Math.floor(at / 2)))}•••${destination.slice(at)}`;
  }
  const { length } = destination;
  return `•••• ${destination.slice(length - Math.min(4, Math.floor(length / 3)))}`;
};

export const presentSummary = (
  vault: Vault,
  request: StoredRequest,
  language: Language,
): WithdrawalSummary => ({
  id: request.id,
  method: request.method,
  title: inLanguage(request.title, language),
  destination:
    request.sealedDestination && mask(vault.open(request.sealedDestination)),
  card: request.card && {
    category: request.card.category,
    brandColor: request.card.brandColor,
    countryName:
      countryNames.get(language)?.of(request.country) ?? request.country,
  },
  coins: request.coins,
  feeCoins: request.feeCoins,
  perUsd: request.perUsd,
  fiatAmount: request.fiatAmount,
  currency: request.currency,
  status: request.status,
  held: request.held,
  providerRef: request.providerRef,
  events: request.events,
  createdAt: request.createdAt,
  updatedAt: request.updatedAt,
});

/** For its own member alone, since it holds the gift code. */
export const presentWithdrawal = (
  vault: Vault,
  request: StoredRequest,
  language: Language,
): Withdrawal => ({
  gift: request.sealedGift && JSON.parse(vault.open(request.sealedGift)),
  ...presentSummary(vault, request, language),
});
