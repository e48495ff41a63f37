import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** Pull to refresh. It spins for the customer's own pull, not for refetches in the background. */
export function useRefreshControl(onRefresh) {
  const [isPulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;

  function pull() {
    setPulled(true);
    onRefresh().finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={colors.indigo}
      colors={[colors.indigo]}
    />
  );
}
