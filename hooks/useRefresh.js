import { useState } from 'react';

/** Tracks a `refresh` that the user asked for, so that background refetches show no spinner. */
export function useRefresh(refresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
