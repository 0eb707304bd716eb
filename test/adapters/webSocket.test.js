import { createWebSocket } from '../../adapters/webSocket';

test("the socket is React Native's global WebSocket for the URL", () => {
  globalThis.WebSocket = jest.fn();

  const socket = createWebSocket('wss://piyola.test/events');

  expect(socket).toBeInstanceOf(WebSocket);
  expect(WebSocket).toHaveBeenCalledWith('wss://piyola.test/events');
});
