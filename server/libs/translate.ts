import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../contract/languages';

const i18n = createInstance();
// Mail is plain text, so there is no markup to escape.
i18n.init({ resources: {}, interpolation: { escapeValue: false } });

export const translatorFor = (language: Language): TFunction => {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    const file = path.join(__dirname, `../locales/${language}.json`);
    i18n.addResourceBundle(
      language,
      'translation',
      JSON.parse(readFileSync(file, 'utf8')),
    );
  }
  return i18n.getFixedT(language);
};
