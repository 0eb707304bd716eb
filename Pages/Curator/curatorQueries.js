import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { CURATOR_KEY } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToast } from '../../hooks/useToast';
import {
  getCuratorRestaurant,
  listCuratorRestaurants,
  listCuratorReviews,
} from '../../services/api/curator';

export function useCuratorRestaurants(filter) {
  const { client } = useRuntime();
  return usePagedQuery({
    queryKey: [...CURATOR_KEY, 'restaurants', filter],
    fetchPage: (cursor) => listCuratorRestaurants(client, { ...filter, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useCuratorReviews(filter) {
  const { client } = useRuntime();
  return usePagedQuery({
    queryKey: [...CURATOR_KEY, 'reviews', filter],
    fetchPage: (cursor) => listCuratorReviews(client, { ...filter, cursor }),
  });
}

export function useCuratorRestaurant(restaurantId) {
  const { client } = useRuntime();
  return useQuery({
    queryKey: [...CURATOR_KEY, 'preview', restaurantId],
    queryFn: () => getCuratorRestaurant(client, restaurantId),
    // A preview must not open on an earlier revision.
    gcTime: 0,
  });
}

/** A mutation that shows `describeResult(decision)` and stays pending until the lists are current. */
export function useDecisionMutation({ sendDecision, describeResult }) {
  const { catalogStore, queryClient } = useRuntime();
  const { showToast } = useToast();
  const refetchCuratorData = () => queryClient.invalidateQueries({ queryKey: CURATOR_KEY });

  return useMutation({
    mutationFn: sendDecision,
    onSuccess(_result, decision) {
      showToast(describeResult(decision));
      catalogStore.getState().syncCatalog();
      return refetchCuratorData();
    },
    // After a 409 the data on screen is stale; after a lost response the decision may be stored.
    onError() {
      refetchCuratorData();
    },
  });
}
