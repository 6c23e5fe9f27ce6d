import {useMutation, useQuery} from '@tanstack/react-query';
import {getProviderQuery} from '../../data/companion/queries.js';
import {
  deleteConversation,
  reportReply,
} from '../../data/companion/requests.js';
import {useAccount} from '../app/session.js';

/** A query of `{providerName}`, which is null when the server has no provider. */
export function useAiProvider() {
  return useQuery(getProviderQuery(useAccount()));
}

export function useConversationDeletion() {
  const account = useAccount();
  return useMutation({
    mutationFn: (conversation) => deleteConversation(account, conversation),
  });
}

export function useReplyReport() {
  const account = useAccount();
  return useMutation({mutationFn: (report) => reportReply(account, report)});
}
