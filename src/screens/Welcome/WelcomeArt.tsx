import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Coin from '../../../assets/imgs/coin.svg';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { useDirection } from '../../libs/hooks/useLanguage';
import { radius } from '../../libs/theme';

const CANVAS = { width: 390, height: 290 };
const SMALLEST_SCALE = 0.45;

const CARDS = [
  {
    topic: 'shopping',
    icon: 'cart-outline',
    color: '#147A4B',
    minutes: 10,
    coins: 900,
    start: 23,
    top: 28,
    tilt: -6,
    opacity: 0.78,
  },
  {
    topic: 'travel',
    icon: 'airplane',
    color: '#6B3FD1',
    minutes: 4,
    coins: 340,
    start: 77,
    top: 110,
    tilt: 4,
    opacity: 0.94,
  },
  {
    topic: 'streaming',
    icon: 'television-play',
    color: '#2456D6',
    minutes: 6,
    coins: 620,
    start: 36,
    top: 196,
    tilt: -3,
    opacity: 1,
  },
] as const;

/** A drawing of three survey cards. It shrinks to the room that the words leave. */
const WelcomeArt: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const lean = useDirection() === 'rtl' ? -1 : 1;
  const [scale, setScale] = useState(0);

  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height),
        )
      }
    >
      {scale >= SMALLEST_SCALE && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          {CARDS.map(
            ({ topic, icon, color, minutes, coins, tilt, ...place }) => (
              <Row
                key={topic}
                gap="m"
                style={[
                  styles.card,
                  place,
                  {
                    backgroundColor: colors.page,
                    borderColor: colors.sheen,
                    boxShadow: `0 10px 24px -8px ${colors.scrim}`,
                    transform: [{ rotate: `${tilt * lean}deg` }],
                  },
                ]}
              >
                <IconTile icon={icon} color={color} />
                <Column fill>
                  <Label
                    variant="control"
                    numberOfLines={1}
                    allowFontScaling={false}
                  >
                    {t(`accounts.welcome.${topic}`)}
                  </Label>
                  <Label variant="note" tone="muted" allowFontScaling={false}>
                    {format.duration(minutes)}
                  </Label>
                </Column>
                <Row gap="xs">
                  <Coin width={18} height={18} />
                  <Label
                    variant="control"
                    weight="bold"
                    allowFontScaling={false}
                  >
                    {format.number(coins)}
                  </Label>
                </Row>
              </Row>
            ),
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  canvas: { position: 'absolute', ...CANVAS },
  card: {
    position: 'absolute',
    width: 290,
    height: 72,
    paddingHorizontal: 14,
    borderRadius: radius.l,
    borderWidth: 1,
  },
});

export default WelcomeArt;
