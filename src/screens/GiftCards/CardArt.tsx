import { StyleSheet, View } from 'react-native';
import type { GiftCard } from '../../../contract/payouts/schemas';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { radius, space } from '../../libs/theme';
import { textColorOn } from '../../libs/utils/color.utils';
import { CATEGORY_ICONS } from './category-icons';

interface CardArtProps {
  card: GiftCard;
  /** Draws the card at full size, with this value on it. */
  faceValue?: string;
}

const CardArt: React.FC<CardArtProps> = ({ card, faceValue }) => {
  const ribbon = { backgroundColor: useColors().sheen };
  const ink = { color: textColorOn(card.brandColor) };
  const isFull = faceValue !== undefined;
  return (
    <View
      style={[
        styles.card,
        isFull && styles.full,
        { backgroundColor: card.brandColor },
      ]}
    >
      <View style={[styles.down, ribbon]} />
      <View style={[styles.across, ribbon]} />
      <Row spread>
        <Icon
          name={CATEGORY_ICONS[card.category]}
          size={isFull ? 48 : 32}
          {...ink}
        />
      </Row>
      <Row spread wrap>
        <Label
          variant={isFull ? 'title' : 'secondary'}
          weight="bold"
          style={ink}
        >
          {card.brand}
        </Label>
        {isFull && (
          <Label variant="balance" style={ink}>
            {faceValue}
          </Label>
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 108,
    justifyContent: 'space-between',
    gap: space.s,
    padding: space.m,
    overflow: 'hidden',
  },
  full: {
    flexGrow: 0,
    minHeight: 188,
    padding: space.xl,
    paddingBottom: space.m,
    borderRadius: radius.xl,
  },
  down: { position: 'absolute', top: 0, bottom: 0, end: '16%', width: '9%' },
  across: { position: 'absolute', start: 0, end: 0, top: '44%', height: '14%' },
});

export default CardArt;
