import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../libs/theme';
import type { ChoiceProps } from '../types/choice.types';
import Chip from './Chip';
import Row from './Row';

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** More chips after the choices. */
  children?: React.ReactNode;
}

/** Scrolls from edge to edge of a padded screen. */
const Chips = <Value,>({
  options,
  value,
  onChange,
  children,
}: ChipsProps<Value>): React.ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.content}
  >
    <Row role="tablist">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.l,
    marginVertical: -space.xs,
  },
  content: { paddingHorizontal: space.l, gap: space.s },
});

export default Chips;
