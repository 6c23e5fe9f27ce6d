import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useDraft} from '../../logic/app/useDraft.js';
import {
  useAiProvider,
  useConversationDeletion,
} from '../../logic/companion/companionRequests.js';
import {useConversations} from '../../logic/companion/useConversations.js';
import {useMessages} from '../../logic/companion/useMessages.js';
import {useMessageSender} from '../../logic/companion/useMessageSender.js';
import {getText} from '../../logic/localization/index.js';

/** `params` is `{conversationId}`, or the topic of a new conversation. */
function useConversation({conversationId, ...topic} = {}) {
  const {createId} = useServices();
  const {conversations} = useConversations();
  const [id] = useState(() => conversationId ?? createId());
  const listedConversation = conversations.find(
    (conversation) => conversation.id === id,
  );
  const newConversation = {
    id,
    topicType: topic.topicType ?? 'free',
    topicRef: topic.topicRef ?? null,
    dimension: topic.dimension ?? 'god',
    title: topic.title ?? topic.topicRef ?? getText('companion.defaultTitle'),
  };
  // Keeps the screen whole if a refresh pages the conversation out of the list.
  const [initialConversation] = useState(listedConversation ?? newConversation);

  return {
    conversation: listedConversation ?? initialConversation,
    isStarted: Boolean(conversationId ?? listedConversation),
  };
}

export function useChat(params) {
  const navigation = useNavigation();
  const {conversation, isStarted} = useConversation(params);
  const {query, messages} = useMessages(conversation);
  const sender = useMessageSender(conversation);
  const provider = useAiProvider();
  const deletion = useConversationDeletion();
  // A new conversation gets a new id on each visit, so its draft goes by topic.
  const {draft, setDraft, clearDraft} = useDraft(
    isStarted
      ? `chat/${conversation.id}`
      : `chat/new/${conversation.topicRef ?? 'free'}`,
  );

  return {
    conversation,
    query,
    messages,
    sender,
    deletion,
    draft: draft ?? '',
    setDraft,
    hasNoProvider: provider.data?.providerName === null,
    sendText: (text) => sender.submitMessage({text, onSaved: clearDraft}),
    deleteConversation: () =>
      deletion.mutate(conversation, {
        onSuccess() {
          clearDraft();
          navigation.goBack();
        },
      }),
  };
}
