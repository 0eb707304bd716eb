import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapKitView, { UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../constants/animations';
import { MAX_ZOOM, TILE_SCALE, TILE_SIZE } from '../../constants/map';
import { useTheme } from '../../context/ThemeContext';
import { containsPosition } from '../../utils/mapGeometry';
import { tileCache } from '../tileCache';
import { NativeMarker } from './NativeMarker';

// UrlTile also stores the body of an error response, so a short age limits how long a gap stays.
const TILE_REFRESH_AGE_SECONDS = 24 * 60 * 60;

const MAX_ANIMATED_ZOOM_CHANGE = 3;

/** MapKit loads Apple's map unless an overlay replaces it. This one never has a tile. */
const BLANK_LAYER = { id: 'blank', urlTemplate: 'about:blank' };

function convertCameraToRegion({ center, zoom }, width) {
  const longitudeDelta = (360 * width) / (TILE_SIZE * 2 ** zoom);
  // MapKit fits both spans on screen, so a small latitude span lets the longitude set the zoom.
  const latitudeDelta = longitudeDelta / 4;
  return { latitude: center.lat, longitude: center.lng, latitudeDelta, longitudeDelta };
}

function convertBoundariesToViewport({ northEast, southWest }, width) {
  const { latitude: north, longitude: east } = northEast;
  const { latitude: south, longitude: west } = southWest;
  const longitudeSpan = east > west ? east - west : east - west + 360;
  return {
    center: { lat: (north + south) / 2, lng: west + longitudeSpan / 2 },
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeSpan)),
    bounds: { west, south, east, north },
  };
}

/** MapKit skips the animation of a long move, and react-native-maps then drops its region event. */
function isShortMove(viewport, camera) {
  return (
    viewport !== null &&
    containsPosition(viewport.bounds, camera.center) &&
    Math.abs(viewport.zoom - camera.zoom) <= MAX_ANIMATED_ZOOM_CHANGE
  );
}

/** @param {import('.').MapViewProps} props */
export function NativeMap(props) {
  const { camera, markers, tileLayer, isOffline, onViewportChange, onMarkerPress, onPress } = props;
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const viewportRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, width));
  const layer = tileLayer ?? BLANK_LAYER;

  const moveCamera = useEffectEvent(() => {
    const isAnimated = !isMotionReduced && isShortMove(viewportRef.current, camera);
    const durationMs = isAnimated ? durations.long : 0;
    mapRef.current.animateToRegion(convertCameraToRegion(camera, width), durationMs);
  });

  useEffect(() => tileCache.deleteExpiredTiles(), []);

  useEffect(() => {
    if (isReady) moveCamera();
  }, [camera, isReady]);

  function reportViewport() {
    mapRef.current?.getMapBoundaries().then(
      (boundaries) => {
        viewportRef.current = convertBoundariesToViewport(boundaries, width);
        onViewportChange(viewportRef.current);
      },
      // The call rejects when the map has been unmounted in the meantime.
      () => {},
    );
  }

  function handleReady() {
    setIsReady(true);
    // No region event is sent for `initialRegion`.
    reportViewport();
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapKitView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={handleReady}
      onRegionChangeComplete={reportViewport}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <UrlTile
        key={layer.id}
        urlTemplate={layer.urlTemplate}
        tileSize={TILE_SIZE * TILE_SCALE}
        maximumNativeZ={MAX_ZOOM}
        shouldReplaceMapContent
        tileCachePath={tileCache.getLayerUri(layer.id)}
        tileCacheMaxAge={TILE_REFRESH_AGE_SECONDS}
        offlineMode={isOffline || !tileLayer}
      />
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapKitView>
  );
}
