import {CONVERSATIONS_KEY, getMessagesKey, updatePages} from './queries.js';
import {
  markAsFailed,
  markAsSending,
  removeUnsentMessages,
} from './unsentMessages.js';

/** A conversation exists only on the phone until its first message is sent. */
export function isOnServer(conversation) {
  return conversation.createdAt !== undefined;
}

async function createConversation(
  {api, queryClient},
  {id, topicType, topicRef, dimension},
) {
  const conversation = await api.post('/conversations', {
    id,
    topicType,
    topicRef,
    dimension,
  });
  await queryClient.cancelQueries({queryKey: CONVERSATIONS_KEY});
  updatePages(queryClient, CONVERSATIONS_KEY, (items, pageIndex) => [
    ...(pageIndex === 0 ? [conversation] : []),
    ...items.filter((item) => item.id !== id),
  ]);
}

async function cacheAnsweredMessage(
  {queryClient},
  {id, text, conversation},
  {crisis, crisisKind, reply},
) {
  const queryKey = getMessagesKey(conversation.id);
  const answeredMessages = [
    {id, text, role: 'user', status: 'sent'},
    {
      ...reply,
      crisisKind,
      role: crisis ? 'system' : 'assistant',
      status: 'sent',
    },
  ];
  await queryClient.cancelQueries({queryKey});
  updatePages(queryClient, queryKey, (items, pageIndex) => [
    ...items.filter((item) => item.id !== id && item.id !== reply.id),
    ...(pageIndex === 0 ? answeredMessages : []),
  ]);
  queryClient.invalidateQueries({queryKey});
}

/** Applies the server's `result` for `message` to the caches. */
export async function storeResult(account, message, result) {
  if (result.reply) {
    await cacheAnsweredMessage(account, message, result);
    await removeUnsentMessages(account, ({id}) => id === message.id);
  } else {
    markAsFailed(account, message, {failure: result.failure});
  }
  account.queryClient.invalidateQueries({queryKey: CONVERSATIONS_KEY});
}

/**
 * Sends a saved unsent `message`. Resolves to the server's result, or to null
 * if there was none; the message then stays unsent, with its `error`.
 */
export async function sendMessage(account, message) {
  const {id, text, conversation} = message;
  await markAsSending(account, message);
  let result;
  try {
    if (!isOnServer(conversation)) {
      await createConversation(account, conversation);
    }
    result = await account.api.post(
      `/conversations/${conversation.id}/messages`,
      {id, text},
    );
  } catch (error) {
    markAsFailed(account, message, {error});
    return null;
  }
  await storeResult(account, message, result);
  return result;
}

/** Unsent messages are removed first, so that their removal also works offline. */
export async function deleteConversation(account, conversation) {
  const {api, queryClient} = account;
  const {id} = conversation;
  await removeUnsentMessages(
    account,
    (message) => message.conversation.id === id,
  );
  await api.delete(`/conversations/${id}`).catch((error) => {
    if (error.status !== 404 && isOnServer(conversation)) {
      throw error;
    }
  });
  await queryClient.cancelQueries({queryKey: CONVERSATIONS_KEY});
  updatePages(queryClient, CONVERSATIONS_KEY, (items) =>
    items.filter((item) => item.id !== id),
  );
  queryClient.removeQueries({queryKey: getMessagesKey(id)});
  queryClient.invalidateQueries({queryKey: CONVERSATIONS_KEY});
}

export async function reportReply(
  {api, queryClient},
  {conversationId, replyId, reason},
) {
  await api.post(
    `/conversations/${conversationId}/messages/${replyId}/report`,
    {reason},
  );
  updatePages(queryClient, getMessagesKey(conversationId), (items) =>
    items.map((item) =>
      item.id === replyId ? {...item, isReported: true} : item,
    ),
  );
}
