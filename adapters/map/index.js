import { Platform } from 'react-native';

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {{center: Position, zoom: number}} Camera
 * @typedef {Camera & {bounds: {west: number, south: number, east: number, north: number}}} Viewport
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {'restaurant' | 'cluster' | 'pin' | 'user'} kind Only the first two can be pressed.
 * @property {Position} position
 * @property {string} name What screen readers say.
 * @property {string} [label] The visible text: a rating or a count.
 * @property {string} [icon] A category's icon.
 * @property {boolean} [isSelected]
 *
 * @typedef {object} MapViewProps
 * @property {Camera} camera The map moves there whenever it receives a new object.
 * @property {MapMarker[]} markers
 * @property {{id: string, urlTemplate: string} | null} tileLayer `null` draws a plain background.
 * @property {boolean} isOffline Shows cached tiles, whatever their age.
 * @property {(viewport: Viewport) => void} onViewportChange Called at the start and after each move.
 * @property {(markerId: string) => void} [onMarkerPress]
 * @property {(position: Position) => void} [onPress] A tap outside every pressable marker.
 */

/**
 * react-native-maps needs a Google Maps key on Android, so a WebView draws the map there.
 *
 * @param {MapViewProps} props
 */
export function MapView(props) {
  // Unlike imports, these calls leave the other platform's map out of the bundle, and this one out
  // of the launch.
  const PlatformMap =
    Platform.OS === 'ios' ? require('./NativeMap').NativeMap : require('./WebViewMap').WebViewMap;
  return <PlatformMap {...props} />;
}
