import { QueryClient } from '@tanstack/react-query';
import type { AppError } from './api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppError;
  }
}

// `networkMode: 'always'` makes work fail at once when offline. The default would park a write and send it
// later, when the person no longer expects it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && error.reason === 'unreachable',
    },
    mutations: { networkMode: 'always' },
  },
});
