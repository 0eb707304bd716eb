import { useState } from 'react';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useTranslation } from '../../hooks/useTranslation';
import { listMenuItems } from '../../utils/restaurantCopies';
import { CountedTabs } from './CountedTabs';
import { DecisionBar } from './DecisionBar';
import { MenuPreview } from './MenuPreview';
import { ModeratedReviewList } from './ModeratedReviewList';
import { ProfilePreview } from './ProfilePreview';
import { useCuratorRestaurant, useCuratorReviews } from './curatorQueries';

/** `staleRevision` is set when an approval of that revision from the queue was refused. */
export function CuratorRestaurantScreen({ route }) {
  const { restaurantId, initialTab = 'profile', staleRevision } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState(initialTab);
  const { data: restaurant, dataUpdatedAt, error, refetch } = useCuratorRestaurant(restaurantId);
  const reviewList = useCuratorReviews({ restaurantId });

  if (!restaurant || error?.code === 'not_found') {
    return (
      <Screen>
        <TopBar title={t('curator.preview.title')} />
        {error ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton hasThumbnail />}
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar title={restaurant.name} />
      <CountedTabs
        countsByTab={{
          profile: null,
          menu: listMenuItems(restaurant).length,
          reviews: reviewList.totalCount,
        }}
        value={tab}
        onChange={setTab}
      />
      {tab !== 'reviews' && <OfflineBanner fetchedAt={dataUpdatedAt} />}
      {tab === 'profile' && <ProfilePreview restaurant={restaurant} />}
      {tab === 'menu' && <MenuPreview menu={restaurant.menu} />}
      {tab === 'reviews' && (
        <ModeratedReviewList
          list={reviewList}
          emptyState={<EmptyState title={t('reviews.empty.title')} />}
        />
      )}
      <DecisionBar
        restaurant={restaurant}
        staleRevision={staleRevision}
        isHidden={tab === 'reviews'}
      />
    </Screen>
  );
}
