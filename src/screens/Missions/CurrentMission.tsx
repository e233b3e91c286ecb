import { bonusRoutes } from '../../../contract/bonuses/routes';
import Loaded from '../../components/Loaded';
import { useApi } from '../../libs/hooks/useApi';
import MissionSummary from './MissionSummary';

/** For Home: the unfinished mission that ends soonest. */
const CurrentMission: React.FC = () => (
  <Loaded
    compact
    query={useApi(bonusRoutes.missions, {}, { keepOffline: true })}
  >
    {({ items }) => {
      const current = items.find(mission => !mission.paid) ?? items[0];
      return current && <MissionSummary mission={current} />;
    }}
  </Loaded>
);

export default CurrentMission;
