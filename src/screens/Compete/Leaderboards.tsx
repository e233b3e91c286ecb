import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { competeRoutes } from '../../../contract/compete/routes';
import {
  PODIUM_SIZE,
  periodSchema,
  type Period,
} from '../../../contract/compete/schemas';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { earnTab } from '../../libs/utils/tabs.utils';
import LeaderPodium from './LeaderPodium';
import StandingList from './StandingList';
import { useStandings } from './useStandings';

const Leaderboards: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>('today');
  const query = useStandings(competeRoutes.leaderboard, { params: { period } });
  const board = query.data?.items.length ? query.data : undefined;

  const emptyState = (
    <Loaded query={query} rows={6} rowHeight={72}>
      {() => (
        <EmptyState
          icon="podium"
          title={t('compete.nobody')}
          detail={t('compete.unranked')}
          action={{
            label: t('compete.board.earn'),
            onPress: () => navigation.navigate('Tabs', earnTab('surveys')),
          }}
        />
      )}
    </Loaded>
  );

  return (
    <StandingList
      standings={board?.items.slice(PODIUM_SIZE) ?? []}
      me={board?.me}
      onRefresh={query.refetch}
      header={
        <>
          <Chips
            options={periodSchema.options.map(value => ({
              value,
              label: t(`compete.board.periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
          {board && <LeaderPodium board={board} />}
        </>
      }
      empty={board ? undefined : emptyState}
    />
  );
};

export default Leaderboards;
