import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getMenuKey } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import { getMenu } from '../services/api/menus';

/**
 * Returns the `query` of the stored menu, and `menu`, which also holds the optimistic changes that
 * are still being saved. A change that fails thereby disappears without touching the others.
 */
export function useManagerMenu(restaurantId, { refetchOnMount = false } = {}) {
  const { client } = useRuntime();
  const menuKey = getMenuKey(restaurantId);
  const query = useQuery({
    queryKey: menuKey,
    queryFn: () => getMenu(client, restaurantId),
    refetchOnMount,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: menuKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  const storedMenu = query.data;
  const menu = useMemo(
    () =>
      storedMenu &&
      pendingChanges
        .filter((change) => change.isOptimistic)
        .reduce((changedMenu, change) => change.applyChange(changedMenu), storedMenu),
    [pendingChanges, storedMenu],
  );

  return { menu, query };
}
