import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accountRoutes } from '../../../contract/accounts/routes';
import { inLanguage } from '../../../contract/common';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Achievement } from '../../../contract/compete/schemas';
import Amount from '../../components/Amount';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Label from '../../components/Label';
import { useAction } from '../../libs/hooks/useAction';
import { useGoalText } from '../../libs/hooks/useGoalText';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { useUnit } from '../../libs/hooks/useUnit';
import { TOUCH_TARGET, space } from '../../libs/theme';
import { withItem } from '../../libs/utils/page.utils';
import { updateCached } from '../../services/query.service';
import { toastSuccess } from '../../services/toast.service';
import Medal from './Medal';

interface AchievementTileProps {
  achievement: Achievement;
}

const ICONS = {
  lifetimeCoins: 'hand-coin',
  surveys: 'clipboard-check',
  streak: 'fire',
} as const;

const AchievementTile: React.FC<AchievementTileProps> = ({ achievement }) => {
  const { id, title, metric, threshold, progress, status, rewardCoins } =
    achievement;
  const { t } = useTranslation();
  const language = useLanguage();
  const unit = useUnit();
  const claim = useAction(competeRoutes.claimAchievement, {
    refreshes: [competeRoutes.achievements, accountRoutes.me],
    onDone: claimed => {
      updateCached(competeRoutes.achievements, {}, withItem(claimed));
      toastSuccess(
        t('bonuses.added', { amount: unit.worded(claimed.rewardCoins) }),
      );
    },
  });
  const { goal, soFar } = useGoalText(metric, threshold, progress);
  const note = {
    locked: soFar,
    unlocked: t('compete.achievement.unlocked'),
    claimed: t('bonuses.claimed'),
  }[status];

  return (
    <Card look={status === 'unlocked' ? 'tint' : 'plain'} style={styles.tile}>
      <Column align="center" style={styles.top}>
        <Medal
          icon={ICONS[metric]}
          status={status}
          fraction={progress / threshold}
        />
        <Label weight="semibold" center>
          {title ? inLanguage(title, language) : goal}
        </Label>
        {title && (
          <Label variant="note" tone="muted" center>
            {goal}
          </Label>
        )}
        <Label
          variant="note"
          tone={status === 'claimed' ? 'good' : 'muted'}
          center
        >
          {note}
        </Label>
      </Column>
      {status === 'claimed' ? (
        <Column align="center" style={styles.reward}>
          <Amount coins={rewardCoins} />
        </Column>
      ) : (
        <Button
          small
          needsNetwork
          look={status === 'unlocked' ? 'claim' : 'outline'}
          disabled={status === 'locked'}
          label={t('bonuses.claimAmount', { amount: unit.amount(rewardCoins) })}
          busy={claim.busy}
          onPress={() => claim.run({ params: { id } })}
          style={styles.claim}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.m },
  top: { flexGrow: 1 },
  reward: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  claim: { paddingHorizontal: space.xs },
});

export default AchievementTile;
