import { useNavigation } from '@react-navigation/native';
import { useRefresh } from '../hooks/useRefresh';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/** Replaces a restaurant that is not on the phone and could not be fetched. */
export function RestaurantLoadError({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRefreshing, startRefresh } = useRefresh(onRetry);

  if (error.code === 'not_found') {
    return (
      <EmptyState
        title={t('restaurant.notFound.title')}
        message={t('restaurant.notFound.message')}
        actionLabel={t('restaurant.browsePlaces')}
        onAction={() => navigation.navigate('Main', { screen: 'Home' })}
      />
    );
  }
  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('restaurant.notCached.title')}
        message={t('restaurant.notCached.message')}
        actionLabel={t('common.retry')}
        onAction={startRefresh}
        isActionLoading={isRefreshing}
      />
    );
  }
  return <ErrorState error={error} onRetry={startRefresh} isRetrying={isRefreshing} />;
}
