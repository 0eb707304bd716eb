import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadStores, startBackgroundTasks } from '../stores/runtime';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

/** Loads fonts and stored data behind the splash screen. Returns whether the app can render. */
export function useStartup(runtime) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStores(runtime).then(() => setAreStoresLoaded(true));
  }, [runtime]);

  useEffect(
    () => (areStoresLoaded ? startBackgroundTasks(runtime) : undefined),
    [areStoresLoaded, runtime],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
