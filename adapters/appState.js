import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)`. iOS's `inactive`, as under a system dialog, is foreground. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
