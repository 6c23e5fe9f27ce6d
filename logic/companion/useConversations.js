import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getConversationsQuery} from '../../data/companion/queries.js';
import {getUnsentMessagesQuery} from '../../data/companion/unsentMessages.js';
import {useAccount} from '../app/session.js';
import {mergeConversations} from './mergeUnsent.js';

/** `conversations` includes those that have not reached the server. */
export function useConversations() {
  const account = useAccount();
  const query = useInfiniteQuery(getConversationsQuery(account));
  const {data: unsentMessages} = useQuery(getUnsentMessagesQuery(account));
  const conversations = useMemo(
    () =>
      mergeConversations(
        query.data?.pages.flatMap(({items}) => items) ?? [],
        unsentMessages ?? [],
      ),
    [query.data, unsentMessages],
  );

  return {query, conversations};
}
