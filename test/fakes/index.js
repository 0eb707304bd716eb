import { randomUUID } from 'node:crypto';
import { FakeMapView, fakeTileSource } from './MapView';
import { FakeTimePicker } from './TimePicker';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { createEventSource } from './eventSource';
import { createFakeFileStore } from './fileStore';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakePhotoPicker } from './photoPicker';
import { createWebSocket } from './webSocket';

/** The adapters of a freshly installed app. Methods that start with `emit` are for tests. */
export function createFakeAdapters({ now } = {}) {
  const foregroundEvents = createEventSource();
  const urlEvents = createEventSource();
  const connectEvents = createEventSource();

  return {
    appearance: { applyThemePreference: jest.fn() },
    appLinks: {
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrl: urlEvents.subscribe,
      emitUrl: urlEvents.emit,
    },
    appState: {
      subscribeToForeground: foregroundEvents.subscribe,
      emitForeground: foregroundEvents.emit,
    },
    camera: createFakeCamera(),
    clock: createFakeClock(now),
    createUuid: () => randomUUID(),
    createWebSocket,
    documentPicker: {
      pickDocument: jest.fn(async () => ({ name: 'menu.csv', uri: 'file:///menu.csv', size: 16 })),
      readBytes: jest.fn(async (uri) => Buffer.from(uri)),
    },
    fileSharer: { shareBytes: jest.fn(async () => {}) },
    fileStore: createFakeFileStore(),
    getLocales: jest.fn(() => [{ languageCode: 'en' }]),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    imageCache: { clearImages: jest.fn(async () => {}) },
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    linkSharer: { shareLink: jest.fn(async () => {}) },
    location: {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 41.326543, lng: 69.228761 })),
    },
    MapView: FakeMapView,
    network: { subscribeToConnect: connectEvents.subscribe, emitConnect: connectEvents.emit },
    photoPicker: createFakePhotoPicker(),
    printer: { printHtml: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    tileCache: { clearTiles: jest.fn(async () => {}) },
    tileSource: fakeTileSource,
    TimePicker: FakeTimePicker,
    tokenStore: createFakeKeyValueStore(),
  };
}
