import {startConversation} from '../../__tests__/support/testConversation.js';
import {TEST_EDITOR} from './testLogins.js';

export const SAMPLE_MESSAGE =
  'My brother and I have not spoken since the summer.';

/** Has `member` report a companion reply, which the overview page then lists. */
export async function reportSampleReply(member) {
  const conversation = await startConversation(member);
  const {reply} = await conversation.sendMessage(SAMPLE_MESSAGE);
  await member.post(`${conversation.path}/messages/${reply.id}/report`, {
    reason: 'other',
  });
}

export async function seedEditor({server, contacts}) {
  await server.features.backOffice.createEditor(TEST_EDITOR);
  await reportSampleReply(contacts.at(-1));
}
