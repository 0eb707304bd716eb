import { StyleSheet } from 'react-native';
import { AccountButton } from '../../Components/AccountButton';
import { BottomBar } from '../../Components/BottomBar';
import { BrandHeader } from '../../Components/BrandHeader';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { RecyclingList } from '../../Components/RecyclingList';
import { Screen } from '../../Components/Screen';
import limits from '../../constants/limits.json';
import { useStyles } from '../../context/ThemeContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { ManagedRestaurantCard } from './ManagedRestaurantCard';
import { useDashboard } from './useDashboard';

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const dashboard = useDashboard();
  const { data: restaurants, dataUpdatedAt } = dashboard.query;
  const isAtLimit = restaurants?.length >= limits.restaurantMaxCount;

  return (
    <Screen>
      <BrandHeader title={t('dashboard.title')} hasBackButton actions={<AccountButton />} />
      <OfflineBanner fetchedAt={dataUpdatedAt} isBelowBrandHeader />
      <RestaurantList dashboard={dashboard} />
      {restaurants && (
        <BottomBar
          errorMessage={
            isAtLimit && t('dashboard.limitReached', { limit: limits.restaurantMaxCount })
          }
          primaryButton={
            <Button
              icon="plus"
              label={t('dashboard.newRestaurant')}
              disabled={isAtLimit}
              onPress={() => navigation.navigate('RestaurantEditor')}
            />
          }
        />
      )}
    </Screen>
  );
}

function RestaurantList({ dashboard }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  const { data: restaurants, error, refetch } = dashboard.query;
  const { isRefreshing, startRefresh } = useRefresh(() =>
    refetch({ throwOnError: true }).catch(showError),
  );

  if (!restaurants) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <CardListSkeleton hasThumbnail />
    );
  }
  if (restaurants.length === 0) {
    return <EmptyState title={t('dashboard.empty.title')} message={t('dashboard.empty.message')} />;
  }
  return (
    <RecyclingList
      data={restaurants}
      keyExtractor={(restaurant) => restaurant.id}
      renderItem={({ item: restaurant }) => (
        <ManagedRestaurantCard
          restaurant={restaurant}
          isSubmitting={restaurant.id === dashboard.submittingId}
          onSubmit={() => dashboard.submitForApproval(restaurant)}
          onDelete={() => dashboard.requestDeletion(restaurant)}
        />
      )}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      contentContainerStyle={styles.list}
    />
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ list: { padding: spacing.lg } });
