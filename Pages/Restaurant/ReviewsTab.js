import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { PendingReviewCard } from '../../Components/PendingReviewCard';
import { RatingSummary } from '../../Components/RatingSummary';
import { RecyclingList } from '../../Components/RecyclingList';
import { ReportSheet } from '../../Components/ReportSheet';
import { ReviewCard } from '../../Components/ReviewCard';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useStyles } from '../../context/ThemeContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useReviews } from '../../hooks/useReviews';
import { useReviewQueueStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { findPendingReview } from '../../stores/reviewQueueStore';
import { describeError } from '../../utils/errorMessages';
import { useOpenRestaurant } from './RestaurantContext';
import { useOpenRateScreen } from './useOpenRateScreen';

export function ReviewsTab() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openRateScreen = useOpenRateScreen();
  const { restaurant, refresh } = useOpenRestaurant();
  const { reviews, fetchedAt, error, loadMore, hasMore, isLoadingMore } = useReviews(restaurant.id);
  const { isRefreshing, startRefresh } = useRefresh(refresh);
  const [reportedId, setReportedId] = useState(null);

  const pendingReview = useReviewQueueStore((queue) => findPendingReview(queue, restaurant.id));
  // After a lost response, the list can hold a review that is still queued.
  const isPendingShown = pendingReview && !reviews?.some(({ id }) => id === pendingReview.localId);

  const header = (
    <View style={styles.header}>
      {restaurant.ratingCount > 0 && <RatingSummary {...restaurant} />}
      {isPendingShown && <PendingReviewCard pendingReview={pendingReview} />}
      {!pendingReview && reviews?.length !== 0 && (
        <Button
          variant="tonal"
          icon="star-outline"
          label={t('rate.title')}
          onPress={openRateScreen}
        />
      )}
    </View>
  );

  const footer = (
    <View style={styles.row}>
      {error && <Notice icon="alert-circle-outline" message={describeError(t, error)} />}
      <Button
        variant="text"
        label={t('reviews.showMore')}
        isLoading={isLoadingMore}
        onPress={loadMore}
      />
    </View>
  );

  function renderPlaceholder() {
    if (reviews === null && error) {
      return <ErrorState error={error} onRetry={startRefresh} isRetrying={isRefreshing} />;
    }
    if (reviews === null) return <CardListSkeleton style={styles.skeleton} />;
    if (pendingReview) return null;
    return (
      <EmptyState
        title={t('reviews.empty.title')}
        message={t('reviews.empty.message')}
        actionLabel={t('rate.title')}
        onAction={openRateScreen}
      />
    );
  }

  const renderReview = ({ item: review }) => (
    <ReviewCard
      review={review}
      style={styles.row}
      trailing={
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('reviews.report.open')}
          onPress={() => setReportedId(review.id)}
          style={styles.moreButton}
        />
      }
    />
  );

  return (
    <Screen>
      <TopBar title={restaurant.name} />
      <OfflineBanner fetchedAt={fetchedAt} />
      <RecyclingList
        data={reviews ?? []}
        renderItem={renderReview}
        keyExtractor={(review) => review.id}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={hasMore ? footer : null}
        onEndReached={loadMore}
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ReportSheet reviewId={reportedId} onClose={() => setReportedId(null)} />
    </Screen>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: radii.tabBar + spacing.lg },
    header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    row: { marginHorizontal: spacing.lg, marginTop: spacing.md },
    skeleton: { paddingTop: spacing.md },
    moreButton: { margin: -spacing.md },
  });
