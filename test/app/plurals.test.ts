import { t } from 'i18next';
import { LANGUAGES } from '../../contract/languages';
import { loadLanguage } from '../../src/libs/i18n';
import arabic from '../../src/libs/i18n/locales/ar.json';

test.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
])('in Arabic, %i coins take the form "%s"', async (count, form) => {
  await loadLanguage('ar');

  expect(t('common.coins', { count, returnDetails: true })).toMatchObject({
    exactUsedKey: `common.coins_${form}`,
    res: arabic.common[`coins_${form}`].replace(/{{.*}}/, count),
  });
});

test('in Portuguese, no coins are plural', async () => {
  await loadLanguage('pt');

  expect([0, 1].map(count => t('common.coins', { count }))).toEqual([
    '0 moedas',
    '1 moeda',
  ]);
});

test('the app brings plural rules of its own for every language', () => {
  expect(String(Intl.PluralRules)).not.toContain('[native code]');
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);
});
