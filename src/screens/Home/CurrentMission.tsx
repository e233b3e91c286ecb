import { bonusRoutes } from '../../../contract/bonuses/routes';
import MissionSummary from '../Missions/MissionSummary';
import HomeSection from './HomeSection';

/** The unfinished mission that ends soonest. */
const CurrentMission: React.FC = () => (
  <HomeSection route={bonusRoutes.missions} height={88}>
    {({ items }) => {
      const current = items.find(mission => !mission.paid) ?? items[0];
      return current && <MissionSummary mission={current} />;
    }}
  </HomeSection>
);

export default CurrentMission;
