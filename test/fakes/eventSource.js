/** The two ends of a system event: the app subscribes, and a test emits. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
