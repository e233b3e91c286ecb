import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { radius, space } from '../libs/theme';
import type { Option } from '../types/choice.types';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Touchable from './Touchable';

interface ChoiceTilesProps<Value> {
  options: readonly (Option<Value> & {
    detail?: string;
    icon?: IconName;
    disabled?: boolean;
  })[];
  chosen: readonly Value[];
  onPress(value: Value): void;
  multiple?: boolean;
}

const AVERAGE_LETTER = 8.6;
/** The margins, borders and padding of two tiles side by side. */
const ROOM_AROUND_WORDS = 92;

const ChoiceTiles = <Value,>({
  options,
  chosen,
  onPress,
  multiple,
}: ChoiceTilesProps<Value>): React.ReactNode => {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const lettersInHalf =
    (width - ROOM_AROUND_WORDS) / 2 / (AVERAGE_LETTER * fontScale);
  const fitsTwo = options.every(({ label }) =>
    label.split(/[ -]/).every(word => word.length <= lettersInHalf),
  );
  return (
    <View role={multiple ? 'group' : 'radiogroup'} style={styles.grid}>
      {options.map(({ value, label, detail, icon, disabled }) => {
        const isChosen = chosen.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onPress(value)}
            style={[
              styles.tile,
              isChosen
                ? { borderColor: colors.brand, backgroundColor: colors.tint }
                : { borderColor: colors.hairline },
              fitsTwo && styles.half,
              icon && styles.fromTop,
              disabled && styles.disabled,
            ]}
          >
            {icon && <Icon name={icon} tone={isChosen ? 'accent' : 'muted'} />}
            <Label
              weight={isChosen ? 'semibold' : 'medium'}
              style={styles.text}
            >
              {label}
            </Label>
            {detail ? (
              <Label variant="note" tone="muted" style={styles.text}>
                {detail}
              </Label>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.m,
  },
  tile: {
    width: '100%',
    minHeight: 52,
    gap: 2,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 2,
  },
  half: { width: '48.3%' },
  fromTop: { justifyContent: 'flex-start', paddingVertical: space.m },
  text: { maxWidth: '100%' },
  disabled: { opacity: 0.4 },
});

export default ChoiceTiles;
