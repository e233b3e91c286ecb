import { useTranslation } from 'react-i18next';
import { competeRoutes } from '../../../contract/compete/routes';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useUnit } from '../../libs/hooks/useUnit';
import type { ScreenProps } from '../../types/navigation.types';
import JoinButton from './JoinButton';
import { prizeWon } from './prize-won';
import RaceHero from './RaceHero';
import RaceHint from './RaceHint';
import RaceTerms from './RaceTerms';
import StandingList from './StandingList';
import { useStandings } from './useStandings';

const RaceScreen: React.FC<ScreenProps<'Race'>> = ({ route: { params } }) => {
  const { t } = useTranslation();
  const unit = useUnit();
  const query = useStandings(competeRoutes.race, { params });
  const race = query.data;
  const title = t('compete.race.title');

  if (!race) {
    return <LoadingScreen title={title} query={query} />;
  }

  const { status, me } = race;
  const prize = prizeWon(race);
  const isOpen = status === 'upcoming' || status === 'active';
  return (
    <Screen title={title} footer={isOpen && !me && <JoinButton race={race} />}>
      <StandingList
        standings={race.standings}
        me={status === 'upcoming' ? null : me}
        prizes={race.prizes}
        onRefresh={query.refetch}
        header={
          <>
            <RaceHero race={race} />
            {prize !== undefined && (
              <Banner
                look="good"
                icon="trophy"
                title={t('compete.race.won', { amount: unit.worded(prize) })}
                detail={t('compete.race.prizePaid')}
              />
            )}
            {status === 'active' && <RaceHint race={race} />}
            <RaceTerms race={race} />
            <SectionTitle title={t('compete.race.standings')} />
          </>
        }
        empty={
          <EmptyState
            icon="flag-checkered"
            title={t(
              status === 'upcoming'
                ? 'compete.race.notStarted'
                : 'compete.nobody',
            )}
          />
        }
      />
    </Screen>
  );
};

export default RaceScreen;
