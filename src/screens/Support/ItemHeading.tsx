import { useTranslation } from 'react-i18next';
import type { LinkedItem } from '../../../contract/support/schemas';
import Column from '../../components/Column';
import type { IconName } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { TOPIC_ICONS } from '../Surveys/topic-icons';
import { CATEGORY_ICONS, titleOfItem } from './ticket-looks';

interface ItemHeadingProps {
  item: LinkedItem;
  /** Its day, time spent and coins unless given. */
  notes?: (string | undefined)[];
  /** Shown at the end. */
  children?: React.ReactNode;
}

const KIND_ICONS: Record<LinkedItem['kind'], IconName> = {
  attempt: TOPIC_ICONS.general,
  offerStep: 'tag-outline',
  entry: 'wallet-outline',
  withdrawal: CATEGORY_ICONS.withdrawal,
};

const ItemHeading: React.FC<ItemHeadingProps> = ({ item, notes, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const { brand } = useColors();
  const shownNotes = notes ?? [
    format.day(item.at),
    item.minutes && format.duration(item.minutes),
    unit.worded(item.coins),
  ];
  return (
    <Row gap="m">
      <IconTile
        icon={item.topic ? TOPIC_ICONS[item.topic] : KIND_ICONS[item.kind]}
        color={item.color ?? brand}
      />
      <Column fill>
        <Label variant="control" numberOfLines={2}>
          {titleOfItem(item, t)}
        </Label>
        <Label variant="note" tone="muted">
          {shownNotes.filter(Boolean).join(' · ')}
        </Label>
      </Column>
      {children}
    </Row>
  );
};

export default ItemHeading;
