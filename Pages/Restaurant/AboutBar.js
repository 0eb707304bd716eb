import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../Components/BackButton';
import { FavoriteButton } from '../../Components/FavoriteButton';
import { FocusedStatusBar } from '../../Components/FocusedStatusBar';
import { IconButton } from '../../Components/IconButton';
import { Text } from '../../Components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { buildRestaurantLink } from '../../utils/restaurantLinks';

/** Round buttons over the gallery. With `isSolid`, a plain bar that also shows the name. */
export function AboutBar({ restaurant, isSolid }) {
  const { t } = useTranslation();
  const { adapters, serverUrl } = useRuntime();
  const { showError } = useToast();
  const { colors, isDark, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  function shareRestaurant() {
    const url = buildRestaurantLink(serverUrl, restaurant.id);
    adapters.linkSharer.shareLink({ title: restaurant.name, url }).catch(showError);
  }

  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: insets.top + spacing.sm }]}>
      <FocusedStatusBar hasDarkBackground={!isSolid || isDark} />
      {!isSolid && restaurant.photos.length > 0 && (
        <LinearGradient colors={[colors.scrim, colors.transparent]} style={styles.scrim} />
      )}
      <BackButton background="surface" />
      <View style={styles.title}>
        {isSolid && (
          <Text variant="heading" numberOfLines={1}>
            {restaurant.name}
          </Text>
        )}
      </View>
      <IconButton
        icon="share-variant-outline"
        label={t('restaurant.share')}
        background="surface"
        onPress={shareRestaurant}
      />
      <FavoriteButton restaurantId={restaurant.id} />
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.xs,
      pointerEvents: 'box-none',
    },
    solid: {
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      pointerEvents: 'auto',
    },
    scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    title: { flex: 1, pointerEvents: 'none' },
  });
