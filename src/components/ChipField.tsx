import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import Column from './Column';
import FieldError from './FieldError';
import Label from './Label';
import { space } from '../libs/theme';
import type { ChoiceProps } from '../types/choice.types';

interface ChipFieldProps<Value> extends ChoiceProps<Value> {
  label: string;
  error?: string;
}

/** A form's choice, with every option in sight. */
const ChipField = <Value,>({
  label,
  error,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>): React.ReactNode => (
  <Column>
    <Label variant="note" weight="semibold">
      {label}
    </Label>
    <View role="tablist" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
    <FieldError error={error} />
  </Column>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});

export default ChipField;
