import { StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius, space } from '../libs/theme';
import Column from './Column';
import FieldError from './FieldError';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Touchable from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
const SelectField: React.FC<SelectFieldProps> = ({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  hint,
  error,
  onPress,
}) => {
  const { card, track, bad } = useColors();
  return (
    <Column gap="xs">
      <Label variant="note" weight="semibold">
        {label}
      </Label>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[
          styles.box,
          { backgroundColor: card, borderColor: error ? bad : track },
        ]}
      >
        <Label
          variant="control"
          weight="regular"
          tone={value ? 'text' : 'muted'}
          fill
        >
          {value ?? placeholder}
        </Label>
        <Icon name={icon} size={20} tone="muted" />
      </Touchable>
      <FieldError error={error} />
      {hint && !error ? (
        <Label variant="note" tone="muted">
          {hint}
        </Label>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1.5,
  },
});

export default SelectField;
