/** Android sends no pings of its own, and the server closes a socket that is idle for 90 s. */
const HEARTBEAT_INTERVAL_MS = 30_000;
const REPLY_TIMEOUT_MS = 10_000;
const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000, 32_000];

/**
 * The connection to `GET /events`. It opens with the first non-empty subscription. After a lost
 * connection is restored, `onEvent` receives a `resync` event, as when the server drops events.
 */
export function createEventSocket({ adapters, serverUrl, onEvent }) {
  let subscription = { restaurantIds: [] };
  let socket = null;
  let cancelTimer = null;
  let failureCount = 0;

  /** One timer serves all states: awaiting a reply, the next heartbeat or the next attempt. */
  function replaceTimer(callback, delayMs) {
    cancelTimer?.();
    cancelTimer = adapters.clock.schedule(callback, delayMs);
  }

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
    replaceTimer(handleFailure, REPLY_TIMEOUT_MS);
  }

  const sendSubscription = () => sendMessage({ type: 'subscribe', ...subscription });

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    replaceTimer(() => sendMessage({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
    if (event.type === 'subscribed' && failureCount > 0) {
      failureCount = 0;
      onEvent({ type: 'resync' });
    } else {
      onEvent(event);
    }
  }

  function handleFailure() {
    closeSocket();
    replaceTimer(openSocket, RECONNECT_DELAYS_MS[failureCount] ?? RECONNECT_DELAYS_MS.at(-1));
    failureCount += 1;
  }

  function openSocket() {
    if (socket || (subscription.restaurantIds.length === 0 && !subscription.token)) return;
    socket = adapters.createWebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = sendSubscription;
    socket.onmessage = handleMessage;
    socket.onclose = handleFailure;
    replaceTimer(handleFailure, REPLY_TIMEOUT_MS);
  }

  function closeSocket() {
    cancelTimer?.();
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  return {
    closeSocket,

    /** @param {{restaurantIds: string[], token?: string}} newSubscription */
    setSubscription(newSubscription) {
      subscription = newSubscription;
      if (socket && socket.readyState === socket.OPEN) sendSubscription();
      else openSocket();
    },
  };
}
