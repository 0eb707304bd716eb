import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's content colour while the screen is focused. */
export function FocusedStatusBar({ hasDarkBackground }) {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={hasDarkBackground ? 'light' : 'dark'} /> : null;
}
