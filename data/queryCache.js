import {QueryClient} from '@tanstack/react-query';
import {ignoreCacheWriteError} from './store/errors.js';

const KEY_PREFIX = 'queries/';
const DEFAULT_STALE_TIME_MS = 30000;

async function persistScope(queryClient, scope, namespace) {
  queryClient.setQueryDefaults([scope], {gcTime: Infinity});

  const rows = Object.values(await namespace.readAll(KEY_PREFIX));
  for (const row of rows.filter((candidate) => candidate?.queryKey)) {
    // `updatedAt: 0` marks restored data stale, so its first use refetches.
    queryClient.setQueryData(row.queryKey, row.data, {updatedAt: 0});
  }

  return queryClient.getQueryCache().subscribe(({type, action, query}) => {
    const {queryKey, queryHash, state} = query;
    if (queryKey[0] !== scope) {
      return;
    }
    if (type === 'removed') {
      namespace.remove(KEY_PREFIX + queryHash);
    } else if (action?.type === 'success') {
      namespace
        .write(KEY_PREFIX + queryHash, {queryKey, data: state.data})
        .catch(ignoreCacheWriteError);
    }
  });
}

/**
 * Creates a query client that persists each query whose key starts with a key
 * of `namespacesByScope`, such as `['public', 'plans']`.
 */
export async function openQueryCache(namespacesByScope) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `networkMode: 'always'` makes an offline request fail, not pause.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: DEFAULT_STALE_TIME_MS,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  const unsubscribers = await Promise.all(
    Object.entries(namespacesByScope).map(([scope, namespace]) =>
      persistScope(queryClient, scope, namespace),
    ),
  );

  return {
    queryClient,
    close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queryClient.clear();
    },
  };
}
