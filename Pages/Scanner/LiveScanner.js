import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../Components/IconButton';
import { MessageBar } from '../../Components/MessageBar';
import { useAdapters } from '../../context/RuntimeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { Viewfinder } from './Viewfinder';
import { useCodeHandler } from './useCodeHandler';

/** One scanning session. Unmounting it releases the camera and turns the torch off. */
export function LiveScanner({ onCameraError }) {
  const { t } = useTranslation();
  const { ScannerView } = useAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleCode, isOpening, failure } = useCodeHandler();

  return (
    <>
      <ScannerView isTorchOn={isTorchOn} onScan={handleCode} onError={onCameraError} />
      <Viewfinder>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon="flashlight"
          label={t('scanner.torch')}
          color={isTorchOn ? 'primary' : 'onPrimary'}
          background={isTorchOn ? 'onPrimary' : 'onPrimaryOverlay'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
        {isOpening && <MessageBar isLoading message={t('scanner.opening')} />}
        {failure && <MessageBar role="alert" tone="warning" {...failure} />}
      </Viewfinder>
    </>
  );
}

const styles = StyleSheet.create({ torch: { width: 56, height: 56, alignSelf: 'center' } });
