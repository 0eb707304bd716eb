import { clock } from '../../adapters/clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('now is the system time in milliseconds', () => {
  jest.setSystemTime(1234);

  expect(clock.now()).toBe(1234);
});

test.each([
  [999, 0],
  [1000, 1],
])('after %i of 1000 ms, the callback has run %i times', (elapsedMs, expectedCount) => {
  const callback = jest.fn();
  clock.schedule(callback, 1000);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expectedCount);
});

test('a cancelled callback never runs', () => {
  const callback = jest.fn();
  const cancelCallback = clock.schedule(callback, 1000);

  cancelCallback();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
