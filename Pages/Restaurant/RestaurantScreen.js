import { RestaurantLoadError } from '../../Components/RestaurantLoadError';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useRestaurant } from '../../hooks/useRestaurant';
import { useCatalogStore } from '../../hooks/useStores';
import { RestaurantContext } from './RestaurantContext';
import { RestaurantSkeleton } from './RestaurantSkeleton';

/** Loads a restaurant and provides it to the tabs in `children`. */
export function RestaurantScreen({ restaurantId, initialTab, children }) {
  const result = useRestaurant(restaurantId);
  const name = useCatalogStore(({ restaurantsById }) => restaurantsById.get(restaurantId)?.name);
  if (result.restaurant) return <RestaurantContext value={result}>{children}</RestaurantContext>;

  return (
    <Screen background="surface">
      <TopBar title={name} />
      {result.error ? (
        <RestaurantLoadError error={result.error} onRetry={result.refresh} />
      ) : (
        <RestaurantSkeleton isMenu={initialTab === 'Menu'} />
      )}
    </Screen>
  );
}
