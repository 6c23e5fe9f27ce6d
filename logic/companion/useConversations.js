import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getConversationsQuery} from '../../data/companion/queries.js';
import {useAccount} from '../app/session.js';
import {mergeConversations} from './mergeUnsent.js';
import {useUnsentMessages} from './useUnsentMessages.js';

/** `conversations` includes those that have not reached the server. */
export function useConversations() {
  const account = useAccount();
  const query = useInfiniteQuery(getConversationsQuery(account));
  const unsentMessages = useUnsentMessages();
  const conversations = useMemo(
    () =>
      mergeConversations(
        query.data?.pages.flatMap(({items}) => items) ?? [],
        unsentMessages,
      ),
    [query.data, unsentMessages],
  );

  return {query, conversations};
}
