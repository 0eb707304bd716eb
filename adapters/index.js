// The phone's capabilities. Everything else reaches them through the `adapters` prop of App.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { TimePicker } from './TimePicker';
import { appLinks } from './appLinks';
import { appState } from './appState';
import { appearance } from './appearance';
import { camera } from './camera';
import { clock } from './clock';
import { documentPicker } from './documentPicker';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { linkOpener } from './linkOpener';
import { linkSharer } from './linkSharer';
import { location } from './location';
import { MapView } from './map';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { tileCache } from './tileCache';
import { createTileSource } from './tileSource';
import { tokenStore } from './tokenStore';
import { createWebSocket } from './webSocket';

export const adapters = {
  appearance,
  appLinks,
  appState,
  camera,
  clock,
  createUuid: randomUUID,
  createWebSocket,
  documentPicker,
  fileSharer,
  fileStore,
  getLocales,
  haptics,
  imageCache,
  keyValueStore: AsyncStorage,
  linkOpener,
  linkSharer,
  location,
  MapView,
  network,
  photoPicker,
  printer,
  tileCache,
  tileSource: createTileSource(Constants.expoConfig.extra?.yandexTiles),
  TimePicker,
  tokenStore,
};
