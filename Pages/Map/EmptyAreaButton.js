import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { useStyles } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { containsPosition, findNearest } from '../../utils/mapGeometry';

/** This box also covers parts of the neighbours, where the nearest place is the way back. */
const UZBEKISTAN_BOUNDS = { west: 55.9, south: 37.1, east: 73.2, north: 45.6 };

/** Leads from an area without restaurants to the nearest one or, from abroad, to Tashkent. */
export function EmptyAreaButton({ center, onCenter }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restaurants = useCatalogStore((catalog) => catalog.restaurants);
  const isAbroad = !containsPosition(UZBEKISTAN_BOUNDS, center);
  if (!isAbroad && restaurants.length === 0) return null;

  return (
    <Button
      isCompact
      icon={isAbroad ? 'airplane' : 'map-marker-radius'}
      label={t(isAbroad ? 'map.showUzbekistan' : 'map.showNearest')}
      onPress={() => onCenter(isAbroad ? null : findNearest(restaurants, center))}
      style={styles.button}
    />
  );
}

const createStyles = ({ radii, shadows, spacing }) =>
  StyleSheet.create({
    button: {
      ...shadows.floating,
      alignSelf: 'center',
      margin: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
    },
  });
