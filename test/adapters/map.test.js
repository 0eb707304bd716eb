import { fireEventAsync, render, screen } from '@testing-library/react-native';
import MapKitView from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { NativeMap } from '../../adapters/map/NativeMap';
import { WebViewMap } from '../../adapters/map/WebViewMap';
import { tileCache } from '../../adapters/tileCache';

jest.mock('react-native-maps', () => require('../fakes/nativeMaps'));
jest.mock('react-native-webview', () => require('../fakes/webView'));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

const CAMERA = { center: { lat: 41.3, lng: 69.2 }, zoom: 12 };
const TILE_LAYER = { id: 'ru_RU', urlTemplate: 'https://tiles.test/{z}/{x}/{y}' };
const MARKER = { id: 'a', kind: 'restaurant', position: CAMERA.center, name: 'Chorsu Somsa' };

function renderMap(MapView, overrides) {
  const props = {
    camera: CAMERA,
    markers: [MARKER],
    tileLayer: TILE_LAYER,
    isOffline: false,
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    onViewportChange: jest.fn(),
    ...overrides,
  };
  render(<MapView {...props} />);
  return {
    ...props,
    updateProps: (changes) => screen.rerender(<MapView {...props} {...changes} />),
  };
}

describe('the WebView map', () => {
  const getWebView = () => screen.UNSAFE_getByType(WebView).instance;
  const listCommands = () => getWebView().postMessage.mock.calls.map(([json]) => JSON.parse(json));
  const emitPageEvent = (type, payload) =>
    fireEventAsync(screen.getByTestId('web-view'), 'message', {
      nativeEvent: { data: JSON.stringify({ type, payload }) },
    });

  test('sends nothing before the page is ready', () => {
    renderMap(WebViewMap);

    expect(listCommands()).toEqual([]);
  });

  test('starts at a camera that arrived while the page was loading', async () => {
    const camera = { ...CAMERA, zoom: 15 };
    renderMap(WebViewMap).updateProps({ camera });

    await emitPageEvent('ready');

    expect(listCommands()[0]).toMatchObject({ type: 'initialize', payload: { camera } });
  });

  test('sends new markers without reloading the page', async () => {
    const { updateProps } = renderMap(WebViewMap);
    await emitPageEvent('ready');
    const { source } = getWebView().props;

    updateProps({ markers: [] });

    expect(listCommands().at(-1)).toEqual({ type: 'setMarkers', payload: [] });
    expect(getWebView().props.source).toBe(source);
  });

  test('restores the view in a new WebView after the renderer process has gone', async () => {
    const viewport = { center: { lat: 39.6, lng: 66.9 }, zoom: 15 };
    renderMap(WebViewMap);
    await emitPageEvent('ready');
    await emitPageEvent('viewportChange', viewport);

    await fireEventAsync(screen.getByTestId('web-view'), 'renderProcessGone');
    await emitPageEvent('ready');

    expect(listCommands()[0]).toMatchObject({ type: 'initialize', payload: { camera: viewport } });
    expect(listCommands()).toContainEqual({ type: 'setMarkers', payload: [MARKER] });
  });

  test('accepts stale tiles while offline', () => {
    renderMap(WebViewMap, { isOffline: true });

    expect(getWebView().props.cacheMode).toBe('LOAD_CACHE_ELSE_NETWORK');
  });

  test('clears its disk cache with the tile cache', async () => {
    tileCache.deleteExpiredTiles();
    renderMap(WebViewMap);

    await tileCache.clearTiles();

    expect(getWebView().clearCache.mock.calls).toEqual([[true]]);
  });

  test('clears its disk cache when the tile cache was cleared before it mounted', async () => {
    await tileCache.clearTiles();

    renderMap(WebViewMap);

    expect(getWebView().clearCache.mock.calls).toEqual([[true]]);
  });
});

describe('the MapKit map', () => {
  /** Reports ready while showing the initial region. */
  async function emitMapReady() {
    const mapKit = screen.UNSAFE_getByType(MapKitView).instance;
    const { latitude, longitude, longitudeDelta } = mapKit.props.initialRegion;
    mapKit.getMapBoundaries.mockResolvedValue({
      northEast: { latitude: latitude + 0.1, longitude: longitude + longitudeDelta / 2 },
      southWest: { latitude: latitude - 0.1, longitude: longitude - longitudeDelta / 2 },
    });
    await fireEventAsync(screen.getByTestId('map-kit'), 'mapReady');
    return mapKit;
  }

  test('reports the first viewport at the zoom of the camera', async () => {
    const { onViewportChange } = renderMap(NativeMap);

    await emitMapReady();

    expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(CAMERA.zoom);
  });

  test.each([
    ['animates a short move', { lat: 41.31, lng: 69.21 }, 320],
    ['jumps to a distant target', { lat: 39.6, lng: 66.9 }, 0],
  ])('%s', async (_title, center, expectedDurationMs) => {
    const { updateProps } = renderMap(NativeMap);
    const mapKit = await emitMapReady();

    updateProps({ camera: { center, zoom: 13 } });

    expect(mapKit.animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: center.lat, longitude: center.lng }),
      expectedDurationMs,
    );
  });

  test('reports the id of a pressed marker', async () => {
    const { onMarkerPress } = renderMap(NativeMap);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Chorsu Somsa' }));

    expect(onMarkerPress).toHaveBeenCalledWith('a');
  });

  test('reports the position of a tap on the map', async () => {
    const { onPress } = renderMap(NativeMap);

    await fireEventAsync.press(screen.getByTestId('map-kit'), {
      nativeEvent: { coordinate: { latitude: 41, longitude: 69 } },
    });

    expect(onPress.mock.calls).toEqual([[{ lat: 41, lng: 69 }]]);
  });

  test('ignores a tap that bubbles up from a marker', async () => {
    const { onPress } = renderMap(NativeMap);

    await fireEventAsync.press(screen.getByTestId('map-kit'), {
      nativeEvent: { coordinate: { latitude: 41, longitude: 69 }, action: 'marker-press' },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  test("without a key, hides Apple's map and requests nothing", () => {
    renderMap(NativeMap, { tileLayer: null });

    expect(screen.getByTestId('url-tile').props).toMatchObject({
      shouldReplaceMapContent: true,
      offlineMode: true,
    });
  });
});
