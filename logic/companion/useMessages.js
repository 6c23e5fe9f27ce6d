import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {getMessagesQuery} from '../../data/companion/queries.js';
import {isOnServer} from '../../data/companion/requests.js';
import {removeUnsentMessages} from '../../data/companion/unsentMessages.js';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {mergeMessages} from './mergeUnsent.js';
import {useUnsentMessages} from './useUnsentMessages.js';

export function useMessages(conversation) {
  const account = useAccount();
  const {showError} = useToast();
  const query = useInfiniteQuery({
    ...getMessagesQuery(account, conversation.id),
    enabled: isOnServer(conversation),
  });
  const unsentMessages = useUnsentMessages();
  const serverMessages = useMemo(
    () => [...(query.data?.pages ?? [])].reverse().flatMap(({items}) => items),
    [query.data],
  );

  // A request can succeed on the server although its response never arrives.
  useEffect(() => {
    const sentIds = new Set(
      serverMessages.filter(({status}) => status === 'sent').map(({id}) => id),
    );
    removeUnsentMessages(account, ({id}) => sentIds.has(id)).catch(showError);
  }, [account, serverMessages, showError]);

  return {
    query,
    messages: mergeMessages(
      serverMessages,
      unsentMessages.filter(
        (message) => message.conversation.id === conversation.id,
      ),
    ),
  };
}
