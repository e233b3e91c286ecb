import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius, space } from '../libs/theme';
import Label from './Label';

interface StageBarProps {
  stages: string[];
  /** The index of the stage reached. */
  current: number;
  /** The stage reached is a bad ending. */
  failed?: boolean;
}

const StageBar: React.FC<StageBarProps> = ({ stages, current, failed }) => {
  const colors = useColors();
  const currentTone = failed ? 'bad' : 'accent';
  const fillOf = (index: number): string => {
    if (index > current) {
      return colors.track;
    }
    return failed && index === current ? colors.bad : colors.brand;
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={stages[current]}
      aria-valuemin={0}
      aria-valuemax={stages.length}
      aria-valuenow={current + 1}
      style={styles.bar}
    >
      {stages.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={[styles.line, { backgroundColor: fillOf(index) }]} />
          <Label
            variant="note"
            weight={index === current ? 'semibold' : 'regular'}
            tone={index === current ? currentTone : 'muted'}
            center
          >
            {stage}
          </Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.s },
  stage: { flexGrow: 1, flexShrink: 1, minWidth: '28%', gap: 6 },
  line: { height: 8, borderRadius: radius.pill },
});

export default StageBar;
