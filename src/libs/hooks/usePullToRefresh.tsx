import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './useColors';

/** A list's `refreshControl`. It spins for a pull only, not for refetches in the background. */
export const usePullToRefresh = (
  onRefresh: (() => Promise<unknown>) | undefined,
): React.ReactElement<RefreshControlProps> | undefined => {
  const { brand } = useColors();
  const [pulled, setPulled] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={pulled}
        tintColor={brand}
        colors={[brand]}
        onRefresh={() => {
          setPulled(true);
          onRefresh().finally(() => setPulled(false));
        }}
      />
    )
  );
};
