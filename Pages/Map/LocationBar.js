import { MessageBar } from '../../Components/MessageBar';
import { useAdapters } from '../../context/RuntimeContext';
import { useLocationStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/**
 * Shown while the phone gives no position. When permission is granted but location services are off,
 * the app's page in the settings cannot help, and `onRetry` makes Android offer to turn them on.
 */
export function LocationBar({ onRetry }) {
  const { t } = useTranslation();
  const { linkOpener } = useAdapters();
  const status = useLocationStore((location) => location.status);
  if (status === 'unknown' || status === 'granted') return null;

  return (
    <MessageBar
      icon="crosshairs-off"
      message={t('map.locationOff')}
      onPress={() => (status === 'denied' ? linkOpener.openSystemSettings() : onRetry())}
    />
  );
}
