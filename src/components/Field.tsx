import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';
import { useTypeStyle } from '../libs/hooks/useTypeStyle';
import { radius, space } from '../libs/theme';
import Column from './Column';
import Label from './Label';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** For emails, codes and numbers. */
  leftToRight?: boolean;
  ref?: React.Ref<TextInput>;
}

const Field: React.FC<FieldProps> = ({
  label,
  hint,
  error,
  leftToRight,
  style,
  onBlur,
  ...input
}) => {
  const colors = useColors();
  const appDirection = useDirection();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? colors.brand : colors.card;
  return (
    <Column gap="xs">
      <Label variant="note" weight="semibold">
        {label}
      </Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[leftToRight ? 'ltr' : appDirection],
          useTypeStyle('control', 'regular'),
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.bad : restingEdge,
          },
          input.multiline && styles.multiline,
          style,
        ]}
      />
      {error ? (
        <Label role="alert" variant="note" tone="bad">
          {error}
        </Label>
      ) : null}
      {hint && !error ? (
        <Label variant="note" tone="muted">
          {hint}
        </Label>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: space.l,
    paddingVertical: 14,
    borderRadius: radius.m,
    borderWidth: 1.5,
  },
  // Unlike Text, an input does not mirror its alignment.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right' },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
});

export default Field;
