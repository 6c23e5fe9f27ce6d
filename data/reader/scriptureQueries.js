import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';
import {findBook} from '@threefold/rules/books.js';
import {ignoreCacheWriteError} from '../store/errors.js';
import {getChapterKey, readCachedChapter} from './chapterCache.js';

export function createTranslationsQuery({api}) {
  return queryOptions({
    queryKey: ['public', 'translations'],
    queryFn: async () => (await api.get('/scripture/translations')).items,
  });
}

async function fetchChapter({api, store}, {translation, book, chapter}) {
  const record = await api.get(`/scripture/${translation}/${book}/${chapter}`);
  await store.chapters
    .write(getChapterKey(record), record)
    .catch(ignoreCacheWriteError);
  return record;
}

/** Reads the device's copy, and uses the network only if there is none. */
export function createChapterQuery(account, chapterId) {
  return queryOptions({
    queryKey: [
      'chapter',
      chapterId.translation,
      chapterId.book,
      chapterId.chapter,
    ],
    queryFn: async () =>
      (await readCachedChapter(account.store, chapterId)) ??
      fetchChapter(account, chapterId),
    staleTime: Infinity,
  });
}

/** Replaces the device's copy. If the request fails, the old copy stays. */
export function refreshChapter(account, chapterId) {
  return account.queryClient.prefetchQuery({
    ...createChapterQuery(account, chapterId),
    queryFn: () => fetchChapter(account, chapterId),
    staleTime: 0,
  });
}

/** Loads the cached chapters of `book` into memory. It never uses the network. */
export async function preloadCachedBook(account, {translation, book}, signal) {
  const {queryClient, store} = account;
  const {chapterCount} = findBook(book);
  for (let chapter = 1; chapter <= chapterCount && !signal.aborted; chapter++) {
    const chapterId = {translation, book, chapter};
    const {queryKey} = createChapterQuery(account, chapterId);
    const record =
      !queryClient.getQueryData(queryKey) &&
      (await readCachedChapter(store, chapterId));
    if (record) {
      queryClient.setQueryData(queryKey, record);
    }
  }
}

export function createSearchQuery({api}, {translation, text, testament}) {
  return infiniteQueryOptions({
    queryKey: ['search', translation, text, testament],
    queryFn: ({pageParam}) =>
      api.get(`/scripture/${translation}/search`, {
        q: text,
        testament,
        cursor: pageParam,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
  });
}
