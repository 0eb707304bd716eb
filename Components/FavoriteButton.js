import { useAdapters } from '../context/RuntimeContext';
import { useFavoriteStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';

/** A heart on a disc. Other props go to the `IconButton`. */
export function FavoriteButton({ restaurantId, ...props }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isFavorite = useFavoriteStore(({ favoriteIds }) => favoriteIds.has(restaurantId));
  const toggleFavorite = useFavoriteStore((favorites) => favorites.toggleFavorite);

  function handlePress() {
    haptics.signalSelection();
    toggleFavorite(restaurantId);
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={t(isFavorite ? 'home.favorites.remove' : 'home.favorites.add')}
      color={isFavorite ? 'primaryText' : 'textPrimary'}
      background="surface"
      onPress={handlePress}
      {...props}
    />
  );
}
