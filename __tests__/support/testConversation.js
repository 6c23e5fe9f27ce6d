import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

/** Starts a conversation for `member`, a test client, who consents by default. */
export async function startConversation(
  member,
  {hasConsent = true, ...topic} = {},
) {
  await member.put('/me', {companionConsent: hasConsent});
  const {status, body} = await member.post('/conversations', {
    topicType: 'free',
    dimension: 'others',
    ...topic,
  });
  assert.equal(status, 200, JSON.stringify(body));
  const path = `/conversations/${body.id}`;

  return {
    member,
    path,
    sendMessage: async (text, id = randomUUID()) =>
      (await member.post(`${path}/messages`, {id, text})).body,
    listMessages: async () => (await member.get(`${path}/messages`)).body.items,
    getDetails: async () => (await member.get(path)).body,
  };
}
