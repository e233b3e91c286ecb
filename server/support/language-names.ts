import { LANGUAGES, type Language } from '../../contract/languages';

type Names = Record<Language, string>;

const namesByReader: Partial<Record<Language, Names>> = {};

const nameAll = (reader: Language): Names => {
  const names = new Intl.DisplayNames(reader, { type: 'language' });
  return Object.fromEntries(
    LANGUAGES.map(language => [language, names.of(language)]),
  ) as Names;
};

/** The phone has no names for languages, so the server gives them in the agent's own. */
export const languageNamesIn = (reader: Language): Names =>
  (namesByReader[reader] ??= nameAll(reader));
