import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

export const CONVERSATIONS_KEY = ['private', 'conversations'];

function createPagedQuery(api, path, queryKey) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({pageParam}) => api.get(path, {cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: ({cursor, hasMore}) => (hasMore ? cursor : null),
  });
}

export function getProviderQuery({api}) {
  return queryOptions({
    queryKey: ['companion', 'provider'],
    queryFn: () => api.get('/companion'),
    // The consent sheet must name the current provider.
    staleTime: 0,
  });
}

export function getConversationsQuery({api}) {
  return createPagedQuery(api, '/conversations', CONVERSATIONS_KEY);
}

/** The key has no persisted scope: sent messages are never stored on the phone. */
export function getMessagesKey(conversationId) {
  return ['companion', 'messages', conversationId];
}

/** The first page holds the latest messages. */
export function getMessagesQuery({api}, conversationId) {
  return createPagedQuery(
    api,
    `/conversations/${conversationId}/messages`,
    getMessagesKey(conversationId),
  );
}

/** Maps the items of each cached page, starting from one empty page. */
export function updatePages(queryClient, queryKey, updateItems) {
  const emptyData = {
    pages: [{items: [], cursor: null, hasMore: false}],
    pageParams: [null],
  };
  queryClient.setQueryData(queryKey, (data = emptyData) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    })),
  }));
}
