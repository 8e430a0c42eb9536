import { useState } from 'react';
import { isOnline } from '@/lib/queries/online';

/** Props for a list or a RefreshControl that spin for a pull only, not for a background fetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    // Offline, a fetch waits for the network and the spinner would wait with it.
    if (!refetch || !isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
