import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../contract/languages';
import { refusalsBySubject } from '../../contract/refusals';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const APP = {
  name: 'the app',
  code: ['src', 'dev/phone'],
  locales: 'src/libs/i18n/locales',
};
const SERVER = {
  name: 'the server',
  code: ['server'],
  locales: 'server/locales',
};

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const wordsOf = (part, language) =>
  Object.fromEntries(
    flatten(
      JSON.parse(readFileSync(`${part.locales}/${language}.json`, 'utf8')),
    ),
  );

const placeholdersOf = text => [...new Set(text.match(/{{.*?}}/g))].sort();

const sourceOf = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');

describe.each([APP, SERVER])('$name', part => {
  const english = wordsOf(part, 'en');
  const keys = [
    ...new Set(Object.keys(english).map(key => key.replace(PLURAL, ''))),
  ];

  describe.each(LANGUAGES)('in %s', language => {
    const words = wordsOf(part, language);

    test('has every key and plural form, and no other', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions()
        .pluralCategories;
      // i18next lets any language word zero apart.
      const formsOf = key =>
        `${key}_zero` in words ? new Set([...forms, 'zero']) : forms;
      const expected = keys.flatMap(key =>
        key in english ? key : [...formsOf(key)].map(form => `${key}_${form}`),
      );
      expect(
        Object.keys(words)
          .filter(key => words[key].trim())
          .sort(),
      ).toEqual(expected.sort());
    });

    test('keeps the placeholders', () => {
      const wrong = Object.keys(words).filter(key => {
        // Arabic says "one" and "two" with the noun's own form.
        const mayDropCount = language === 'ar' && /_(zero|one|two)$/.test(key);
        const listOf = text =>
          placeholdersOf(text)
            .filter(name => !(mayDropCount && name.startsWith('{{count')))
            .join();
        return (
          listOf(words[key]) !== listOf(english[key.replace(PLURAL, '_other')])
        );
      });
      expect(wrong).toEqual([]);
    });

    if (language !== 'en') {
      test('leaves no sentence in English', () => {
        const isSentence = text => /[a-z]+ [a-z]+ [a-z]+/.test(text);
        expect(
          keys.filter(
            key =>
              key in english &&
              isSentence(english[key]) &&
              words[key] === english[key],
          ),
        ).toEqual([]);
      });
    }
  });

  const source = part.code.map(sourceOf).join('\n');

  test('uses every key', () => {
    const vocabulary = new Set((source + sourceOf('contract')).match(/\w+/g));
    const templates = [...source.matchAll(/`([\w.]*(?:\${[^}]+}[\w.]*)+)`/g)]
      .map(([, template]) => template.split(/\${[^}]+}/))
      .filter(pieces => /\w\.|\.\w/.test(pieces.join(' ')))
      .map(
        pieces =>
          new RegExp(
            `^${pieces.map(piece => piece.replaceAll('.', '\\.')).join('(\\w+)')}$`,
          ),
      );
    const isPicked = key => {
      const [, group, last] = /^(.+)\.(\w+)$/.exec(key);
      return (
        group.includes('.') &&
        source.includes(`'${group}'`) &&
        vocabulary.has(last)
      );
    };
    // A key built at run time counts only if the code names what fills it in.
    const isBuilt = key =>
      templates.some(template =>
        template
          .exec(key)
          ?.slice(1)
          .every(word => vocabulary.has(word)),
      );
    expect(
      keys.filter(
        key => !source.includes(`'${key}'`) && !isBuilt(key) && !isPicked(key),
      ),
    ).toEqual([]);
  });

  test('has every key that the code asks for', () => {
    const asked = [...source.matchAll(/(?:\bt|\))\(\s*'(\w+\.[\w.]+)'/g)].map(
      ([, key]) => key,
    );
    expect(asked.length).toBeGreaterThan(5);
    expect(asked.filter(key => !keys.includes(key))).toEqual([]);
  });
});

test('the app has words for every refusal', () => {
  const english = wordsOf(APP, 'en');
  const keys = Object.entries(refusalsBySubject).flatMap(([subject, table]) =>
    Object.keys(table).map(code => `${subject}.refusals.${code}`),
  );
  expect(keys.filter(key => !english[key])).toEqual([]);
});
