// The markers of the iOS map. leafletPage.html draws the same shapes in CSS.
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

const PIN_SIZE = 48;
const MAX_FONT_SCALE = 1.3;

// Each frame has a fixed size, because MapKit shifts an annotation whose size changes.
const MARKER_KINDS = {
  restaurant: { Shape: RestaurantShape, frame: { width: 80, height: 44 }, isPressable: true },
  cluster: { Shape: ClusterShape, frame: { width: 80, height: 52 }, isPressable: true },
  user: { Shape: UserShape, frame: { width: 24, height: 24 }, isPressable: false },
  pin: {
    Shape: PinShape,
    frame: { width: PIN_SIZE, height: PIN_SIZE },
    isPressable: false,
    // Puts the tip of the glyph on the coordinate.
    centerOffset: { x: 0, y: -20 },
  },
};

/** @param {{marker: import('.').MapMarker, onPress?: (markerId: string) => void}} props */
export function NativeMarker({ marker, onPress }) {
  const styles = useStyles(createStyles);
  const { Shape, frame, isPressable, centerOffset } = MARKER_KINDS[marker.kind];
  const handlePress = isPressable ? () => onPress(marker.id) : undefined;

  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      centerOffset={centerOffset}
      zIndex={marker.isSelected ? 1 : 0}
      onPress={handlePress}
    >
      <View
        accessible
        collapsable={false}
        role={isPressable ? 'button' : 'img'}
        aria-label={marker.name}
        aria-selected={marker.isSelected}
        onAccessibilityTap={handlePress}
        style={[styles.frame, frame]}
      >
        <Shape {...marker} />
      </View>
    </Marker>
  );
}

function RestaurantShape({ icon = 'silverware-fork-knife', label, isSelected }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.restaurant, isSelected && styles.selected]}>
      <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'primaryText'} />
      {label ? <ShapeLabel label={label} color={isSelected ? 'onPrimary' : 'textPrimary'} /> : null}
    </View>
  );
}

function ClusterShape({ label, isSelected }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View style={styles.halo} />
      <View style={[styles.cluster, isSelected && styles.selected]}>
        <ShapeLabel label={label} color="onPrimary" />
      </View>
    </View>
  );
}

function UserShape() {
  return <View style={useStyles(createStyles).user} />;
}

function PinShape() {
  return <Icon name="map-marker" size={PIN_SIZE} color="primary" />;
}

function ShapeLabel({ label, color }) {
  return (
    <Text variant="label" weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {label}
    </Text>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    restaurant: {
      ...shadows.floating,
      height: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    cluster: {
      minWidth: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    halo: {
      position: 'absolute',
      inset: -6,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      opacity: 0.22,
    },
    selected: {
      backgroundColor: colors.primary,
      outlineWidth: 2,
      outlineColor: colors.onPrimary,
      transform: [{ scale: 1.15 }],
    },
    user: {
      ...shadows.floating,
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.onPrimary,
      backgroundColor: colors.userLocation,
    },
  });
