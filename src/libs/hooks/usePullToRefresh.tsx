import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { queryClient } from '../../services/query.service';
import { toastError } from '../../services/toast.service';
import { useColors } from './useColors';

const failureSince = (moment: number): Error | null | undefined =>
  queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .find(({ state }) => state.error && state.errorUpdatedAt >= moment)?.state
    .error;

/** A list's `refreshControl`. It spins for a pull only, not for refetches in the background. */
export const usePullToRefresh = (
  onRefresh: (() => Promise<unknown>) | undefined,
): React.ReactElement<RefreshControlProps> | undefined => {
  const { brand } = useColors();
  const [pulled, setPulled] = useState(false);
  const pull = async (): Promise<void> => {
    const pulledAt = Date.now();
    setPulled(true);
    await onRefresh?.().finally(() => setPulled(false));
    // The old answer stays on screen, and would pass for a new one.
    const failure = failureSince(pulledAt);
    if (failure) {
      toastError(failure, pull);
    }
  };
  return (
    onRefresh && (
      <RefreshControl
        refreshing={pulled}
        tintColor={brand}
        colors={[brand]}
        onRefresh={pull}
      />
    )
  );
};
