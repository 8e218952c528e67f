import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '../logError';

/**
 * Every mutation refetches every mounted query and stays pending until they finish, so no screen
 * lists the keys that it affects. A query that uses the network opts out with `staleTime: 'static'`.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query failed: name=${String(query.queryKey[0])}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => logError('Mutation failed', error),
      onSettled: () => queryClient.invalidateQueries(),
    }),
    defaultOptions: {
      // The default network mode pauses even local queries while the device is offline.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  removeSettledMutations(queryClient.getMutationCache());
  return queryClient;
}

/** With a finite `gcTime`, the cache would poll each pending mutation of an unmounted screen. */
function removeSettledMutations(mutationCache: MutationCache): void {
  mutationCache.subscribe((event) => {
    if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) {
      mutationCache.remove(event.mutation);
    }
  });
}
