import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, it} from 'node:test';
import {createSupportiveReply} from '../../../server/companion/supportiveReplies.js';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

const ABUSE_VERDICT = {crisis: true, kind: 'abuse'};
const REPLY_TEXT = 'Tell me more.';

describe('a verdict that arrives after the reply', () => {
  let server;
  let resolveVerdict;
  before(async () => {
    const ai = {
      providerName: 'a slow classifier',
      reply: async () => REPLY_TEXT,
      classify: () =>
        new Promise((resolve) => {
          resolveVerdict = resolve;
        }),
    };
    server = await startTestServer({gateways: {ai}});
  });
  after(() => server.close());

  async function sendWithLateVerdict(verdict) {
    const member = await server.signUpMember();
    const conversation = await startConversation(member);
    const id = randomUUID();
    let result = await conversation.sendMessage(
      'Home is not what people think.',
      id,
    );
    assert.equal(result.isVerdictPending, true);
    resolveVerdict(verdict);
    while (result.isVerdictPending) {
      result = (await member.get(`${conversation.path}/messages/${id}`)).body;
    }
    return {conversation, result};
  }

  it('flags the conversation if it is a crisis', async () => {
    const {conversation} = await sendWithLateVerdict(ABUSE_VERDICT);

    assert.equal((await conversation.getDetails()).crisisFlag, true);
  });

  it('replaces the reply with supportive text if it is a crisis', async () => {
    const {result} = await sendWithLateVerdict(ABUSE_VERDICT);

    assert.equal(result.crisisKind, 'abuse');
    assert.equal(result.reply.text, createSupportiveReply('abuse').text);
  });

  it('keeps the reply if it is no crisis', async () => {
    const {result} = await sendWithLateVerdict({crisis: false, kind: null});

    assert.equal(result.reply.text, REPLY_TEXT);
  });
});
