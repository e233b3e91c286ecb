import type { WithdrawalSummary } from '../../../contract/payouts/schemas';
import Disc from '../../components/Disc';
import IconTile from '../../components/IconTile';
import { CATEGORY_ICONS } from '../GiftCards/category-icons';

interface RequestPictureProps {
  request: WithdrawalSummary;
  size: number;
}

const RequestPicture: React.FC<RequestPictureProps> = ({
  request: { card },
  size,
}) =>
  card ? (
    <IconTile
      icon={CATEGORY_ICONS[card.category]}
      color={card.brandColor}
      size={size}
    />
  ) : (
    <Disc icon="bank-outline" size={size} />
  );

export default RequestPicture;
