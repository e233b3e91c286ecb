import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import type { CompeteSegment, TabProps } from '../../types/navigation.types';
import AchievementGrid from './AchievementGrid';
import Leaderboards from './Leaderboards';
import RaceList from './RaceList';

const SEGMENTS: CompeteSegment[] = ['races', 'leaderboards', 'achievements'];

const CompeteScreen: React.FC<TabProps<'Compete'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'races';
  return (
    <Screen tab title={t('common.tabs.Compete')}>
      <Segments
        options={SEGMENTS.map(value => ({
          value,
          label: t(`compete.segments.${value}`),
        }))}
        value={segment}
        onChange={chosen => navigation.setParams({ segment: chosen })}
      />
      {segment === 'races' && <RaceList />}
      {segment === 'leaderboards' && <Leaderboards />}
      {segment === 'achievements' && <AchievementGrid />}
    </Screen>
  );
};

export default CompeteScreen;
