import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { ScreenScrollView } from '../../Components/ScreenScrollView';
import { Text } from '../../Components/Text';
import { TopBar } from '../../Components/TopBar';
import { useCitiesWithCounts } from '../../hooks/useCatalog';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useCatalogStore, useSavedCityStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CityCard } from './CityCard';
import { DownloadSheet } from './DownloadSheet';

export function SavedCitiesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('offline.savedCities.title')} />
      <CityList />
    </Screen>
  );
}

function CityList() {
  const { t } = useTranslation();
  const savedCities = useSavedCityStore((state) => state.savedCities);
  const { target: sheetCity, openSheet, sheetProps } = useSheetTarget();
  const cities = useCitiesWithCounts()
    .map((city) => ({ ...city, savedCity: savedCities.find(({ cityId }) => cityId === city.id) }))
    .filter((city) => city.restaurantCount > 0 || city.savedCity);

  if (cities.length === 0) return <EmptyCityList />;
  return (
    <ScreenScrollView>
      <Text color="textSecondary">{t('offline.savedCities.introduction')}</Text>
      {cities.map((city) => (
        <CityCard key={city.id} city={city} onDownload={() => openSheet(city)} />
      ))}
      {sheetCity && <DownloadSheet city={sheetCity} {...sheetProps} />}
    </ScreenScrollView>
  );
}

function EmptyCityList() {
  const { t } = useTranslation();
  const { isComplete, isSyncing, error, syncCatalog } = useCatalogStore((catalog) => catalog);
  if (error) return <ErrorState error={error} onRetry={syncCatalog} isRetrying={isSyncing} />;
  if (!isComplete) return <CardListSkeleton hasThumbnail />;
  return (
    <EmptyState
      title={t('home.noRestaurants.title')}
      message={t('home.noRestaurants.message')}
      actionLabel={t('home.noRestaurants.action')}
      onAction={syncCatalog}
      isActionLoading={isSyncing}
    />
  );
}
