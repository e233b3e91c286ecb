import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useMe } from '../libs/hooks/useMe';
import { useReducedMotion } from '../libs/hooks/useReducedMotion';
import Amount from './Amount';

const COUNT_UP_MS = 700;

/** The confirmed balance, live, counting to each new value. */
const Balance: React.FC = () => {
  const confirmed = useMe(me => me.balance.confirmed) ?? 0;
  const reducedMotion = useReducedMotion();
  const [counter] = useState(() => new Animated.Value(confirmed));
  const [shown, setShown] = useState(confirmed);

  useEffect(() => {
    const listener = counter.addListener(({ value }) =>
      setShown(Math.round(value)),
    );
    Animated.timing(counter, {
      toValue: confirmed,
      duration: reducedMotion ? 0 : COUNT_UP_MS,
      useNativeDriver: false,
    }).start();
    return () => counter.removeListener(listener);
  }, [confirmed, counter, reducedMotion]);

  return <Amount coins={shown} variant="balance" />;
};

export default Balance;
