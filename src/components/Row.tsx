import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../libs/theme';

interface RowProps extends ViewProps {
  gap?: Space;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
  fill?: boolean;
}

const Row: React.FC<RowProps> = ({
  gap = 's',
  spread,
  wrap,
  fill,
  style,
  ...view
}) => (
  <View
    {...view}
    style={[
      styles.row,
      { gap: space[gap] },
      spread && styles.spread,
      wrap && styles.wrap,
      fill && styles.fill,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

export default Row;
