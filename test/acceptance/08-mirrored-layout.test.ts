import { expect, test } from 'vitest';
import { appWording } from '../../dev/screens/wording';
import english from '../../src/libs/i18n/locales/en.json';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer();
const openApp = withPhones(server);

const TABS = ['Home', 'Earn', 'Compete', 'Wallet', 'More'];
const arabic = appWording('ar');
const arabicTabs = TABS.map(tab => arabic(`common.tabs.${tab}`));

const textsOf = catalogue =>
  typeof catalogue === 'string'
    ? [catalogue]
    : Object.values(catalogue).flatMap(textsOf);
const wordsOf = text => text.match(/[A-Z]?[a-z]{3,}/g) ?? [];
const englishWords = new Set(textsOf(english).flatMap(wordsOf));
englishWords.delete('Sayworth');

test('Mirrored layout: in Arabic, tabs and layout mirror and all labels are Arabic', async () => {
  const page = await openApp(await server.signIn({ displayName: 'نور' }));
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const across = async locator => (await locator.boundingBox()).x;
  const leftToRight = async names => {
    const places = await Promise.all(
      names.map(name => across(control('tab', name))),
    );
    return names.toSorted(
      (one, other) => places[names.indexOf(one)] - places[names.indexOf(other)],
    );
  };

  expect(await leftToRight(TABS)).toEqual(TABS);
  await tap(page, 'Settings');
  expect(await across(control('button', 'Back'))).toBeLessThan(50);
  expect(await across(control('heading', 'Preferences'))).toBeLessThan(50);

  await tap(page, /^Language/);
  await control('radio', 'العربية').click();
  await see(page, 'التفضيلات');
  expect(await across(control('button', 'رجوع'))).toBeGreaterThan(250);
  expect(await across(control('heading', 'التفضيلات'))).toBeGreaterThan(250);

  await control('button', 'رجوع').click();
  for (const name of arabicTabs) {
    await control('tab', name).click();
    await page
      .locator('[aria-busy="true"]:visible')
      .first()
      .waitFor({ state: 'detached' });
    await expect
      .poll(async () =>
        wordsOf(await page.innerText('body')).filter(word =>
          englishWords.has(word),
        ),
      )
      .toEqual([]);
  }
  expect(await leftToRight(arabicTabs)).toEqual(arabicTabs.toReversed());
});
