import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  Animated,
  Easing,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useDirection } from '../libs/hooks/useLanguage';
import { useIsOnline } from '../libs/stores/connection.store';
import { radius, space } from '../libs/theme';
import Icon from './Icon';
import Label from './Label';

interface ConfirmSliderProps {
  label: string;
  /** The thumb goes back afterwards, as soon as the slider is not `busy`. */
  onConfirm(): unknown;
  busy: boolean;
  disabled?: boolean;
}

const HEIGHT = 56;
const INSET = 4;
const FAR_ENOUGH = 0.85;
const HOLD_MS = 1200;

const glide = (
  progress: Animated.Value,
  toValue: number,
  duration: number = 150,
): Animated.CompositeAnimation =>
  Animated.timing(progress, {
    toValue,
    duration,
    easing: Easing.linear,
    useNativeDriver: true,
  });

/** Confirms a cash-out. Someone who cannot drag holds the track, or activates it with a screen reader. */
const ConfirmSlider: React.FC<ConfirmSliderProps> = ({
  label,
  onConfirm,
  busy,
  disabled,
}) => {
  const colors = useColors();
  const forward = useDirection() === 'rtl' ? -1 : 1;
  const unavailable = !useIsOnline() || disabled;
  const [travel, setTravel] = useState(1);
  const [progress] = useState(() => new Animated.Value(0));
  const [confirming, setConfirming] = useState(false);
  const grabbedAt = useRef(0);
  const atEnd = confirming || busy;
  const inert = unavailable || atEnd;

  useEffect(() => glide(progress, Number(atEnd)).start(), [atEnd, progress]);
  const letGo = (): void => glide(progress, Number(atEnd)).start();

  const confirm = async (): Promise<void> => {
    if (!inert) {
      setConfirming(true);
      await onConfirm();
      setConfirming(false);
    }
  };

  const draggedPart = ({ nativeEvent }: GestureResponderEvent): number =>
    ((nativeEvent.pageX - grabbedAt.current) * forward) / travel;
  const between = (
    from: number,
    to: number,
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({
      inputRange: [0, 1],
      outputRange: [from, to],
      extrapolate: 'clamp',
    });

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setTravel(nativeEvent.layout.width - HEIGHT)
      }
      style={[styles.slider, unavailable && styles.unavailable]}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={inert}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={confirm}
        onAccessibilityTap={confirm}
        onPressIn={() =>
          glide(progress, 1, HOLD_MS).start(
            ({ finished }) => finished && confirm(),
          )
        }
        onPressOut={letGo}
        style={[styles.track, { backgroundColor: colors.button }]}
      >
        <Animated.View style={{ opacity: between(1, 0) }}>
          <Label variant="control" tone="onButton" center>
            {label}
          </Label>
        </Animated.View>
      </Pressable>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => !inert}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent }) => {
          grabbedAt.current = nativeEvent.pageX;
          // Keeps Android's scroll view from taking the touch.
          return true;
        }}
        onResponderMove={event => progress.setValue(draggedPart(event))}
        onResponderRelease={event =>
          draggedPart(event) >= FAR_ENOUGH ? confirm() : letGo()
        }
        onResponderTerminate={letGo}
        style={[
          styles.thumb,
          {
            backgroundColor: colors.brand,
            transform: [{ translateX: between(0, travel * forward) }],
          },
        ]}
      >
        {busy ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <Icon name="chevron-double-right" tone="onBrand" />
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  slider: { justifyContent: 'center', userSelect: 'none' },
  unavailable: { opacity: 0.4 },
  track: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: HEIGHT,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  thumb: {
    position: 'absolute',
    start: INSET,
    width: HEIGHT - 2 * INSET,
    height: HEIGHT - 2 * INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default ConfirmSlider;
