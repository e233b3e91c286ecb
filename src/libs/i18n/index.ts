import './polyfills';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../../../contract/languages';

// Imported on demand, so that only the language in use is parsed.
const catalogues: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./locales/en.json'),
  ar: () => import('./locales/ar.json'),
  fr: () => import('./locales/fr.json'),
  es: () => import('./locales/es.json'),
  pt: () => import('./locales/pt.json'),
  de: () => import('./locales/de.json'),
  it: () => import('./locales/it.json'),
  nl: () => import('./locales/nl.json'),
  da: () => import('./locales/da.json'),
  sv: () => import('./locales/sv.json'),
  pl: () => import('./locales/pl.json'),
  ru: () => import('./locales/ru.json'),
  tr: () => import('./locales/tr.json'),
  hi: () => import('./locales/hi.json'),
  id: () => import('./locales/id.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
};

i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

export const loadLanguage = async (language: Language): Promise<void> => {
  const catalogue = await catalogues[language]();
  i18next.addResourceBundle(language, 'translation', catalogue.default);
  await i18next.changeLanguage(language);
};
