import { QueryClient } from '@tanstack/react-query';

/** Requests fail visibly instead of waiting or retrying in silence, and queries refetch on reconnect. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
