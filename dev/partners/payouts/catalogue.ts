import type { z } from 'zod';
import type {
  giftCardsSection,
  payoutMethodsSection,
} from '../../../server/payouts/payouts.config';

type Method = NonNullable<z.input<typeof payoutMethodsSection.schema>>[number];
type Card = NonNullable<z.input<typeof giftCardsSection.schema>>[number];

export const PROVIDER_ID = 'harbor-pay';

interface Market {
  currency: string;
  /** A round sample, not a quotation. */
  perUsd: number;
  /** The smallest gift card's face value. */
  note: number;
  countries: string[];
}

const market = (
  currency: string,
  perUsd: number,
  note: number,
  countries: string,
): Market => ({
  currency,
  perUsd,
  note,
  countries: countries.split(' '),
});

const MARKETS = [
  market('USD', 1, 5, 'US'),
  market('EUR', 0.92, 5, 'DE AT FR BE ES PT IT NL IE'),
  market('GBP', 0.79, 5, 'GB'),
  market('CAD', 1.36, 10, 'CA'),
  market('AUD', 1.52, 10, 'AU'),
  market('CHF', 0.88, 5, 'CH'),
  market('DKK', 6.86, 50, 'DK'),
  market('SEK', 10.5, 100, 'SE'),
  market('PLN', 3.98, 25, 'PL'),
  market('RUB', 92, 500, 'RU'),
  market('TRY', 41, 250, 'TR'),
  market('BRL', 5.4, 30, 'BR'),
  market('MXN', 18.4, 100, 'MX'),
  market('INR', 86, 500, 'IN'),
  market('IDR', 16_200, 100_000, 'ID'),
  market('JPY', 150, 1000, 'JP'),
  market('KRW', 1380, 10_000, 'KR'),
  market('EGP', 49, 250, 'EG'),
  market('SAR', 3.75, 25, 'SA'),
  market('AED', 3.6725, 25, 'AE'),
  market('KWD', 0.307, 2, 'KW'),
];

export const SAMPLE_RATES = Object.fromEntries(
  MARKETS.map(({ currency, perUsd }) => [currency, perUsd]),
);

const WITH_IBAN = 'EUR GBP CHF DKK SEK PLN TRY SAR AED KWD EGP'.split(' ');

/** The first market keeps the plain ids. */
const placeIn = (
  { currency, countries }: Market,
  id: string,
): Pick<Method, 'id' | 'currency' | 'countries'> => ({
  id: currency === 'USD' ? id : `${id}-${currency.toLowerCase()}`,
  currency,
  countries,
});

export const SAMPLE_METHODS = MARKETS.flatMap((where): Method[] => [
  {
    ...placeIn(where, 'email'),
    name: 'Harbor Pay',
    destinationKind: 'email',
    provider: PROVIDER_ID,
    usualHours: 2,
  },
  WITH_IBAN.includes(where.currency)
    ? {
        ...placeIn(where, 'bank'),
        name: 'Girolane',
        destinationKind: 'iban',
        provider: PROVIDER_ID,
        minCoins: 10_000,
        feeCoins: 250,
      }
    : {
        ...placeIn(where, 'mobile'),
        name: 'Dialcash',
        destinationKind: 'phone',
        provider: PROVIDER_ID,
        minCoins: 7500,
        feePercent: 2,
        usualHours: 24,
      },
]);

const BRANDS = [
  {
    id: 'pagewise',
    brand: 'Pagewise Books',
    category: 'books',
    brandColor: '#147A4B',
    notes: [1, 2, 5, 10],
  },
  {
    id: 'cartwell',
    brand: 'Cartwell',
    category: 'shopping',
    brandColor: '#2456D6',
    notes: [1, 2, 5, 10],
  },
  {
    id: 'pixel-lantern',
    brand: 'Pixel Lantern',
    category: 'games',
    brandColor: '#6B3FD1',
    notes: [2, 4, 10],
  },
  {
    id: 'ember-oat',
    brand: 'Ember & Oat',
    category: 'coffee',
    brandColor: '#B4470F',
    notes: [1, 2, 3],
  },
  {
    id: 'reelnight',
    brand: 'Reelnight',
    category: 'films',
    brandColor: '#C2255C',
    notes: [3, 6],
  },
  {
    id: 'farebird',
    brand: 'Farebird',
    category: 'travel',
    brandColor: '#0B7285',
    notes: [5, 10, 20],
  },
] as const;

export const SAMPLE_CARDS = MARKETS.flatMap(where =>
  BRANDS.map(({ id, notes, ...look }): Card => ({
    ...placeIn(where, id),
    ...look,
    denominations: notes.map(count => count * where.note),
    provider: PROVIDER_ID,
  })),
);
