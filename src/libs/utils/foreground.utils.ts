import { AppState } from 'react-native';

/** Calls back each time the app returns to the front. Returns the function that stops it. */
export const onForeground = (listener: () => unknown): (() => void) => {
  const subscription = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  return () => subscription.remove();
};
