import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useUnit } from '../../libs/hooks/useUnit';

/** Tells a screen reader what a claim paid. A toast would cover the balance as it counts up. */
export const useAnnounceClaim = (): ((coins: number) => void) => {
  const { t } = useTranslation();
  const unit = useUnit();
  return coins =>
    AccessibilityInfo.announceForAccessibility(
      t('bonuses.added', { amount: unit.worded(coins) }),
    );
};
