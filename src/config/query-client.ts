import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../core/api/api-error';

const STALE_TIME_MS = 30_000;

/** One retry of a server fault. An offline request fails at once, so that the screen can say so. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 &&
    error instanceof ApiError &&
    error.isRetryable &&
    error.code !== 'offline'
  );
}

export function createQueryClient(): QueryClient {
  // networkMode 'always': the reported connectivity never prevents a request.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
