import { useTranslation } from 'react-i18next';
import type { MissionMetric } from '../../../contract/bonuses/schemas';
import type { AchievementMetric } from '../../../contract/compete/schemas';
import { useFormat } from './useFormat';
import { useUnit } from './useUnit';

/** Words a mission's step or an achievement, and how far the member has come. */
export const useGoalText = (
  metric: MissionMetric | AchievementMetric,
  target: number,
  progress: number,
): { goal: string; soFar: string } => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const figure =
    metric === 'coins' || metric === 'lifetimeCoins'
      ? unit.amount
      : format.number;
  return {
    goal: t(`bonuses.goals.${metric}`, {
      count: target,
      amount: unit.worded(target),
    }),
    soFar: t('bonuses.progress', {
      done: figure(progress),
      total: figure(target),
    }),
  };
};
