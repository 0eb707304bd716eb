import { useQuery } from '@tanstack/react-query';
import { getTablesKey } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import { listTables } from '../services/api/tables';

/** Queries a restaurant's tables, in creation order. */
export function useManagerTables(restaurantId) {
  const { client } = useRuntime();
  return useQuery({
    queryKey: getTablesKey(restaurantId),
    queryFn: () => listTables(client, restaurantId),
  });
}
