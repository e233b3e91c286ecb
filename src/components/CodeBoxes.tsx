import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../contract/accounts/rules';
import { toAsciiDigits } from '../../contract/digits';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';
import { radius, space, type Tone } from '../libs/theme';
import Column from './Column';
import FieldError from './FieldError';
import Label from './Label';

interface CodeBoxesProps {
  label: string;
  value: string;
  error?: string;
  onChange(code: string): void;
  /** Called on the last digit. */
  onComplete(code: string): void;
}

/** Boxes drawn under one real input, so pasting and the system's code suggestion work. */
const CodeBoxes: React.FC<CodeBoxesProps> = ({
  label,
  value,
  error,
  onChange,
  onComplete,
}) => {
  const colors = useColors();
  const mirrored = useDirection() === 'rtl';
  const [focused, setFocused] = useState(false);

  const lookOf = (place: number): [ground: Tone, edge: Tone] => {
    if (place < value.length) {
      return ['tint', 'brand'];
    }
    if (focused && place === value.length) {
      return ['card', 'text'];
    }
    return ['card', error ? 'bad' : 'track'];
  };

  const take = (text: string): void => {
    const code = toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete(code);
    }
  };

  return (
    <Column gap="s" align="center">
      <View>
        <View aria-hidden style={[styles.boxes, mirrored && styles.unmirrored]}>
          {Array.from({ length: CODE_LENGTH }, (_, place) => {
            const [ground, edge] = lookOf(place);
            return (
              <View
                key={place}
                style={[
                  styles.box,
                  {
                    backgroundColor: colors[ground],
                    borderColor: colors[edge],
                  },
                ]}
              >
                <Label variant="figure" maxFontSizeMultiplier={1.2}>
                  {value[place]}
                </Label>
              </View>
            );
          })}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          value={value}
          onChangeText={take}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            { color: colors.clear },
          ]}
        />
      </View>
      <FieldError error={error} center />
    </Column>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.s },
  // A code reads left to right in every language.
  unmirrored: { flexDirection: 'row-reverse' },
  box: {
    width: 40,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.s,
    borderWidth: 1.5,
  },
  // iOS gives no touches to a view that is any fainter.
  input: { opacity: 0.02 },
});

export default CodeBoxes;
