/** Returns `enqueue(task)`, which starts `task` after every earlier one has settled. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return (task) => {
    const startTask = () => task();
    lastResult = lastResult.then(startTask, startTask);
    return lastResult;
  };
}

/**
 * Returns `run(key)`, which calls `task(key)`. Runs of one key never overlap. Calls made during a
 * run share one further run, because the current one may have read its data before them.
 */
export function coalesceCalls(task) {
  const statesByKey = new Map();
  return (key) => {
    if (!statesByKey.has(key)) statesByKey.set(key, { enqueue: createTaskQueue() });
    const state = statesByKey.get(key);
    state.pendingRun ??= state.enqueue(() => {
      state.pendingRun = null;
      return task(key);
    });
    return state.pendingRun;
  };
}

/** Returns one function that calls each of `cleanups`. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((runCleanup) => runCleanup());
}
