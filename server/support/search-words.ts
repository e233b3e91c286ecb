import { toAsciiDigits } from '../../contract/digits';

const LONGEST_WORD = 20;
const SHORTEST_PREFIX = 3;
const MAX_QUERY_TERMS = 16;

// Accents, Arabic vowels and stretching, the Devanagari dot, and invisible characters.
const IGNORED = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\p{DI}/gu;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ى: 'ي',
  ة: 'ه',
};
const VARIANT_LETTER = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');
const THOUSANDS_MARK = /(?<=\d)[.,\u066c](?=\d{3}(?!\d))/g;
const ARABIC_ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
const ARABIC_PARTICLE = /^[وفبل](?=...)/;

// Japanese has no spaces and Korean joins its particles on, so both are indexed in pairs.
const PAIRED = String.raw`[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}]`;
const LETTER = String.raw`[\p{L}\p{M}\p{N}]`;
const RUN = new RegExp(
  `((?:(?=${PAIRED})${LETTER})+)|(?:(?!${PAIRED})${LETTER})+`,
  'gu',
);

const fold = (text: string): string =>
  toAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(THOUSANDS_MARK, '')
    .normalize('NFC');

const stemOf = (word: string): string =>
  [...word.replace(ARABIC_ARTICLE, '')].slice(0, LONGEST_WORD).join('');

/** Every pair of neighbours, then the last character alone. */
const pairsOf = (run: string): string[] =>
  [...run].map((character, index, all) => character + (all[index + 1] ?? ''));

const termsOf = (
  text: string,
  ofWord: (word: string) => string[],
  ofPairs: (pairs: string[]) => string[],
): string[] => [
  ...new Set(
    [...fold(text).matchAll(RUN)].flatMap(([run, paired]) =>
      paired ? ofPairs(pairsOf(run)) : ofWord(stemOf(run)),
    ),
  ),
];

/** What a text can be found by, whatever its case, accents or script. */
export const wordsOf = (text: string): string[] =>
  termsOf(
    text,
    word => [word, word.replace(ARABIC_PARTICLE, '')],
    pairs => pairs,
  );

/**
 * A `tsquery` for texts that hold every word, or a word that starts with it.
 * Terms are only letters and digits, so nothing typed can become an operator.
 */
export const queryOf = (text: string): string =>
  termsOf(
    text,
    word => [
      word.length < SHORTEST_PREFIX || /^\d+$/.test(word)
        ? `'${word}'`
        : `'${word}':*`,
    ],
    pairs =>
      pairs.length === 1
        ? [`'${pairs[0]}':*`]
        : pairs.slice(0, -1).map(pair => `'${pair}'`),
  )
    .slice(0, MAX_QUERY_TERMS)
    .join(' & ');
