import { QueryClient } from '@tanstack/react-query';

/** Creates the in-memory cache of server data. A failed query shows its error and offers Retry. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // A finished mutation is dropped at once, because its variables can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
