import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../libs/theme';

interface ColumnProps extends ViewProps {
  gap?: Space;
  align?: 'start' | 'center' | 'end';
  fill?: boolean;
}

const Column: React.FC<ColumnProps> = ({
  gap,
  align,
  fill,
  style,
  ...view
}) => (
  <View
    {...view}
    style={[
      gap ? { gap: space[gap] } : styles.lines,
      align && styles[align],
      fill && styles.fill,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  lines: { gap: 2 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  fill: { flex: 1 },
});

export default Column;
