import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { radius, space } from '../../libs/theme';
import { nameOfStanding } from './standing-name';

interface StandingRowProps {
  rank: number | null;
  name?: string | null;
  coins: number;
  isMe?: boolean;
  /** What this rank wins in a race. */
  prize?: number;
}

const StandingRow: React.FC<StandingRowProps> = ({
  rank,
  name,
  coins,
  isMe,
  prize,
}) => {
  const { t } = useTranslation();
  const { tint } = useColors();
  const format = useFormat();
  const unit = useUnit();
  const shownName = nameOfStanding({ name, isMe }, t);
  return (
    <Row accessible style={[styles.row, isMe && { backgroundColor: tint }]}>
      <Label variant="control" center style={styles.rank}>
        {rank ? format.number(rank) : '–'}
      </Label>
      <Disc
        size={36}
        name={shownName}
        {...(isMe && { ground: 'brand', tone: 'onBrand' })}
      />
      <Row fill style={styles.name}>
        <Label
          weight={isMe ? 'semibold' : 'regular'}
          numberOfLines={1}
          ownDirection
        >
          {shownName}
        </Label>
      </Row>
      <Column align="end">
        <Label variant="control">{unit.amount(coins)}</Label>
        {prize !== undefined && (
          <Label variant="badge" tone="accent">
            {t('compete.race.prize', { amount: unit.amount(prize) })}
          </Label>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingStart: space.s,
    paddingEnd: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.m,
  },
  rank: { minWidth: 32, flexShrink: 0 },
  name: { paddingHorizontal: space.xs },
});

export default memo(StandingRow);
