import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import type { Language } from '../../contract/languages';
import { ROOT } from '../paths';
import type { Take } from './scene';

export const appWording = (language: Language): Take['t'] => {
  const file = path.join(ROOT, `src/libs/i18n/locales/${language}.json`);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {
      [language]: { translation: JSON.parse(readFileSync(file, 'utf8')) },
    },
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) => i18n.t(key, values);
};
