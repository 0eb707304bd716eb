import { useMemo } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useConnectionStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/**
 * The `MapView` adapter with its tiles. It fills its parent.
 *
 * @param {Omit<import('../../adapters/map').MapViewProps, 'tileLayer' | 'isOffline'>} props
 */
export function MapCanvas(props) {
  const { MapView, tileSource } = useAdapters();
  const { language } = useTranslation();
  const isOffline = useConnectionStore((connection) => connection.isOffline);
  const tileLayer = useMemo(() => tileSource?.getLayer(language) ?? null, [language, tileSource]);
  return <MapView tileLayer={tileLayer} isOffline={isOffline} {...props} />;
}
