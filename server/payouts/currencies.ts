import countryToCurrency from 'country-to-currency';

const BY_COUNTRY: Record<string, string> = countryToCurrency;

/** Those that a country uses. No other has a rate. */
export const CURRENCIES = new Set(Object.values(BY_COUNTRY));

export const currencyOf = (country: string): string | undefined =>
  BY_COUNTRY[country];
