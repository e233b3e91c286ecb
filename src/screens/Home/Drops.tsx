import { bonusRoutes } from '../../../contract/bonuses/routes';
import DropCard from './DropCard';
import HomeSection from './HomeSection';
import NextDrop from './NextDrop';

const Drops: React.FC = () => (
  <HomeSection route={bonusRoutes.drops} height={76}>
    {({ items, nextStartsAt }) =>
      items.length > 0
        ? items.map(drop => (
            <DropCard key={drop.id} drop={drop} nextStartsAt={nextStartsAt} />
          ))
        : nextStartsAt && <NextDrop startsAt={nextStartsAt} />
    }
  </HomeSection>
);

export default Drops;
