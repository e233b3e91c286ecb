import { directionOf, type Language } from '../../../contract/languages';
import { useLanguageStore } from '../stores/language.store';

export const useLanguage = (): Language =>
  useLanguageStore(state => state.language);

export const useDirection = (): 'ltr' | 'rtl' => directionOf(useLanguage());
