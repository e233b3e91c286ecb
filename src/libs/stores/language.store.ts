import { create } from 'zustand';
import type { Language } from '../../../contract/languages';

/** The language on screen. Change it through `language.service`. */
export const useLanguageStore = create<{ language: Language }>(() => ({
  language: 'en',
}));
