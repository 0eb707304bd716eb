import { useEffect, useEffectEvent, useRef } from 'react';
import leafletPage from '../../adapters/map/leafletPage.html';
import { useLeafletBridge } from '../../adapters/map/useLeafletBridge';

/** Gives the page the message channel that react-native-webview gives it on Android. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) };
  addEventListener('message', ({ data }) => document.dispatchEvent(new MessageEvent('message', { data })));
</script>`;

const PAGE = leafletPage.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** Hosts the Android map's page in an iframe. */
export function IframeMap(props) {
  const frameRef = useRef(null);
  const handleMessage = useLeafletBridge(props, (json) =>
    frameRef.current.contentWindow.postMessage(json),
  );

  const handleWindowMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow) handleMessage(data);
  });

  useEffect(() => {
    const listener = (event) => handleWindowMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frameRef} title="Map" srcDoc={PAGE} style={FRAME_STYLE} />;
}
