import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { useCatalogStore, useFavoriteStore, useSettingsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { RestaurantListSkeleton } from './RestaurantCard';
import { DEFAULT_CRITERIA } from './useRestaurantList';

/** Says why the list has no cards, and offers the next action. */
export function EmptyList({ criteria, cityId, isSearching, onChange }) {
  const { t } = useTranslation();
  const { restaurants, isComplete, isSyncing, error, syncCatalog } = useCatalogStore(
    (catalog) => catalog,
  );
  const hasFavorites = useFavoriteStore(({ favoriteIds }) => favoriteIds.size > 0);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const clearCriteria = () => onChange(DEFAULT_CRITERIA);
  const clearCity = () => updateSettings({ cityId: null });

  if (error && restaurants.length === 0) {
    return <ErrorState error={error} onRetry={syncCatalog} isRetrying={isSyncing} />;
  }
  if (criteria.isFavoritesOnly && !hasFavorites) {
    return (
      <EmptyState
        icon="heart-outline"
        title={t('home.noFavorites.title')}
        message={t('home.noFavorites.message')}
        actionLabel={t('home.noFavorites.action')}
        onAction={clearCriteria}
      />
    );
  }
  if (isSearching || (!isComplete && !error)) return <RestaurantListSkeleton />;
  if (!restaurants.some((restaurant) => cityId === null || restaurant.cityId === cityId)) {
    return (
      <EmptyState
        title={t('home.noRestaurants.title')}
        message={t('home.noRestaurants.message')}
        actionLabel={t(cityId ? 'home.searchEverywhere' : 'home.noRestaurants.action')}
        onAction={cityId ? clearCity : syncCatalog}
      />
    );
  }
  return (
    <EmptyState
      title={t('home.noMatch.title')}
      message={t('home.noMatch.message')}
      actionLabel={t('home.noMatch.action')}
      onAction={clearCriteria}
    >
      {cityId && <Button variant="text" label={t('home.searchEverywhere')} onPress={clearCity} />}
    </EmptyState>
  );
}
