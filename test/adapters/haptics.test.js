import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from '../../adapters/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('a selection plays the selection feedback', () => {
  haptics.signalSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a success plays the success notification', () => {
  haptics.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
