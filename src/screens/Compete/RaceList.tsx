import { useTranslation } from 'react-i18next';
import { competeRoutes } from '../../../contract/compete/routes';
import type { Race } from '../../../contract/compete/schemas';
import SectionTitle from '../../components/SectionTitle';
import ShortList from '../../components/ShortList';
import ActiveRace from './ActiveRace';
import RaceRow from './RaceRow';
import { useStandings } from './useStandings';

const section = (title: string, races: Race[]): React.ReactNode =>
  races.length > 0 && (
    <>
      <SectionTitle title={title} />
      {races.map(race => (
        <RaceRow key={race.id} race={race} />
      ))}
    </>
  );

const RaceList: React.FC = () => {
  const { t } = useTranslation();
  return (
    <ShortList
      query={useStandings(competeRoutes.races, {})}
      empty={{
        icon: 'trophy-outline',
        title: t('compete.race.empty'),
        detail: t('compete.race.emptyDetail'),
      }}
    >
      {races => {
        const those = (...statuses: Race['status'][]): Race[] =>
          races.filter(race => statuses.includes(race.status));
        return (
          <>
            {those('active').map(race => (
              <ActiveRace key={race.id} race={race} />
            ))}
            {section(t('compete.race.upcoming'), those('upcoming'))}
            {section(t('compete.race.recent'), those('counting', 'final'))}
          </>
        );
      }}
    </ShortList>
  );
};

export default RaceList;
