<!doctype html>
<!--
  The map of the Android WebView; useLeafletBridge.js is the other end of its messages.
  config/build/inlineHtml.js embeds the package files that it names, so it requests only tiles.
-->
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta name="referrer" content="no-referrer" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src data: 'unsafe-inline'; img-src data: http: https:"
    />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="package:leaflet/dist/leaflet.css" />
    <script src="package:leaflet/dist/leaflet.js"></script>
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 700;
        src: url('package:@fontsource/inter/files/inter-latin-700-normal.woff2');
      }
      #map {
        position: fixed;
        inset: 0;
        background: var(--background);
        outline: none;
        -webkit-tap-highlight-color: transparent;
      }
      .pattern .leaflet-tile {
        background-image: var(--pattern);
      }
      .marker {
        display: flex;
        align-items: center;
        justify-content: center;
      }
      .shape {
        position: relative;
        display: flex;
        flex: none;
        align-items: center;
        justify-content: center;
        gap: 4px;
        box-sizing: border-box;
        border-radius: 999px;
        font: 700 14px Inter;
      }
      .restaurant {
        height: 32px;
        padding: 0 8px;
        background: var(--surface);
        color: var(--textPrimary);
        box-shadow: 0 2px 8px rgb(0 0 0 / 25%);
      }
      .cluster {
        min-width: 40px;
        height: 40px;
        padding: 0 8px;
        background: var(--primary);
        color: var(--onPrimary);
      }
      .user {
        width: 22px;
        height: 22px;
        border: 3px solid var(--onPrimary);
        background: var(--userLocation);
        box-shadow: 0 2px 8px rgb(0 0 0 / 35%);
      }
      .cluster::before {
        content: '';
        position: absolute;
        inset: -6px;
        z-index: -1;
        border-radius: inherit;
        background: inherit;
        opacity: 0.22;
      }
      .restaurant::before,
      .pin::before {
        content: '';
        width: 16px;
        height: 16px;
        background: var(--primaryText);
        -webkit-mask: var(--icon, url('package:@mdi/svg/svg/silverware-fork-knife.svg')) 0 0 / cover;
      }
      .pin::before {
        --icon: url('package:@mdi/svg/svg/map-marker.svg');
        width: 48px;
        height: 48px;
        background: var(--primary);
        transform: translateY(-20px);
      }
      .selected {
        --primaryText: var(--onPrimary);
        background: var(--primary);
        color: var(--onPrimary);
        outline: 2px solid var(--onPrimary);
        transform: scale(1.15);
      }
    </style>
  </head>
  <body>
    <div id="map"></div>
    <script>
      // A category with another icon gets the fork and knife.
      const CATEGORY_ICONS = {
        'bread-slice': 'package:@mdi/svg/svg/bread-slice.svg',
        coffee: 'package:@mdi/svg/svg/coffee.svg',
        cupcake: 'package:@mdi/svg/svg/cupcake.svg',
        fish: 'package:@mdi/svg/svg/fish.svg',
        grill: 'package:@mdi/svg/svg/grill.svg',
        hamburger: 'package:@mdi/svg/svg/hamburger.svg',
        noodles: 'package:@mdi/svg/svg/noodles.svg',
        rice: 'package:@mdi/svg/svg/rice.svg',
        tea: 'package:@mdi/svg/svg/tea.svg',
      };
      const TOUCH_TARGET_SIZE = [44, 44];

      const isMotionAllowed = !matchMedia('(prefers-reduced-motion: reduce)').matches;
      const map = L.map('map', {
        attributionControl: false,
        zoomControl: false,
        worldCopyJump: true,
        fadeAnimation: isMotionAllowed,
        zoomAnimation: isMotionAllowed,
      });
      const tileLayer = L.tileLayer('', { zIndex: 1, updateWhenZooming: false });
      const markerLayers = new Map();
      let hasFailedTiles = false;

      function sendEvent(type, payload) {
        window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));
      }

      function sendViewport() {
        const bounds = map.getBounds();
        sendEvent('viewportChange', {
          center: map.getCenter().wrap(),
          zoom: map.getZoom(),
          bounds: {
            west: bounds.getWest(),
            south: bounds.getSouth(),
            east: bounds.getEast(),
            north: bounds.getNorth(),
          },
        });
      }

      function addMarkerLayer({ id, kind, position }) {
        const isPressable = kind === 'restaurant' || kind === 'cluster';
        const html = document.createElement('div');
        const icon = L.divIcon({ html, className: 'marker', iconSize: TOUCH_TARGET_SIZE });
        const layer = L.marker(position, {
          icon,
          interactive: isPressable,
          keyboard: isPressable,
          autoPanOnFocus: false,
        });
        layer.on('click', () => sendEvent('markerPress', id)).addTo(map);
        layer.getElement().setAttribute('role', isPressable ? 'button' : 'img');
        markerLayers.set(id, layer);
        return layer;
      }

      function updateMarkerLayer(layer, { kind, position, name, label, icon, isSelected }) {
        layer.setLatLng(position).setZIndexOffset(isSelected ? 1000 : 0);
        const element = layer.getElement();
        element.setAttribute('aria-label', name);
        element.setAttribute('aria-current', Boolean(isSelected));
        const shape = element.firstChild;
        shape.className = `shape ${kind} ${isSelected ? 'selected' : ''}`;
        shape.textContent = label;
        shape.style.setProperty(
          '--icon',
          icon in CATEGORY_ICONS ? `url(${CATEGORY_ICONS[icon]})` : '',
        );
      }

      const commands = {
        initialize({ camera, minZoom, maxZoom, pattern: { path, size } }) {
          const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"><path d="${path}" fill="none" stroke="gray" opacity="0.18"/></svg>`;
          const patternUri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
          document.body.style.setProperty('--pattern', `url("${patternUri}")`);
          // As a layer, the pattern moves with the map, so a drag is visible without tiles too.
          L.gridLayer({ className: 'pattern', tileSize: size * 8, zIndex: 0 }).addTo(map);
          L.setOptions(tileLayer, { maxZoom });
          map.setView(camera.center, camera.zoom).setMinZoom(minZoom).setMaxZoom(maxZoom);
        },

        moveCamera({ center, zoom }) {
          // Unlike `true`, the default skips the animation for a distant target.
          map.setView(center, zoom, isMotionAllowed ? {} : { animate: false });
        },

        setColors(colors) {
          for (const [name, value] of Object.entries(colors)) {
            document.body.style.setProperty(`--${name}`, value);
          }
        },

        loadTiles(urlTemplate) {
          if (!urlTemplate) return;
          tileLayer.setUrl(urlTemplate).addTo(map);
          if (hasFailedTiles) tileLayer.redraw();
          hasFailedTiles = false;
        },

        setMarkers(markers) {
          const markerIds = new Set(markers.map((marker) => marker.id));
          for (const [id, layer] of markerLayers) {
            if (markerIds.has(id)) continue;
            layer.remove();
            markerLayers.delete(id);
          }
          for (const marker of markers) {
            updateMarkerLayer(markerLayers.get(marker.id) || addMarkerLayer(marker), marker);
          }
        },
      };

      tileLayer.on('tileerror', () => (hasFailedTiles = true));
      map.on('moveend', sendViewport);
      map.on('click', (event) => sendEvent('press', event.latlng.wrap()));
      // On Android, react-native-webview dispatches its messages on `document`.
      document.addEventListener('message', (event) => {
        const { type, payload } = JSON.parse(event.data);
        commands[type](payload);
      });
      sendEvent('ready');
    </script>
  </body>
</html>
