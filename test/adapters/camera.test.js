import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { camera } from '../../adapters/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test('checking the permission shows no dialog', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

  expect(await camera.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a request resolves to the user's answer", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

  expect(await camera.requestPermission()).toBe(true);
});

test('the scanner reports the text of a code', () => {
  const onScan = jest.fn();
  render(<camera.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'code text' });

  expect(onScan).toHaveBeenCalledWith('code text');
});

test('the scanner reads QR codes only', () => {
  render(<camera.ScannerView />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});
