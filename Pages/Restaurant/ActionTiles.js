import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { DirectionsSheet } from './DirectionsSheet';
import { useOpenRateScreen } from './useOpenRateScreen';

export function ActionTiles({ restaurant }) {
  const { t } = useTranslation();
  const { linkOpener } = useAdapters();
  const { showError } = useToast();
  const styles = useStyles(createStyles);
  const openRateScreen = useOpenRateScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function callRestaurant() {
    linkOpener.openUrl(`tel:${restaurant.phone}`).catch(() => showError({ code: 'no_app' }));
  }

  return (
    <View style={styles.row}>
      <Tile
        icon="directions"
        label={t('restaurant.directions.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {restaurant.phone && (
        <Tile icon="phone" label={t('restaurant.call')} onPress={callRestaurant} />
      )}
      <Tile icon="star-outline" label={t('rate.title')} isPrimary onPress={openRateScreen} />
      <DirectionsSheet
        destination={restaurant}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

function Tile({ icon, label, isPrimary = false, onPress }) {
  const styles = useStyles(createStyles);
  const color = isPrimary ? 'onPrimary' : 'primaryText';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primaryTile]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.sm },
    tile: {
      flexGrow: 1,
      minWidth: '30%',
      alignItems: 'center',
      paddingHorizontal: spacing.xs + 2,
      paddingVertical: spacing.sm + 2,
      borderRadius: radii.md,
      backgroundColor: colors.primaryContainer,
    },
    primaryTile: { backgroundColor: colors.primary },
  });
