import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export function createFakeCamera() {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    ScannerView: (props) => <View testID="camera" {...props} />,
  };
}

/** Shows a QR code with `text` to the camera for one frame, without waiting for the outcome. */
export async function scanCode(text) {
  const { props } = await screen.findByTestId('camera');
  await act(async () => {
    props.onScan(text);
  });
}
