import {useInfiniteQuery} from '@tanstack/react-query';
import {formatReference} from '@threefold/rules/references.js';
import {findAbbreviatedBook} from '@threefold/rules/scripture/bookAbbreviations.js';
import {parseLooseReference} from '@threefold/rules/scripture/looseReference.js';
import {searchQuerySchema} from '@threefold/rules/scripture/schemas.js';
import {createSearchQuery} from '../../data/reader/scriptureQueries.js';
import {useAccount} from '../app/session.js';
import {useDebouncedValue} from '../app/useDebouncedValue.js';

const TYPING_DELAY_MS = 200;

function findReferenceOffline(text) {
  const passage = parseLooseReference(text, findAbbreviatedBook);
  return passage && formatReference(passage);
}

/** `reference` is set if `text` names a passage, also offline. */
export function useVerseSearch({translation, text, testament}) {
  const account = useAccount();
  const searchedText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const {success: isValid, error} = searchQuerySchema.safeParse({
    q: searchedText,
  });
  const query = useInfiniteQuery({
    ...createSearchQuery(account, {translation, text: searchedText, testament}),
    enabled: isValid,
  });
  const pages = query.data?.pages ?? [];

  return {
    query,
    searchedText,
    isActive: isValid,
    validationMessage: searchedText === '' ? null : error?.issues[0].message,
    verses: pages.flatMap((page) => page.items),
    total: pages[0]?.total ?? 0,
    reference:
      pages.length > 0
        ? pages[0].reference
        : findReferenceOffline(searchedText),
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
