import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';
import { useTypeStyle } from '../libs/hooks/useTypeStyle';
import { radius, space } from '../libs/theme';
import Column from './Column';
import FieldError from './FieldError';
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
  const restingEdge = focused ? colors.brand : colors.track;
  return (
    <Column gap="xs">
      <Label variant="note" weight="semibold">
        {label}
      </Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        // iOS moves a multiline field clear of the keyboard only if it grows instead of scrolling.
        scrollEnabled={input.multiline ? false : undefined}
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
          input.multiline ? styles.multiline : styles.oneLine,
          style,
        ]}
      />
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
  input: {
    paddingHorizontal: space.l,
    borderRadius: radius.m,
    borderWidth: 1.5,
  },
  // Unlike Text, an input does not mirror its alignment.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right' },
  // With a line height, iOS sets typed text too low and cuts a long one at a dash.
  oneLine: { minHeight: 52, paddingVertical: space.s, lineHeight: undefined },
  multiline: { paddingVertical: 14, minHeight: 140, textAlignVertical: 'top' },
});

export default Field;
