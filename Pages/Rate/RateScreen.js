import { useState } from 'react';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { RestaurantLoadError } from '../../Components/RestaurantLoadError';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useAdapters } from '../../context/RuntimeContext';
import { useRestaurant } from '../../hooks/useRestaurant';
import { useClockStore, useReviewQueueStore } from '../../hooks/useStores';
import { useTableToken } from '../../hooks/useTableToken';
import { useTranslation } from '../../hooks/useTranslation';
import { findPendingReview } from '../../stores/reviewQueueStore';
import { getNextReviewTime } from '../../utils/reviewRules';
import { AlreadyRated } from './AlreadyRated';
import { ReviewForm } from './ReviewForm';

/** With the route parameter `isEditing`, opens the restaurant's pending review. */
export function RateScreen({ route }) {
  const { restaurantId, isEditing = false } = route.params;
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const { restaurant, error, refresh } = useRestaurant(restaurantId);
  const tableToken = useTableToken(restaurantId);
  const pendingReview = useReviewQueueStore((queue) => findPendingReview(queue, restaurantId));
  const lastReviewedAt = useReviewQueueStore((queue) => queue.lastReviewTimes[restaurantId]);
  const nextReviewTime = useClockStore(({ now }) => getNextReviewTime(lastReviewedAt, now));
  const isAlreadyRated = Boolean(pendingReview || nextReviewTime);

  function createDraft() {
    if (isEditing && pendingReview) {
      const { payload, restaurantName, questionnaire } = pendingReview;
      return { ...payload, restaurantName, questionnaire };
    }
    if (isAlreadyRated || !restaurant) return null;
    const { name: restaurantName, questionnaire } = restaurant;
    const emptyReview = { stars: null, answers: {}, comment: null, tableToken };
    return { ...emptyReview, id: createUuid(), restaurantId, restaurantName, questionnaire };
  }

  // Once the form is open, no change to the queue or the restaurant replaces what was typed.
  const [openDraft, setOpenDraft] = useState(null);
  const draft = openDraft ?? createDraft();
  if (draft !== openDraft) setOpenDraft(draft);

  const header = <TopBar title={t('rate.title')} isModal />;
  if (draft) return <ReviewForm header={header} draft={draft} />;

  function renderPlaceholder() {
    if (isAlreadyRated) {
      return (
        <AlreadyRated hasPendingReview={Boolean(pendingReview)} nextReviewTime={nextReviewTime} />
      );
    }
    return error ? <RestaurantLoadError error={error} onRetry={refresh} /> : <CardListSkeleton />;
  }

  return (
    <Screen>
      {header}
      {renderPlaceholder()}
    </Screen>
  );
}
