import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CITY_ZOOM, STREET_ZOOM, TASHKENT_CENTER } from '../../constants/map';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { MapAttribution } from './MapAttribution';
import { MapCanvas } from './MapCanvas';

/**
 * A small map that follows one pin. With `onPositionChange`, a tap places the pin. While `position`
 * is null, it shows the city around `fallbackCenter`.
 */
export function PinMap({ position, fallbackCenter, onPositionChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { lat, lng } = position ?? fallbackCenter ?? TASHKENT_CENTER;
  const [currentZoom, setCurrentZoom] = useState(CITY_ZOOM);
  const targetCamera = {
    center: { lat, lng },
    zoom: position ? Math.max(currentZoom, STREET_ZOOM) : CITY_ZOOM,
  };
  const [camera, setCamera] = useState(targetCamera);
  if (camera.center.lat !== lat || camera.center.lng !== lng) setCamera(targetCamera);

  const pin = { id: 'pin', kind: 'pin', position: { lat, lng }, name: t('map.pin') };

  return (
    <View style={[styles.frame, style]}>
      <MapCanvas
        camera={camera}
        markers={position ? [pin] : []}
        onPress={onPositionChange}
        onViewportChange={(viewport) => setCurrentZoom(viewport.zoom)}
      />
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    frame: {
      minHeight: 160,
      borderRadius: radii.lg,
      backgroundColor: colors.background,
      overflow: 'hidden',
    },
    attribution: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  });
