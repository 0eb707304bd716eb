import { createEventSocket } from '../../services/eventSocket';
import { createFakeClock } from '../fakes/clock';

describe('the event socket', () => {
  function createSubscription(restaurantIds) {
    const clock = createFakeClock();
    const sockets = [];
    function createWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    }
    createEventSocket({
      adapters: { clock, createWebSocket },
      serverUrl: 'https://piyola.test',
      onEvent() {},
    }).setSubscription({ restaurantIds });
    return { clock, sockets };
  }

  function openIdleSocket() {
    const { clock, sockets } = createSubscription(['id']);
    sockets[0].onopen();
    sockets[0].onmessage({ data: '{"type":"subscribed"}' });
    clock.advanceBy(30_000);
    return { clock, socket: sockets[0] };
  }

  test('stays closed with nothing to watch', () => {
    expect(createSubscription([]).sockets).toEqual([]);
  });

  test('uses wss for an https server', () => {
    expect(createSubscription(['id']).sockets[0].url).toBe('wss://piyola.test/events');
  });

  test('sends a ping after 30 idle seconds', () => {
    expect(openIdleSocket().socket.send).toHaveBeenLastCalledWith('{"type":"ping"}');
  });

  test('closes when a ping has no reply for 10 seconds', () => {
    const { clock, socket } = openIdleSocket();

    clock.advanceBy(10_000);

    expect(socket.close).toHaveBeenCalled();
  });

  test('stays open after a pong', () => {
    const { clock, socket } = openIdleSocket();

    socket.onmessage({ data: '{"type":"pong"}' });
    clock.advanceBy(10_000);

    expect(socket.close).not.toHaveBeenCalled();
  });

  test('doubles its reconnect delay up to 32 seconds', () => {
    const { clock, sockets } = createSubscription(['id']);

    const delays = Array.from({ length: 7 }, () => {
      sockets.at(-1).onclose();
      const [delayMs] = clock.listPendingDelays();
      clock.advanceBy(delayMs);
      return delayMs / 1000;
    });

    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 32]);
  });
});
