import {queryOptions} from '@tanstack/react-query';

// An unsent message is `{id, text, createdAt, conversation}`. In memory it also
// has `isSending`, and the `failure` or `error` of its last attempt. It stays
// out of the outbox, because only the member may decide to send it again.

const KEY_PREFIX = 'companion/unsent/';

export function getUnsentMessagesQuery({localData}) {
  return queryOptions({
    queryKey: ['companion', 'unsent'],
    queryFn: async () => Object.values(await localData.readAll(KEY_PREFIX)),
    gcTime: Infinity,
    staleTime: Infinity,
  });
}

async function replaceMessage(account, id, replacements) {
  const query = getUnsentMessagesQuery(account);
  await account.queryClient.ensureQueryData(query);
  account.queryClient.setQueryData(query.queryKey, (messages = []) => [
    ...messages.filter((message) => message.id !== id),
    ...replacements,
  ]);
}

/** Resolves once the message is on disk. */
export async function saveUnsentMessage(
  account,
  {id, text, createdAt, conversation},
) {
  const message = {id, text, createdAt, conversation};
  await account.localData.write(KEY_PREFIX + id, message);
  return message;
}

export function markAsSending(account, message) {
  return replaceMessage(account, message.id, [{...message, isSending: true}]);
}

/** `reason` is `{failure}` or `{error}`. A message deleted during the attempt stays deleted. */
export function markAsFailed(account, message, reason) {
  account.queryClient.setQueryData(
    getUnsentMessagesQuery(account).queryKey,
    (messages) =>
      messages?.map((unsent) =>
        unsent.id === message.id ? {...message, ...reason} : unsent,
      ),
  );
}

export async function removeUnsentMessages(account, isRemoved) {
  const messages = await account.queryClient.ensureQueryData(
    getUnsentMessagesQuery(account),
  );
  for (const {id} of messages.filter(isRemoved)) {
    await account.localData.remove(KEY_PREFIX + id);
    await replaceMessage(account, id, []);
  }
}
