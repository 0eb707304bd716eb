import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import { STAR_TILE_PATH, STAR_TILE_SIZE } from '../../constants/starPattern';
import { useTheme } from '../../context/ThemeContext';

const BACKGROUND_PATTERN = { path: STAR_TILE_PATH, size: STAR_TILE_SIZE };

/**
 * Synchronises leafletPage.html with the props of a MapView. Returns the handler for the messages
 * that the page sends.
 *
 * @param {import('.').MapViewProps} props
 * @param {(json: string) => void} postMessage Delivers one message to the page.
 */
export function useLeafletBridge(props, postMessage) {
  const { camera, markers, tileLayer, isOffline, onViewportChange, onMarkerPress, onPress } = props;
  const { colors } = useTheme();
  // A page that loads again, as after a renderer crash, needs the whole state again.
  const [loadCount, setLoadCount] = useState(0);
  const latestCameraRef = useRef(camera);

  const sendCommand = useEffectEvent((type, payload) => {
    if (loadCount > 0) postMessage(JSON.stringify({ type, payload }));
  });

  useEffect(() => {
    sendCommand('initialize', {
      camera: latestCameraRef.current,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      pattern: BACKGROUND_PATTERN,
    });
  }, [loadCount]);

  useEffect(() => {
    latestCameraRef.current = camera;
    sendCommand('moveCamera', camera);
  }, [camera]);

  useEffect(() => sendCommand('setColors', colors), [colors, loadCount]);
  useEffect(() => sendCommand('setMarkers', markers), [loadCount, markers]);

  // When `isOffline` changes, failed tiles may load: from the network, or from the stale cache.
  useEffect(
    () => sendCommand('loadTiles', tileLayer?.urlTemplate),
    [isOffline, loadCount, tileLayer],
  );

  return function handleMessage(json) {
    const { type, payload } = JSON.parse(json);
    if (type === 'ready') setLoadCount((count) => count + 1);
    if (type === 'press') onPress?.(payload);
    if (type === 'markerPress') onMarkerPress?.(payload);
    if (type === 'viewportChange') {
      latestCameraRef.current = payload;
      onViewportChange(payload);
    }
  };
}
