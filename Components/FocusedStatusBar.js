import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's content colour while the screen is focused. */
export function FocusedStatusBar({ isOverDarkGround }) {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={isOverDarkGround ? 'light' : 'dark'} /> : null;
}
