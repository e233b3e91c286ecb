import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';

const HEIGHT = 3;

const CreepingBar: React.FC = () => {
  const { brand } = useColors();
  const [scaleX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const creep = Animated.timing(scaleX, {
      toValue: 1,
      delay: 300,
      duration: 15_000,
      easing: Easing.out(Easing.exp),
      useNativeDriver: true,
      isInteraction: false,
    });
    creep.start();
    return () => creep.stop();
  }, [scaleX]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.bar, { backgroundColor: brand, transform: [{ scaleX }] }]}
    />
  );
};

/** Shows under the top bar during a slow write, since not every control can show a spinner. */
const WorkingBar: React.FC = () => useIsMutating() > 0 && <CreepingBar />;

const styles = StyleSheet.create({
  bar: { height: HEIGHT, marginTop: -HEIGHT, pointerEvents: 'none' },
});

export default WorkingBar;
