import { useEffect } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useLocationStore } from '../../hooks/useStores';

/** While `isEnabled`, returns the phone's position, which is updated on return to the foreground. */
export function useNearbyPosition(isEnabled) {
  const { appState } = useAdapters();
  const position = useLocationStore((location) => (isEnabled ? location.position : null));
  const isUnavailable = useLocationStore(
    ({ status }) => isEnabled && (status === 'denied' || status === 'unavailable'),
  );
  const updatePosition = useLocationStore((location) => location.updatePosition);

  useEffect(() => {
    if (!isEnabled) return undefined;
    updatePosition();
    return appState.subscribeToForeground((isForeground) => {
      if (isForeground) updatePosition({ mayPrompt: false });
    });
  }, [appState, isEnabled, updatePosition]);

  return { position, isUnavailable };
}
