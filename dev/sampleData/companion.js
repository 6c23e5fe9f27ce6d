import {startConversation} from '../../__tests__/support/testConversation.js';

const SAMPLE_CONVERSATIONS = [
  {
    topic: {topicType: 'passage', topicRef: 'Psalms 23', dimension: 'god'},
    texts: ['I know these words by heart, but I rush past them.'],
  },
  {
    topic: {topicType: 'free', dimension: 'self'},
    texts: ['I am tired all the time and feel that I must earn my rest.'],
  },
  {
    topic: {topicType: 'free', dimension: 'others'},
    texts: [
      'I get defensive whenever we talk about money.',
      'I interrupt before I have really listened.',
    ],
  },
];

export async function seedConversations({member}) {
  for (const {topic, texts} of SAMPLE_CONVERSATIONS) {
    const conversation = await startConversation(member, topic);
    for (const text of texts) {
      await conversation.sendMessage(text);
    }
  }
}
