import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// A query's five-minute garbage collection timer must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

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
