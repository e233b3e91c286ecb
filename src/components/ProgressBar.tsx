import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius } from '../libs/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader says. */
  label: string;
  height?: number;
}

const ProgressBar: React.FC<ProgressBarProps> = ({
  fraction,
  label,
  height = 8,
}) => {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.rounded, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.rounded,
          { height, width: `${percent}%`, backgroundColor: colors.brand },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.pill, overflow: 'hidden' },
});

export default ProgressBar;
