import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Me } from '../../contract/accounts/schemas';
import {
  directionOf,
  isLanguage,
  type Language,
} from '../../contract/languages';
import { loadLanguage } from '../libs/i18n';
import { useLanguageStore } from '../libs/stores/language.store';
import { reportPreferences } from './member.service';
import { queryClient } from './query.service';
import { deviceStorage } from './storage.service';

const SHOWN_KEY = 'language';
const PHONE_KEY = 'phone-language';
/** Holds a choice until the server has it. */
const UNSENT_KEY = 'unsent-language';

const show = async (language: Language): Promise<void> => {
  await loadLanguage(language);
  useLanguageStore.setState({ language });
  // These hold from the next launch; until then the root view's direction does the mirroring.
  const isRtl = directionOf(language) === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
};

const switchTo = async (language: Language): Promise<void> => {
  await deviceStorage.setItem(SHOWN_KEY, language);
  await show(language);
};

/** Shows at once, signed out or offline too. `settleLanguage` takes it to the server. */
export const chooseLanguage = async (language: Language): Promise<void> => {
  await deviceStorage.setItem(UNSENT_KEY, language);
  await switchTo(language);
};

/** Starts in the language last shown, unless the one that the phone's settings give the app has changed since. */
export const restoreLanguage = async (): Promise<void> => {
  const phoneLanguage =
    getLocales()
      .map(locale => locale.languageCode)
      .find(isLanguage) ?? 'en';
  const [shown, phoneLanguageBefore] = await Promise.all([
    deviceStorage.getItem(SHOWN_KEY),
    deviceStorage.getItem(PHONE_KEY),
  ]);
  if (phoneLanguageBefore && phoneLanguageBefore !== phoneLanguage) {
    await chooseLanguage(phoneLanguage);
  } else {
    await show(isLanguage(shown) ? shown : phoneLanguage);
  }
  await deviceStorage.setItem(PHONE_KEY, phoneLanguage);
};

export const forgetUnsentLanguage = (): Promise<void> =>
  deviceStorage.removeItem(UNSENT_KEY);

/** Takes the member's stored language, unless a choice made here is waiting. */
export const adoptLanguage = async ({ language }: Me): Promise<void> => {
  if (
    !(await deviceStorage.getItem(UNSENT_KEY)) &&
    (await deviceStorage.getItem(SHOWN_KEY)) !== language
  ) {
    await switchTo(language);
    queryClient.invalidateQueries();
  }
};

/** Brings the screen and the account to one language, and refetches what the server words. */
export const settleLanguage = async (me: Me): Promise<void> => {
  const language = await deviceStorage.getItem(UNSENT_KEY);
  if (!isLanguage(language)) {
    await adoptLanguage(me);
  } else if (!me.deletionRequestedAt) {
    await reportPreferences({ language });
    queryClient.invalidateQueries();
    if ((await deviceStorage.getItem(UNSENT_KEY)) === language) {
      await forgetUnsentLanguage();
    }
  }
};
