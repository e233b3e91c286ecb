import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Achievement } from '../../../contract/compete/schemas';
import FigureRow from '../../components/FigureRow';
import ShortList from '../../components/ShortList';
import { useApi } from '../../libs/hooks/useApi';
import { useFontScale } from '../../libs/hooks/useFontScale';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { space } from '../../libs/theme';
import AchievementTile from './AchievementTile';

/** Rewards to claim come first, then the nearest goals, then what is done. */
const urgencyOf = ({ status, progress, threshold }: Achievement): number =>
  status === 'claimed' ? -1 : progress / threshold;

const ROOM_FOR_TWO = 290;

const AchievementGrid: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const fitsTwo = useWindowDimensions().width >= ROOM_FOR_TWO * useFontScale();
  return (
    <ShortList
      tiles
      query={useApi(competeRoutes.achievements, {}, { keepOffline: true })}
      empty={{
        icon: 'medal-outline',
        title: t('compete.achievement.empty'),
        detail: t('compete.achievement.emptyDetail'),
      }}
    >
      {all => {
        const those = (status: Achievement['status']): Achievement[] =>
          all.filter(achievement => achievement.status === status);
        const collected = those('claimed').reduce(
          (sum, { rewardCoins }) => sum + rewardCoins,
          0,
        );
        return (
          <>
            <FigureRow
              figures={[
                {
                  value: format.leftToRight(
                    `${all.length - those('locked').length}/${all.length}`,
                  ),
                  label: t('compete.achievement.unlocked'),
                },
                {
                  value: format.number(those('unlocked').length),
                  label: t('compete.achievement.toClaim'),
                },
                {
                  value: unit.amount(collected),
                  label: t('compete.achievement.collected'),
                },
              ]}
            />
            <View style={styles.grid}>
              {[...all]
                .sort((a, b) => urgencyOf(b) - urgencyOf(a))
                .map(achievement => (
                  <View
                    key={achievement.id}
                    style={[styles.cell, fitsTwo && styles.half]}
                  >
                    <AchievementTile achievement={achievement} />
                  </View>
                ))}
            </View>
          </>
        );
      }}
    </ShortList>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.m / 2,
  },
  cell: { width: '100%', padding: space.m / 2 },
  half: { width: '50%' },
});

export default AchievementGrid;
