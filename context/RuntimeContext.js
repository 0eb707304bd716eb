import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** Returns `{adapters, serverUrl, client, queryClient}` and the stores. */
export function useRuntime() {
  return use(RuntimeContext);
}

export function useAdapters() {
  return useRuntime().adapters;
}
