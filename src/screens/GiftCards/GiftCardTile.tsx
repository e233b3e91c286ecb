import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GiftCard } from '../../../contract/payouts/schemas';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Label from '../../components/Label';
import { space } from '../../libs/theme';
import CardArt from './CardArt';
import { useFaceValue } from './useFaceValue';

interface GiftCardTileProps {
  card: GiftCard;
}

const GiftCardTile: React.FC<GiftCardTileProps> = ({ card }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const faceValue = useFaceValue(card.currency);
  const cheapest = card.denominations.find(({ inStock }) => inStock);
  return (
    <Card
      onPress={() => navigation.navigate('GiftCard', { id: card.id })}
      style={styles.tile}
    >
      <CardArt card={card} />
      <Column align="start" style={styles.price}>
        <Label variant="note" tone="muted">
          {cheapest
            ? t('wallet.from', { amount: faceValue(cheapest.value) })
            : t('payouts.gift.soldOut')}
        </Label>
        {cheapest && <Amount coins={cheapest.coins} />}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { width: '48.3%', padding: 0, gap: 0 },
  price: { padding: space.m },
});

export default GiftCardTile;
