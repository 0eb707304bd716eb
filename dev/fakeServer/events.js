import { WebSocketServer } from 'ws';

const REPLY_TYPES = { subscribe: 'subscribed', ping: 'pong' };

/** Serves `GET /events`. It sends only the events that a test passes to `sendEvent`. */
export function createEventServer(httpServer) {
  const socketServer = new WebSocketServer({ server: httpServer, path: '/events' });
  const subscriptionsBySocket = new Map();

  socketServer.on('connection', (socket) => {
    socket.on('close', () => subscriptionsBySocket.delete(socket));
    socket.on('message', (text) => {
      const { type, ...subscription } = JSON.parse(text);
      if (type === 'subscribe') subscriptionsBySocket.set(socket, subscription);
      socket.send(JSON.stringify({ type: REPLY_TYPES[type] }));
    });
  });

  return {
    /** The `{restaurantIds, token}` of each open socket. */
    listSubscriptions: () => [...subscriptionsBySocket.values()],
    sendEvent: (event) =>
      socketServer.clients.forEach((socket) => socket.send(JSON.stringify(event))),
    dropSockets: () => socketServer.clients.forEach((socket) => socket.terminate()),
  };
}
