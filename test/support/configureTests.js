import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// A query's five-minute garbage collection timer would keep its whole test file in memory.
const queryTimers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});
afterAll(() => queryTimers.forEach(clearTimeout));

/** Caused by @react-navigation/stack 6, the last release that works with material-bottom-tabs. */
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;

const consoleMessages = [];
console.error = (...values) => consoleMessages.push(format(...values));
console.warn = console.error;

beforeEach(() => {
  // Responses arrive over real sockets at any moment, so not every update can lie inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  expect(messages.filter((message) => !EXPECTED_WARNING.test(message))).toEqual([]);
});
