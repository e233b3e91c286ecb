import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../libs/hooks/useColors';
import { useDirection } from '../../libs/hooks/useLanguage';

interface BarGraphProps {
  label: string;
  /** They run the way the language does. */
  values: number[];
  /** The index of the bar that stands out. */
  marked: number;
  /** What a screen reader says of that bar. */
  reading: string;
  onMark(index: number): void;
}

const HEIGHT = 72;
const LOWEST_BAR = 3;
const BAR_SHARE = 0.64;

const BarGraph: React.FC<BarGraphProps> = ({
  label,
  values,
  marked,
  reading,
  onMark,
}) => {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);
  const last = values.length - 1;
  const pitch = width / values.length;
  const highest = Math.max(1, ...values);
  // Turns an index into a place counted from the left, and back again.
  const flip = (index: number): number => (isMirrored ? last - index : index);
  const mark = (index: number): void =>
    onMark(Math.min(last, Math.max(0, index)));
  const markTouched = ({ nativeEvent }: GestureResponderEvent): void =>
    mark(flip(Math.floor(nativeEvent.locationX / pitch)));

  return (
    <View
      accessible
      // VoiceOver cannot adjust a `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={marked}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        mark(marked + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderMove={markTouched}
      onResponderRelease={markTouched}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.graph}
    >
      <Svg width="100%" height={HEIGHT}>
        {values.map((value, index) => {
          const height = LOWEST_BAR + ((HEIGHT - LOWEST_BAR) * value) / highest;
          const isPale = index !== marked && value > 0;
          const unmarked = isPale ? colors.brand : colors.track;
          return (
            <Rect
              key={index}
              x={(flip(index) + (1 - BAR_SHARE) / 2) * pitch}
              y={HEIGHT - height}
              width={pitch * BAR_SHARE}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={index === marked ? colors.figure : unmarked}
              fillOpacity={isPale ? 0.5 : 1}
            />
          );
        })}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  // A touch's position is relative to the view it lands on, so none may land on a bar.
  graph: { height: HEIGHT, pointerEvents: 'box-only' },
});

export default BarGraph;
