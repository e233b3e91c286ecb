import {
  postcodeValidator,
  postcodeValidatorExistsForCountry,
} from 'postcode-validator';
import { z } from 'zod';
import { toAsciiDigits } from '../digits';
import {
  NONE,
  QUESTIONS,
  type Answer,
  type Question,
  type QuestionId,
} from './questions';

// Asked only where the census does, and with that census's broad groups.
const ETHNIC_GROUPS: Record<string, string> = {
  US: 'asian black hispanic indigenous middleEastern white mixed other',
  CA: 'asian black hispanic indigenous middleEastern white mixed other',
  GB: 'asian black middleEastern white mixed other',
  BR: 'asian black indigenous white mixed other',
  ZA: 'asian black white mixed other',
};

/** Their answers mean something else in another country. */
export const LOCAL_QUESTIONS: QuestionId[] = [
  'postcode',
  'income',
  'ethnicity',
];

/** The question as it is asked in a country, if it is. */
export const questionIn = (
  id: QuestionId,
  country: string,
): Question | undefined => {
  if (id === 'ethnicity') {
    const options = ETHNIC_GROUPS[country]?.split(' ');
    return options && { ...QUESTIONS[id], kind: 'single', options };
  }
  return id === 'postcode' && !postcodeValidatorExistsForCountry(country)
    ? undefined
    : QUESTIONS[id];
};

// Each step is roughly a third of a typical household's yearly income.
const INCOME_STEPS: [countries: string, currency: string, step: number][] = [
  ['US', 'USD', 25_000],
  ['GB', 'GBP', 15_000],
  ['CA', 'CAD', 30_000],
  ['AU', 'AUD', 30_000],
  ['NZ', 'NZD', 35_000],
  ['CH', 'CHF', 35_000],
  ['DE AT NL IE', 'EUR', 20_000],
  ['FR BE FI', 'EUR', 15_000],
  ['ES IT PT', 'EUR', 10_000],
  ['DK', 'DKK', 175_000],
  ['SE', 'SEK', 200_000],
  ['PL', 'PLN', 40_000],
  ['RU', 'RUB', 400_000],
  ['TR', 'TRY', 250_000],
  ['BR', 'BRL', 20_000],
  ['MX', 'MXN', 100_000],
  ['CO', 'COP', 12_000_000],
  ['SA', 'SAR', 60_000],
  ['AE', 'AED', 80_000],
  ['EG', 'EGP', 50_000],
  ['MA', 'MAD', 30_000],
  ['IN', 'INR', 150_000],
  ['ID', 'IDR', 25_000_000],
  ['JP', 'JPY', 2_000_000],
  ['KR', 'KRW', 20_000_000],
];

/** The five sums that part a country's six income bands. */
export const incomeBandsIn = (
  country: string,
): { currency: string; edges: number[] } => {
  const [, currency = 'USD', step = 5000] =
    INCOME_STEPS.find(([countries]) => countries.includes(country)) ?? [];
  return { currency, edges: [1, 2, 3, 4, 6].map(steps => steps * step) };
};

const asTyped = (text: string): string =>
  toAsciiDigits(text.normalize('NFKC')).trim();

const BRITISH_POSTCODE = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** Without separators, apart from the British space that tells district N1 from N11. */
export const tidyPostcode = (text: string): string =>
  asTyped(text)
    .toUpperCase()
    .replace(/[\s.\-‐-―−ー〒]/g, '')
    .replace(BRITISH_POSTCODE, '$1 $2');

const isPostcode = (code: string, country: string): boolean =>
  postcodeValidator(code, country) ||
  [...code].some((_, at) =>
    postcodeValidator(`${code.slice(0, at)}-${code.slice(at)}`, country),
  );

/** Checks an answer as a person gives it, and yields it as it is stored. */
export const answerSchemaFor = (
  question: Question,
  country: string,
): z.ZodType<Answer, Answer> => {
  if (question.kind === 'postcode') {
    return (
      z
        .string()
        .transform(tidyPostcode)
        .refine(code => isPostcode(code, country))
        // The last four digits of a long ZIP code narrow it to a few homes.
        .transform(code => (country === 'US' ? code.slice(0, 5) : code))
    );
  }
  if (question.kind === 'number') {
    return z
      .union([z.number(), z.string()])
      .transform(given => asTyped(String(given)))
      .pipe(z.string().regex(/^\d+$/))
      .transform(Number)
      .pipe(z.number().min(question.min).max(question.max));
  }
  const { kind, options } = question;
  return z
    .array(z.enum(options))
    .min(1)
    .transform(chosen => options.filter(option => chosen.includes(option)))
    .refine(
      chosen =>
        chosen.length === 1 || (kind === 'multiple' && !chosen.includes(NONE)),
    );
};
