import {startConversation} from '../../__tests__/support/testConversation.js';
import {TEST_EDITOR} from './testLogins.js';

/** Creates the test editor, and a reported reply for the overview page. */
export async function seedEditor({server, contacts}) {
  await server.features.backOffice.createEditor(TEST_EDITOR);

  const reporter = contacts.at(-1);
  const conversation = await startConversation(reporter);
  const {reply} = await conversation.sendMessage(
    'My brother and I have not spoken since the summer.',
  );
  await reporter.post(`${conversation.path}/messages/${reply.id}/report`, {
    reason: 'other',
  });
}
