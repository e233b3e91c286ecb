import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../contract/languages';

const folder = path.join(__dirname, '../locales');
const i18n = createInstance();
// Mail is plain text, so there is no markup to escape.
i18n.init({
  resources: {},
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

for (const language of readdirSync(folder)) {
  for (const file of readdirSync(path.join(folder, language))) {
    i18n.addResourceBundle(language, 'translation', {
      [path.parse(file).name]: JSON.parse(
        readFileSync(path.join(folder, language, file), 'utf8'),
      ),
    });
  }
}

export const translatorFor = (language: Language): TFunction =>
  i18n.getFixedT(language);
