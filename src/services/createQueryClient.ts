import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Requests are attempted and fail when offline, rather than pausing and running later unasked.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // A finished mutation holds its variables, passwords included, until it is collected.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}
