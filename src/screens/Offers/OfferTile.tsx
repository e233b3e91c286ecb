import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CATEGORY_OF } from '../../../contract/offers/rules';
import type { Offer } from '../../../contract/offers/schemas';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Label from '../../components/Label';
import { useFormat } from '../../libs/hooks/useFormat';
import { radius, space } from '../../libs/theme';
import OfferArt from './OfferArt';

interface OfferTileProps {
  offer: Offer;
}

export const TILE_GAP = space.m;

/** What the offer takes. A price is never left out. */
const useFacts = ({ type, steps, priceUsd }: Offer): string[] => {
  const { t } = useTranslation();
  const format = useFormat();
  const stepCount = t('offers.steps', { count: steps.length });
  if (priceUsd) {
    return [
      stepCount,
      t('offers.costs', { price: format.money(priceUsd, 'USD') }),
    ];
  }
  if (CATEGORY_OF[type] !== 'games') {
    return [t(`offers.types.${type}`), stepCount];
  }
  const goal = steps.at(-1)?.title ?? '';
  return steps.length > 1 ? [goal, stepCount] : [goal];
};

const OfferTile: React.FC<OfferTileProps> = ({ offer }) => {
  const navigation = useNavigation();
  const width = (useWindowDimensions().width - 2 * space.l - TILE_GAP) / 2;
  return (
    <Card
      onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}
      style={[styles.tile, { width }]}
    >
      <OfferArt offer={offer} />
      <Column style={styles.text}>
        <Label weight="semibold" numberOfLines={2}>
          {offer.title}
        </Label>
        <Label
          variant="note"
          tone="muted"
          numberOfLines={offer.priceUsd ? undefined : 3}
          style={styles.facts}
        >
          {useFacts(offer).join(' · ')}
        </Label>
        <Amount coins={offer.coins} />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { padding: 0, gap: 0, borderRadius: radius.m },
  text: { flexGrow: 1, padding: space.m, paddingEnd: space.s },
  facts: { marginBottom: 'auto', paddingBottom: 3 },
});

export default OfferTile;
