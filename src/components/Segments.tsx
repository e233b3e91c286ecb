import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { TOUCH_TARGET, radius, space } from '../libs/theme';
import type { ChoiceProps } from '../types/choice.types';
import Label from './Label';
import Touchable from './Touchable';

const Segments = <Value,>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.ReactNode => {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.hairline }]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Label
              weight={chosen ? 'semibold' : 'medium'}
              tone={chosen ? 'accent' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              center
            >
              {option.label}
            </Label>
            {chosen && (
              <View
                style={[styles.underline, { backgroundColor: colors.brand }]}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    start: '16%',
    end: '16%',
    height: 3,
    borderRadius: radius.pill,
  },
});

export default Segments;
