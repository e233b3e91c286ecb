import type { LinkedItem } from '../../../contract/support/schemas';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { useMe } from '../../libs/hooks/useMe';
import { openDestination } from '../../services/navigation.service';
import type { Destination } from '../../types/navigation.types';
import ItemHeading from './ItemHeading';

interface ItemLinkProps {
  item: LinkedItem;
}

const SCREENS = {
  attempt: 'Attempt',
  entry: 'Entry',
  withdrawal: 'RequestStatus',
} as const;

const destinationOf = ({ kind, id }: LinkedItem): Destination =>
  kind === 'offerStep'
    ? { name: 'MyOffers', params: undefined }
    : { name: SCREENS[kind], params: { id } };

const ItemLink: React.FC<ItemLinkProps> = ({ item }) => {
  // An account locked for deletion has no screen but the withdrawal's.
  const canOpen =
    !useMe(me => me.deletionRequestedAt) || item.kind === 'withdrawal';
  return (
    <Card
      look="outline"
      onPress={canOpen ? () => openDestination(destinationOf(item)) : undefined}
    >
      <ItemHeading item={item}>
        {canOpen && <Icon name="chevron-right" />}
      </ItemHeading>
    </Card>
  );
};

export default ItemLink;
