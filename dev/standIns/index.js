// The adapters of the browser preview: the phone's own where they work, stand-ins elsewhere.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { appState } from '../../adapters/appState';
import { clock } from '../../adapters/clock';
import { imageCache } from '../../adapters/imageCache';
import { location } from '../../adapters/location';
import { createWebSocket } from '../../adapters/webSocket';
import { IframeMap } from './IframeMap';
import { TimePicker } from './TimePicker';
import { appLinks } from './appLinks';
import { appearance } from './appearance';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { linkOpener } from './linkOpener';
import { linkSharer } from './linkSharer';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import './inactiveScreens.css';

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
  haptics: { signalSelection() {}, signalSuccess() {} },
  imageCache,
  keyValueStore: AsyncStorage,
  linkOpener,
  linkSharer,
  location,
  MapView: IframeMap,
  network,
  photoPicker,
  printer,
  // A page cannot clear the browser's HTTP cache.
  tileCache: { async clearTiles() {} },
  TimePicker,
  tokenStore: AsyncStorage,
};
