import './polyfills';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../../../contract/languages';

// Imported on demand, so that only the language in use is parsed.
const catalogues: Partial<
  Record<Language, () => Promise<{ default: object }>>
> = {
  en: () => import('./locales/en.json'),
  ar: () => import('./locales/ar.json'),
};

i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

export const speak = async (language: Language): Promise<void> => {
  const catalogue = await (catalogues[language] ?? catalogues.en)?.();
  i18next.addResourceBundle(language, 'translation', catalogue?.default);
  await i18next.changeLanguage(language);
};
