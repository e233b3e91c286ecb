import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { space } from '../libs/theme';
import Label from './Label';

interface FigureRowProps {
  figures: { value: string; label: string }[];
}

const WIDE_CHARACTER = 14.5;
const NARROW_PHONE = 350;

const FigureRow: React.FC<FigureRowProps> = ({ figures }) => {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...figures.map(figure => figure.value.length));
  const fits =
    width >= NARROW_PHONE &&
    longest * WIDE_CHARACTER * fontScale <
      (width - 2 * space.l) / figures.length;
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.figure,
            index > 0 && styles.ruled,
            { borderColor: colors.track },
          ]}
        >
          <Label
            variant={fits ? 'figure' : 'title'}
            weight="bold"
            tone="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            center
          >
            {value}
          </Label>
          <Label variant="note" tone="muted" maxFontSizeMultiplier={1.2} center>
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '31%',
    paddingHorizontal: space.xs,
  },
  ruled: { borderStartWidth: 1 },
});

export default FigureRow;
