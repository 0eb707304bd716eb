import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { RESTAURANT_LIST_KEY } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useManagerRestaurantCache } from '../../hooks/useManagerRestaurant';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import {
  deleteRestaurant,
  listManagerRestaurants,
  submitRestaurant,
} from '../../services/api/managerRestaurants';
import { removeEntry } from '../../utils/listEditing';

export function useDashboard() {
  const { t } = useTranslation();
  const { catalogStore, client, queryClient } = useRuntime();
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();
  const cacheRestaurant = useManagerRestaurantCache();

  const query = useQuery({
    queryKey: RESTAURANT_LIST_KEY,
    queryFn: () => listManagerRestaurants(client),
  });
  const { refetch } = query;

  // The screens above this one change the item and table counts that decide the next task.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  // The change may have been applied although its response was lost.
  function handleFailure(error) {
    showError(error);
    refetch();
  }

  const submission = useMutation({
    mutationFn: (restaurant) => submitRestaurant(client, restaurant.id),
    onSuccess(restaurant) {
      cacheRestaurant(restaurant);
      showToast(t('dashboard.submitted'));
    },
    onError: handleFailure,
  });

  const deletion = useMutation({
    mutationFn: (restaurant) => deleteRestaurant(client, restaurant.id),
    onSuccess(_result, restaurant) {
      queryClient.setQueryData(
        RESTAURANT_LIST_KEY,
        (restaurants) => restaurants && removeEntry(restaurants, restaurant.id),
      );
      catalogStore.getState().syncCatalog();
      showToast(t('dashboard.deletion.done'));
    },
    onError: handleFailure,
  });

  async function requestDeletion(restaurant) {
    const isConfirmed = await requestConfirmation({
      title: t('dashboard.deletion.title', { name: restaurant.name }),
      message: t('dashboard.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deletion.mutate(restaurant);
  }

  return {
    query,
    submitForApproval: submission.mutate,
    submittingId: submission.isPending ? submission.variables.id : null,
    requestDeletion,
  };
}
