import { Fragment } from 'react';
import { EmptyState } from '../../Components/EmptyState';
import { PendingReviewCard } from '../../Components/PendingReviewCard';
import { Screen } from '../../Components/Screen';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useReviewQueueStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function UnsentReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLoaded, load, pendingReviews } = useReviewQueueStore();

  return (
    <Screen>
      <TopBar title={t('reviews.unsent.title')} />
      {!isLoaded && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('errors.loadFailedTitle')}
          message={t('reviews.unsent.readFailed')}
          actionLabel={t('common.retry')}
          onAction={load}
        />
      )}
      {isLoaded && pendingReviews.length === 0 && (
        <EmptyState
          title={t('reviews.unsent.none')}
          message={t('reviews.unsent.emptyMessage')}
          actionLabel={t('restaurant.browsePlaces')}
          onAction={() => navigation.navigate('Main', { screen: 'Home' })}
        />
      )}
      {pendingReviews.length > 0 && (
        <ScreenScrollView>
          {pendingReviews.map((pendingReview) => (
            <Fragment key={pendingReview.localId}>
              <Text role="heading" variant="heading">
                {pendingReview.restaurantName}
              </Text>
              <PendingReviewCard pendingReview={pendingReview} />
            </Fragment>
          ))}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
