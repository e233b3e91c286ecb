import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from './useIsCovered';

/** Has a screen reader say the text as it appears. On a phone `role="alert"` is silent, and iOS has no live regions. */
export const useAnnouncement = (text: string | false | undefined): void => {
  const spoken = !useIsCovered() && text;
  useEffect(() => {
    if (spoken) {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken]);
};
