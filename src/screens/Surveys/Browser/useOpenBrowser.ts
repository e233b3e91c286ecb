import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OpenedAttempt } from '../../../../contract/surveys/schemas';
import { toast } from '../../../services/toast.service';

export type BrowserOpening = 'push' | 'replace';

/** Opens an attempt in the browser. A member who has moved on during a slow answer is asked instead. */
export const useOpenBrowser = (
  opening: BrowserOpening = 'push',
): ((attempt: OpenedAttempt) => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return attempt => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions[opening]('SurveyBrowser', attempt));
      return;
    }
    toast({
      kind: 'info',
      title: t('surveys.attempt.resume'),
      action: {
        label: t('common.continue'),
        run: () =>
          navigation.dispatch(StackActions.push('SurveyBrowser', attempt)),
      },
    });
  };
};
