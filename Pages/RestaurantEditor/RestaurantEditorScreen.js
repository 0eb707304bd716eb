import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useManagerRestaurant } from '../../hooks/useManagerRestaurant';
import { useTranslation } from '../../hooks/useTranslation';
import { RestaurantForm } from './RestaurantForm';

/** Params: `restaurantId`, absent for a new restaurant, and the `step` to open. */
export function RestaurantEditorScreen({ route }) {
  const { restaurantId, step = 'about' } = route.params ?? {};
  if (!restaurantId) return <RestaurantForm initialStep={step} />;
  return <StoredRestaurantForm restaurantId={restaurantId} initialStep={step} />;
}

function StoredRestaurantForm({ restaurantId, initialStep }) {
  const { t } = useTranslation();
  const { data: restaurant, error, refetch } = useManagerRestaurant(restaurantId);
  if (restaurant) return <RestaurantForm restaurant={restaurant} initialStep={initialStep} />;
  return (
    <Screen>
      <TopBar title={t('dashboard.tiles.profile')} />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}
