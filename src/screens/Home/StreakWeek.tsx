import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { dailyCoins } from '../../../contract/bonuses/rules';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { space } from '../../libs/theme';

interface StreakWeekProps {
  /** The day of the streak. */
  today: number;
  claimed: boolean;
}

const WEEK = 7;
const NARROW_PHONE = 360;

const DISCS = {
  past: { icon: 'check' },
  today: { icon: 'fire', ground: 'brand', tone: 'onBrand' },
  claimedToday: { icon: 'check-bold', ground: 'brand', tone: 'onBrand' },
  ahead: { icon: 'gift-outline', ground: 'card', tone: 'muted' },
} as const;

/** The seven days of the streak that today falls in. They stay in coins: money would round their rise away. */
const StreakWeek: React.FC<StreakWeekProps> = ({ today, claimed }) => {
  const { t } = useTranslation();
  const size = useWindowDimensions().width < NARROW_PHONE ? 32 : 36;
  const first = today - ((today - 1) % WEEK);
  const discFor = (day: number): keyof typeof DISCS => {
    if (day === today) {
      return claimed ? 'claimedToday' : 'today';
    }
    return day < today ? 'past' : 'ahead';
  };

  return (
    <Row
      spread
      accessible
      role="img"
      aria-label={t('bonuses.daily.streak', {
        count: claimed ? today : today - 1,
      })}
      style={styles.week}
    >
      {Array.from({ length: WEEK }, (_, offset) => first + offset).map(day => (
        <Column key={day} align="center">
          <Disc size={size} {...DISCS[discFor(day)]} />
          <Label
            variant="note"
            weight={day === today ? 'bold' : 'regular'}
            tone={day === today ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {dailyCoins(day)}
          </Label>
        </Column>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ week: { gap: 0, marginTop: space.xs } });

export default StreakWeek;
