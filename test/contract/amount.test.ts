import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../contract/languages';
import { parseCoins } from '../../contract/payouts/amount';

test.each([
  ['٦٠٠٠', 'ar', 6000],
  ['٦٬٠٠٠', 'ar', 6000],
  ['\u200f۶۰۰۰ ', 'ar', 6000],
  ['६०००', 'hi', 6000],
  ['1,20,000', 'hi', 120_000],
  ['6.000', 'de', 6000],
  ['6.000,00', 'de', 6000],
  ["6'000", 'de', 6000],
  ['6\u202f000', 'fr', 6000],
  ['６，０００', 'ja', 6000],
  [' 6,000.0 ', 'en', 6000],
] as const)('%j in %s is %i coins', (typed, language, coins) => {
  expect(parseCoins(typed, language)).toEqual({ coins });
});

test.each([
  ['5,50', 'de', 'fraction'],
  ['6,000', 'de', 'fraction'],
  ['6.000', 'en', 'fraction'],
  ['٥٫٥', 'ar', 'fraction'],
  ['5.50', 'de', 'unreadable'],
  ['5,50', 'en', 'unreadable'],
  ['0,500', 'en', 'unreadable'],
  ['-6000', 'en', 'unreadable'],
  ['6e3', 'en', 'unreadable'],
  ['$6000', 'en', 'unreadable'],
  ['600²', 'en', 'unreadable'],
  ['9'.repeat(16), 'en', 'unreadable'],
  ['  ', 'en', 'empty'],
] as const)('%j in %s is refused as %s', (typed, language, fault) => {
  expect(parseCoins(typed, language)).toEqual({ coins: 0, fault });
});

const RUNS = { seed: 5000, numRuns: 500 };
const languages = fc.constantFrom(...LANGUAGES);
const wholeNumbers = fc.nat(2_000_000_000);

test('a whole number reads back in every language, grouped or not, in any digits', () => {
  const zeros = fc.constantFrom('0', '٠', '۰', '०', '০', '๐', '０');
  fc.assert(
    fc.property(
      wholeNumbers,
      languages,
      fc.boolean(),
      zeros,
      (coins, language, useGrouping, zero) => {
        const typed = coins
          .toLocaleString(language, { useGrouping, numberingSystem: 'latn' })
          .replace(/\d/g, digit =>
            String.fromCharCode(zero.charCodeAt(0) + Number(digit)),
          );
        expect(parseCoins(typed, language)).toEqual({ coins });
      },
    ),
    RUNS,
  );
});

test('a number with a fraction is never read as a whole one', () => {
  fc.assert(
    fc.property(
      wholeNumbers,
      fc.integer({ min: 1, max: 999 }),
      languages,
      (whole, thousandths, language) => {
        const typed = (whole + thousandths / 1000).toLocaleString(language);
        expect(parseCoins(typed, language).fault).toBe('fraction');
      },
    ),
    RUNS,
  );
});

test('any text gives a fault or a safe whole number', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."019.,' ٫٬") }),
  );
  fc.assert(
    fc.property(texts, languages, (typed, language) => {
      const { coins, fault } = parseCoins(typed, language);
      expect(fault ? coins === 0 : Number.isSafeInteger(coins)).toBe(true);
    }),
    RUNS,
  );
});
