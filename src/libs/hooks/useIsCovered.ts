import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Whether another screen is on show. Unlike `useIsFocused`, it also works outside the navigator. */
export const useIsCovered = (): boolean => {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = (['focus', 'blur'] as const).map(event =>
        screen?.addListener(event, listener),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() === false);
};
