import { useState } from 'react';
import { BrandHeader } from '../../Components/BrandHeader';
import { EmptyState } from '../../Components/EmptyState';
import { FocusedStatusBar } from '../../Components/FocusedStatusBar';
import { Screen } from '../../Components/Screen';
import { useAdapters } from '../../context/RuntimeContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { usePermissionCheck } from '../../hooks/usePermissionCheck';
import { useTranslation } from '../../hooks/useTranslation';
import { LiveScanner } from './LiveScanner';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const { t } = useTranslation();
  const { camera, linkOpener } = useAdapters();
  const isScreenActive = useIsScreenActive();
  /** @type {['unknown' | 'granted' | 'denied' | 'unavailable', Function]} */
  const [status, setStatus] = useState('unknown');

  usePermissionCheck(async ({ mayPrompt }) => {
    const isGranted = await (mayPrompt ? camera.requestPermission() : camera.hasPermission());
    setStatus(isGranted ? 'granted' : 'denied');
  });

  if (status === 'denied' || status === 'unavailable') {
    const isDenied = status === 'denied';
    return (
      <Screen>
        <BrandHeader title={t('scanner.heading')} />
        <EmptyState
          icon="camera-off-outline"
          title={t(`scanner.${status}.title`)}
          message={t(`scanner.${status}.message`)}
          actionLabel={t(isDenied ? 'scanner.openSettings' : 'common.retry')}
          onAction={isDenied ? linkOpener.openSystemSettings : () => setStatus('granted')}
        />
      </Screen>
    );
  }

  return (
    <Screen background="mediaBackground">
      <FocusedStatusBar hasDarkBackground />
      {status === 'granted' && isScreenActive ? (
        <LiveScanner onCameraError={() => setStatus('unavailable')} />
      ) : (
        <Viewfinder />
      )}
    </Screen>
  );
}
