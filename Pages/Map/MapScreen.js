import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../Components/FocusedStatusBar';
import { IconButton } from '../../Components/IconButton';
import { Screen } from '../../Components/Screen';
import { MapAttribution } from '../../Components/map/MapAttribution';
import { MapCanvas } from '../../Components/map/MapCanvas';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useTranslation } from '../../hooks/useTranslation';
import { CatalogStatusBar } from './CatalogStatusBar';
import { EmptyAreaButton } from './EmptyAreaButton';
import { LocationBar } from './LocationBar';
import { MiniCardList } from './MiniCardList';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';

export function MapScreen() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState(null);
  const { camera, moveCamera, centerOn, centerOnUser } = useMapCamera();
  const { markers, isAreaEmpty, selectedRestaurants, pressMarker, clearSelection } = useMapMarkers(
    viewport,
    moveCamera,
  );
  const hasSelection = selectedRestaurants.length > 0;

  useAndroidBackButton(useIsFocused() && hasSelection, clearSelection);

  return (
    <Screen>
      <FocusedStatusBar hasDarkBackground={isDark} />
      <MapCanvas
        camera={camera}
        markers={markers}
        onViewportChange={setViewport}
        onMarkerPress={pressMarker}
        onPress={clearSelection}
      />
      {/* The tiles have no dark style, so light status bar icons need their own background. */}
      {isDark && (
        <LinearGradient
          colors={[colors.background, colors.transparent]}
          style={[styles.statusBarScrim, { height: 2 * insets.top }]}
        />
      )}
      <View style={[styles.topOverlay, { top: insets.top }]}>
        <LocationBar onRetry={centerOnUser} />
        <CatalogStatusBar />
      </View>
      <View style={styles.bottomOverlay}>
        {isAreaEmpty && !hasSelection && (
          <EmptyAreaButton center={viewport.center} onCenter={centerOn} />
        )}
        <View style={styles.controls}>
          <MapAttribution />
          <IconButton
            icon="crosshairs-gps"
            label={t('map.centerOnUser')}
            background="surface"
            onPress={centerOnUser}
            style={styles.centerButton}
          />
        </View>
        {hasSelection && (
          <MiniCardList key={selectedRestaurants[0].id} restaurants={selectedRestaurants} />
        )}
      </View>
    </Screen>
  );
}

const createStyles = ({ radii, shadows, spacing }) =>
  StyleSheet.create({
    statusBarScrim: { position: 'absolute', width: '100%', pointerEvents: 'none' },
    topOverlay: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      gap: spacing.sm,
      paddingTop: spacing.md,
      pointerEvents: 'box-none',
    },
    bottomOverlay: {
      position: 'absolute',
      width: '100%',
      bottom: radii.tabBar,
      pointerEvents: 'box-none',
    },
    controls: {
      flexDirection: 'row',
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      pointerEvents: 'box-none',
    },
    centerButton: { ...shadows.floating, marginLeft: 'auto' },
  });
