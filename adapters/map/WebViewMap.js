import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { useTheme } from '../../context/ThemeContext';
import { tileCache } from '../tileCache';
import leafletPage from './leafletPage.html';
import { useLeafletBridge } from './useLeafletBridge';

// A changed `source` reloads the page. `baseUrl` is never requested: it gives the page a stable
// origin, under which the HTTP cache keeps its tiles.
const PAGE_SOURCE = { html: leafletPage, baseUrl: 'http://localhost/' };

/** @param {import('.').MapViewProps} props */
export function WebViewMap(props) {
  const { colors } = useTheme();
  const webViewRef = useRef(null);
  // Android may end the renderer process to free memory, after which the WebView is unusable.
  const [crashCount, setCrashCount] = useState(0);
  const handleMessage = useLeafletBridge(props, (json) => webViewRef.current.postMessage(json));

  useEffect(() => {
    const unsubscribe = tileCache.subscribeToClear(() => webViewRef.current.clearCache(true));
    tileCache.deleteExpiredTiles();
    return unsubscribe;
  }, []);

  return (
    <WebView
      key={crashCount}
      ref={webViewRef}
      source={PAGE_SOURCE}
      cacheMode={props.isOffline ? 'LOAD_CACHE_ELSE_NETWORK' : 'LOAD_DEFAULT'}
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={(event) => handleMessage(event.nativeEvent.data)}
      onRenderProcessGone={() => setCrashCount((count) => count + 1)}
      style={{ backgroundColor: colors.background }}
    />
  );
}
