import { waitFor } from '@testing-library/react-native';

/** Sends `event` once the app has subscribed. */
export async function sendLiveEvent(server, event) {
  await waitFor(() => expect(server.listSubscriptions()).not.toEqual([]));
  server.sendEvent(event);
}
