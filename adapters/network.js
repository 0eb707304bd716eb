import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `listener` when the phone joins a network. The server may still be unreachable. */
  subscribeToConnect(listener) {
    let previousType = null;
    const subscription = addNetworkStateListener(({ isConnected, type }) => {
      // Android repeats the event whenever a capability of the same network changes.
      if (isConnected && type !== previousType) listener();
      previousType = isConnected ? type : null;
    });
    return () => subscription.remove();
  },
};
