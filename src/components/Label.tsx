import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useFontScale } from '../libs/hooks/useFontScale';
import { useDirection } from '../libs/hooks/useLanguage';
import { useTypeStyle } from '../libs/hooks/useTypeStyle';
import {
  MAX_FONT_SCALE,
  type Tone,
  type TypeVariant,
  type Weight,
} from '../libs/theme';

export interface LabelProps extends TextProps {
  variant?: TypeVariant;
  weight?: Weight;
  tone?: Tone;
  center?: boolean;
  /** Takes the room left in a row. */
  fill?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
  /** For what people wrote, which may not run the way the app does. */
  ownDirection?: boolean;
}

/** iOS shrinks fitted text to nothing when its frame is rounded a hair below its line. */
const LINE_SLACK = Platform.OS === 'ios' ? 0.05 : 0;

const ONE_WORD = /^[a-zà-žа-яё]+$/i;
const LETTERS_THAT_FIT_ANYWHERE = 9;
const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };

const Label: React.FC<LabelProps> = ({
  variant = 'secondary',
  weight,
  tone = 'text',
  center,
  fill,
  tabular,
  ownDirection,
  style,
  ...given
}) => {
  const fontScale = useFontScale();
  const isLongWord =
    typeof given.children === 'string' &&
    given.children.length * fontScale > LETTERS_THAT_FIT_ANYWHERE &&
    ONE_WORD.test(given.children);
  // A word too long for its place would otherwise be split at any letter.
  const text =
    isLongWord && !ownDirection ? { ...given, ...SHRINK_TO_FIT } : given;
  const { lineHeight = 0, ...font } = useTypeStyle(variant, weight);
  const slack = text.adjustsFontSizeToFit ? LINE_SLACK : 0;
  const direction = useDirection();
  const writingDirection = ownDirection ? undefined : direction;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...text}
      style={[
        styles.label,
        font,
        {
          color: useColors()[tone],
          lineHeight: lineHeight - slack,
          writingDirection,
        },
        center && styles.center,
        fill && styles.fill,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  // A phone reads "left" as the layout's start; "auto" would follow the system's language.
  label: { flexShrink: 1, textAlign: Platform.select({ native: 'left' }) },
  center: { textAlign: 'center' },
  fill: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

export default Label;
