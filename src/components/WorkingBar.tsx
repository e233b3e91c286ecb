import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useColors } from '../libs/hooks/useColors';

const HEIGHT = 3;

/** Creeps along under the top bar during a slow write, since not every control can show a spinner. */
const WorkingBar: React.FC = () => {
  const { brand } = useColors();
  const isWorking = useIsMutating() > 0;
  const [scaleX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isWorking) {
      const creep = Animated.timing(scaleX, {
        toValue: 1,
        delay: 300,
        duration: 15_000,
        easing: Easing.out(Easing.exp),
        useNativeDriver: true,
        isInteraction: false,
      });
      creep.start();
      return () => creep.reset();
    }
  }, [isWorking, scaleX]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.bar, { backgroundColor: brand, transform: [{ scaleX }] }]}
    />
  );
};

const styles = StyleSheet.create({
  bar: { height: HEIGHT, marginTop: -HEIGHT, pointerEvents: 'none' },
});

export default WorkingBar;
