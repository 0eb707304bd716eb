import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { moderateRestaurant } from '../../services/api/curator';
import { useDecisionMutation } from './curatorQueries';

/**
 * A curator's decisions on restaurants. Each takes `{restaurant, action}`: `publishRestaurant` for
 * `approve` and `restore`, `requestReason` for `reject` and `hide`. Render a `ReasonDialog` with
 * the result. The callbacks are skipped once the screen has closed, so they may navigate.
 * @param {{onDecided?: (action: string) => void, onStaleRevision?: (restaurant: object) => void}} callbacks
 */
export function useRestaurantModeration({ onDecided, onStaleRevision }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { showError } = useToast();
  const [reasonRequest, setReasonRequest] = useState(null);

  const mutation = useDecisionMutation({
    sendDecision: ({ restaurant, action, body }) =>
      moderateRestaurant(client, restaurant.id, action, body),
    describeResult: ({ restaurant, action }) =>
      t(`curator.restaurantDone.${action}`, { name: restaurant.name }),
  });
  const isTapGuarded = useDoubleTapGuard(mutation.variables);

  function submitDecision({ restaurant, action }, body) {
    return mutation.mutateAsync(
      { restaurant, action, body },
      {
        onSuccess: () => onDecided?.(action),
        onError(error) {
          if (error.code === 'stale_revision') onStaleRevision?.(restaurant);
        },
      },
    );
  }

  function publishRestaurant(decision) {
    submitDecision(decision, { revision: decision.restaurant.revision }).catch((error) => {
      // The preview explains a stale revision itself.
      if (error.code !== 'stale_revision') showError(error);
    });
  }

  return {
    publishRestaurant,
    isTapGuarded,
    publishingId: mutation.isPending && !reasonRequest ? mutation.variables.restaurant.id : null,
    reasonRequest,
    requestReason: setReasonRequest,
    submitReason: (reason) => submitDecision(reasonRequest, { reason }),
    closeReasonRequest: () => setReasonRequest(null),
  };
}
