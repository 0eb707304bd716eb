import { createStore } from 'zustand';
import { MINUTE_MS } from '../utils/tashkentTime';

/** The time that screens show. It changes every minute and on return to the foreground. */
export function createClockStore({ adapters }) {
  return createStore(() => ({ now: adapters.clock.now() }));
}

export function startMinuteTicks({ adapters, clockStore }) {
  let cancelTick;

  function updateTime() {
    cancelTick?.();
    const now = adapters.clock.now();
    clockStore.setState({ now });
    cancelTick = adapters.clock.schedule(updateTime, MINUTE_MS - (now % MINUTE_MS));
  }

  updateTime();
  const unsubscribe = adapters.appState.subscribeToForeground(updateTime);
  return () => {
    cancelTick();
    unsubscribe();
  };
}
