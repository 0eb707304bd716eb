import { useIsFocused } from '@react-navigation/native';
import { useConnectionStore } from './useStores';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isForeground = useConnectionStore((connection) => connection.isForeground);
  return useIsFocused() && isForeground;
}
