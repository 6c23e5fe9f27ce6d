import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, it} from 'node:test';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

const DAILY_LIMIT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

describe('messages', () => {
  let server;
  let ai;
  let member;
  let conversation;
  before(async () => {
    server = await startTestServer({
      settings: {companionDailyLimit: DAILY_LIMIT},
    });
    ai = server.gateways.ai;
  });
  beforeEach(async () => {
    member = await server.signUpMember();
    conversation = await startConversation(member);
  });
  after(() => server.close());

  function sendMessages(count, id) {
    return Promise.all(
      Array.from({length: count}, () => conversation.sendMessage('Hello', id)),
    );
  }

  it('returns a reply with its citations and verified quotations', async () => {
    ai.enqueueReply('> “Jesus wept.” (John 11:35)');

    const {reply} = await conversation.sendMessage('Hello');

    assert.deepEqual(reply.citations, ['John 11:35']);
    assert.deepEqual(reply.quotations, [
      {start: 0, end: 28, text: 'Jesus wept.', citations: ['John 11:35']},
    ]);
  });

  it('stores only the checked text', async () => {
    ai.enqueueReply('Waiting is hard (Hezekiah 3:4).');
    await conversation.sendMessage('Hello');

    const [, {text, unverified}] = await conversation.listMessages();

    assert.deepEqual(
      {text, unverified},
      {text: 'Waiting is hard.', unverified: true},
    );
  });

  it('explains a reply that the checker removed entirely', async () => {
    ai.enqueueReply('The Bible says, "This too shall pass."');

    assert.match(
      (await conversation.sendMessage('Hello')).reply.text,
      /I have left them out/,
    );
  });

  it('checks a bare verse number against the topic passage', async () => {
    const psalm = await startConversation(member, {
      topicType: 'passage',
      topicRef: 'Psalms 23',
    });
    ai.enqueueReply('Verse 4 is about fear, and verse 9 is about joy.');

    const {reply} = await psalm.sendMessage('Hello');

    assert.deepEqual(
      [reply.citations, reply.unverified],
      [['Psalms 23:4'], true],
    );
  });

  it('retries a failed reply without a duplicate', async () => {
    const id = randomUUID();
    ai.enqueueReply(new Error('Provider failure'));
    assert.equal(
      (await conversation.sendMessage('Hello', id)).failure,
      'provider',
    );

    await conversation.sendMessage('Hello', id);

    const messages = await conversation.listMessages();
    assert.deepEqual(
      messages.map(({role, status}) => `${role} ${status}`),
      ['user sent', 'assistant sent'],
    );
  });

  it('asks the provider once for concurrent requests with one id', async (test) => {
    const replyMock = test.mock.method(ai, 'reply');
    ai.enqueueReply('Tell me more.', {delayMs: 200});

    const results = await sendMessages(6, randomUUID());

    assert.equal(new Set(results.map(({reply}) => reply.id)).size, 1);
    assert.equal(replyMock.mock.callCount(), 1);
  });

  it('caps concurrent replies at the daily limit', async () => {
    const results = await sendMessages(DAILY_LIMIT + 2);

    assert.equal(results.filter(({failure}) => failure === 'limit').length, 2);
  });

  it('does not count a failed reply', async () => {
    ai.enqueueReply(new Error('Provider failure'));
    await conversation.sendMessage('Hello');

    assert.ok((await sendMessages(DAILY_LIMIT)).every(({reply}) => reply));
  });

  it('keeps the count when a conversation is deleted', async () => {
    await sendMessages(DAILY_LIMIT);
    await member.delete(conversation.path);

    const result = await (await startConversation(member)).sendMessage('Hello');

    assert.equal(result.failure, 'limit');
  });

  it('resets the limit on the next day', async () => {
    await sendMessages(DAILY_LIMIT);
    server.clock.advance(DAY_MS);

    assert.equal((await conversation.sendMessage('Hello')).failure, null);
  });

  for (const [name, text] of [
    ['blank', '  '],
    ['over 2,000 characters', 'a'.repeat(2001)],
  ]) {
    it(`refuses text that is ${name}`, async () => {
      const {error} = await conversation.sendMessage(text);

      assert.deepEqual(Object.keys(error.fields), ['text']);
    });
  }
});
