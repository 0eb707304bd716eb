/** Caches the results of `callback` by its arguments, which must be serialisable as JSON. */
export function memoizeByArguments(callback) {
  const results = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, callback(...args));
    return results.get(key);
  };
}
