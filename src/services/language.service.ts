import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import {
  directionOf,
  isLanguage,
  type Language,
} from '../../contract/languages';
import { speak } from '../libs/i18n';
import { useLanguageStore } from '../libs/stores/language.store';
import { deviceStorage } from './storage.service';

const STORAGE_KEY = 'language';

const show = async (language: Language): Promise<void> => {
  await speak(language);
  useLanguageStore.setState({ language });
  // These hold from the next launch; until then the root view's direction does the mirroring.
  const isRtl = directionOf(language) === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
};

/** Starts in the language last chosen, or else the phone's. */
export const restoreLanguage = async (): Promise<void> => {
  const wanted = [
    await deviceStorage.getItem(STORAGE_KEY),
    ...getLocales().map(locale => locale.languageCode),
  ];
  await show(wanted.find(isLanguage) ?? 'en');
};

export const chooseLanguage = async (language: Language): Promise<void> => {
  await show(language);
  await deviceStorage.setItem(STORAGE_KEY, language);
};
