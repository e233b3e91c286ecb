import { StyleSheet, View } from 'react-native';
import type { Offer } from '../../../contract/offers/schemas';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import { useColors } from '../../libs/hooks/useColors';
import { radius, space } from '../../libs/theme';
import { textColorOn } from '../../libs/utils/color.utils';
import { iconOfOffer } from './offer-icons';

interface OfferArtProps {
  offer: Offer;
  /** The large version, which leaves room for content to overlap it. */
  hero?: boolean;
}

export const HERO_OVERLAP = space.xl;

/** An offer's picture and its partner's name, on the partner's colour. */
const OfferArt: React.FC<OfferArtProps> = ({ offer, hero }) => {
  const color = textColorOn(offer.brandColor);
  return (
    <View
      style={[
        styles.art,
        hero && styles.hero,
        { backgroundColor: offer.brandColor },
      ]}
    >
      <View
        style={[
          styles.sheen,
          hero && styles.heroSheen,
          { backgroundColor: useColors().sheen },
        ]}
      />
      <Icon name={iconOfOffer(offer)} size={hero ? 76 : 44} color={color} />
      <Label
        variant={hero ? 'control' : 'badge'}
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {offer.partnerName}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  art: {
    minHeight: 104,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: space.m,
    paddingBottom: 14,
    overflow: 'hidden',
  },
  hero: {
    minHeight: 176,
    padding: space.l,
    paddingBottom: space.l + HERO_OVERLAP,
  },
  sheen: {
    position: 'absolute',
    top: -106,
    end: -108,
    width: 228,
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
  heroSheen: { top: -200, end: -170, width: 420 },
  name: { maxWidth: '100%' },
});

export default OfferArt;
