import { borders, iso1A2Codes } from '@rapideditor/country-coder';
import type { NamedCountry } from '../../contract/accounts/schemas';
import type { Language } from '../../contract/languages';
import { Refusal } from '../libs/refusal';

// The reserved codes name unions, or parts of a country that has a code already.
const CODES = new Set(
  borders.features.flatMap(({ properties: { iso1A2, isoStatus } }) =>
    iso1A2 && isoStatus !== 'excRes' ? iso1A2 : [],
  ),
);

const isCountry = (code: string): boolean => CODES.has(code);

export const checkCountry = (code: string): void => {
  if (!isCountry(code)) {
    throw new Refusal('unknown_country', { field: 'country' });
  }
};

/** A territory with a code of its own comes before the state that it belongs to. */
export const countryAt = (latitude: number, longitude: number): string | null =>
  iso1A2Codes([longitude, latitude]).find(isCountry) ?? null;

const nameAll = (language: Language): NamedCountry[] => {
  const local = new Intl.DisplayNames(language, { type: 'region' });
  const english = new Intl.DisplayNames('en', { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return [...CODES]
    .map(code => ({
      code,
      name: local.of(code) ?? code,
      englishName: english.of(code) ?? code,
    }))
    .sort((one, other) => compare(one.name, other.name));
};

const named: Partial<Record<Language, NamedCountry[]>> = {};

export const countriesIn = (language: Language): NamedCountry[] =>
  (named[language] ??= nameAll(language));
