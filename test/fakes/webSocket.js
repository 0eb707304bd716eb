import { WebSocket } from 'ws';

/** Unlike a phone's WebSocket, that of `ws` throws an error event that has no listener. */
export const createWebSocket = (url) => new WebSocket(url).on('error', () => {});
