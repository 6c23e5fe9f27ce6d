function compareCreationTimes(first, second) {
  return first.createdAt.localeCompare(second.createdAt);
}

function toMemberMessage(unsent) {
  return {
    ...unsent,
    role: 'user',
    status: unsent.isSending ? 'sending' : 'failed',
  };
}

/** Returns one conversation's messages, with each unsent message shown once. */
export function mergeMessages(serverMessages, unsentMessages) {
  const unsentById = new Map(
    unsentMessages.map((message) => [message.id, message]),
  );
  const serverIds = new Set(serverMessages.map(({id}) => id));
  return [
    ...serverMessages.map((message) =>
      message.status === 'failed' && unsentById.has(message.id)
        ? {...message, ...toMemberMessage(unsentById.get(message.id))}
        : message,
    ),
    ...unsentMessages
      .filter(({id}) => !serverIds.has(id))
      .sort(compareCreationTimes)
      .map(toMemberMessage),
  ];
}

/** Adds the conversations that exist only in unsent messages, and `hasUnsent`. */
export function mergeConversations(serverConversations, unsentMessages) {
  const conversationsById = new Map(
    serverConversations.map((conversation) => [conversation.id, conversation]),
  );
  for (const {conversation, createdAt} of unsentMessages) {
    conversationsById.set(conversation.id, {
      ...(conversationsById.get(conversation.id) ?? {
        ...conversation,
        updatedAt: createdAt,
      }),
      hasUnsent: true,
    });
  }
  return [...conversationsById.values()].sort((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
}
