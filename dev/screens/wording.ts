import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import type { Language } from '../../contract/languages';
import { ROOT } from '../paths';
import type { Take } from './scene';

export const appWording = (language: Language): Take['t'] => {
  const folder = path.join(ROOT, 'src/libs/i18n/locales', language);
  const translation = Object.fromEntries(
    readdirSync(folder)
      .filter(file => file.endsWith('.json'))
      .map(file => [
        path.parse(file).name,
        JSON.parse(readFileSync(path.join(folder, file), 'utf8')),
      ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) => i18n.t(key, values);
};
