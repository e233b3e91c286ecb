import { bonusRoutes } from '../../../contract/bonuses/routes';
import Loaded from '../../components/Loaded';
import { useApi } from '../../libs/hooks/useApi';
import DropCard from './DropCard';
import NextDrop from './NextDrop';

const Drops: React.FC = () => (
  <Loaded
    compact
    rowHeight={76}
    query={useApi(bonusRoutes.drops, {}, { keepOffline: true })}
  >
    {({ items, nextStartsAt }) =>
      items.length > 0
        ? items.map(drop => (
            <DropCard key={drop.id} drop={drop} nextStartsAt={nextStartsAt} />
          ))
        : nextStartsAt && <NextDrop startsAt={nextStartsAt} />
    }
  </Loaded>
);

export default Drops;
