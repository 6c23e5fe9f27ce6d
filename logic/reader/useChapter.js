import {useQuery} from '@tanstack/react-query';
import {getNextChapter, getPreviousChapter} from '@threefold/rules/books.js';
import {useEffect} from 'react';
import {
  createChapterQuery,
  preloadCachedBook,
  refreshChapter,
} from '../../data/reader/scriptureQueries.js';
import {useAccount} from '../app/session.js';

// Lets the open chapter paint before its neighbours are read.
const PREFETCH_DELAY_MS = 250;

/** A cache-first query. A copy older than `revision` shows until it is replaced. */
export function useChapter({translation, revision, book, chapter}) {
  const account = useAccount();
  const query = useQuery(
    createChapterQuery(account, {translation, book, chapter}),
  );
  const isOutdated = Boolean(
    revision && query.data && query.data.revision !== revision,
  );

  useEffect(() => {
    if (isOutdated) {
      refreshChapter(account, {translation, book, chapter});
    }
  }, [account, isOutdated, translation, book, chapter]);

  return query;
}

/** Caches the chapters before and after `record`, which can be undefined. */
export function useAdjacentChapterPrefetch(record) {
  const account = useAccount();

  useEffect(() => {
    if (!record) {
      return undefined;
    }
    const prefetchChapter = (adjacent) =>
      account.queryClient.prefetchQuery(
        createChapterQuery(account, {
          ...adjacent,
          translation: record.translation,
        }),
      );
    const timer = setTimeout(() => {
      [getNextChapter(record), getPreviousChapter(record)]
        .filter(Boolean)
        .forEach(prefetchChapter);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, record]);
}

/** While mounted, readies the cached chapters of `book` to open without a wait. */
export function useCachedBookPreload(translation, book) {
  const account = useAccount();

  useQuery({
    queryKey: ['bookPreload', translation, book],
    async queryFn({signal}) {
      await preloadCachedBook(account, {translation, book}, signal);
      return true;
    },
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
