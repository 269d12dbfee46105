import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {ApiError, hasStatus} from './ApiError';
import {CACHE_MAX_AGE_MS} from './queryPersistence';
import {teamListKey} from './queryKeys';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;

/** A timeout is not retried, because the user has already waited for it. */
function shouldRetry(failureCount: number, error: unknown): boolean {
  const isNetworkFailure =
    error instanceof ApiError && error.code === 'network_error';
  return (
    failureCount === 0 && (isNetworkFailure || hasStatus(error, 502, 503, 504))
  );
}

export function createQueryClient(): QueryClient {
  // A refusal can mean that the user's role, plan or membership has changed.
  function refetchTeamsOnRefusal(error: unknown) {
    if (hasStatus(error, 402, 403, 404)) {
      void queryClient.invalidateQueries({
        queryKey: teamListKey,
        // Excludes a running fetch, and a refusal of the team list itself.
        predicate: ({state}) =>
          state.fetchStatus === 'idle' && state.error !== error,
      });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError: refetchTeamsOnRefusal}),
    mutationCache: new MutationCache({onError: refetchTeamsOnRefusal}),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      // Offline, a save fails visibly instead of waiting for the network.
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
