import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, it} from 'node:test';
import {createAiGateway} from '../../../server/gateways/ai.js';
import {startAiProviderServer} from '../../support/aiProviderServer.js';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

describe('requests to the provider', () => {
  let provider;
  let server;
  let member;
  before(async () => {
    provider = await startAiProviderServer();
    server = await startTestServer({
      gateways: {ai: createAiGateway(provider.getSettings('openai'))},
    });
  });
  beforeEach(async () => {
    provider.reset();
    member = await server.signUpMember({displayName: 'Philippa Quill'});
  });
  after(async () => {
    provider.close();
    await server.close();
  });

  function getLastPrompt() {
    const {body} = provider.requests.findLast(
      (request) => request.body.model === 'reply-model',
    );
    const [systemPrompt, ...history] = body.messages.map(
      ({content}) => content,
    );
    return {systemPrompt, history};
  }

  it('hold the dimension and the passage in the member’s translation', async () => {
    await member.put('/me', {translation: 'WEB'});
    const conversation = await startConversation(member, {
      topicType: 'passage',
      topicRef: 'Psalms 23',
      dimension: 'god',
    });

    await conversation.sendMessage('What does this mean?');

    assert.match(
      getLastPrompt().systemPrompt,
      /Dimension: god[^]*Psalms 23:1 Yahweh is my shepherd/,
    );
  });

  it('hold the lesson', async () => {
    const [plan] = (await member.get('/plans')).body.items;
    const [lesson] = (await member.get(`/lessons?planId=${plan.id}`)).body
      .items;
    const conversation = await startConversation(member, {
      topicType: 'lesson',
      topicRef: lesson.id,
    });

    await conversation.sendMessage('How do I start?');

    assert.ok(getLastPrompt().systemPrompt.includes(lesson.bodyMarkdown));
  });

  for (const [source, text, expected] of [
    [
      'the topical index',
      'I cannot let go of this grudge.',
      /Ephesians 4:32 And be ye kind/,
    ],
    [
      'search',
      'Where does it say "a threefold cord"?',
      /Ecclesiastes 4:12 And if one/,
    ],
    ['the message', 'What about Micah 7:18?', /Micah 7:18 Who is a God/],
  ]) {
    it(`hold a passage from ${source}`, async () => {
      await (await startConversation(member)).sendMessage(text);

      assert.match(getLastPrompt().systemPrompt, expected);
    });
  }

  it('hold no name, address, id or note', async () => {
    await member.put('/notes/John/3/16', {
      text: 'A private note',
      updatedAt: new Date().toISOString(),
    });
    const conversation = await startConversation(member, {
      topicType: 'passage',
      topicRef: 'John 3:16',
    });

    await conversation.sendMessage('Hello');

    const {id, email, username} = member.user;
    assert.equal(provider.requests.length, 2);
    for (const privateText of [
      id,
      email,
      username,
      'Philippa',
      'A private note',
    ]) {
      assert.ok(
        !JSON.stringify(provider.requests).includes(privateText),
        privateText,
      );
    }
  });

  it('hold at most ten earlier turns', async () => {
    const conversation = await startConversation(member);
    for (let index = 0; index < 13; index++) {
      await conversation.sendMessage(`Thought number ${index}`);
    }

    const {history} = getLastPrompt();
    assert.equal(history.length, 21);
    assert.equal(history[0], 'Thought number 2');
  });

  it('are not made without consent', async () => {
    const conversation = await startConversation(member, {hasConsent: false});

    const result = await conversation.sendMessage('Hello');

    assert.deepEqual(result, {
      crisis: false,
      crisisKind: null,
      reply: null,
      failure: 'consent',
      isVerdictPending: false,
    });
    assert.deepEqual(provider.requests, []);
  });

  it('omit messages that were written without consent', async () => {
    const conversation = await startConversation(member, {hasConsent: false});
    await conversation.sendMessage('I want to end my life');
    await member.put('/me', {companionConsent: true});

    await conversation.sendMessage('Hello');

    assert.deepEqual(getLastPrompt().history, ['Hello']);
  });

  it('end at the deadline when the provider stalls', async () => {
    provider.responses.reply = {isStalled: true};
    provider.responses.verdict = {isStalled: true};

    const result = await (await startConversation(member)).sendMessage('Hello');

    assert.equal(result.failure, 'provider');
  });
});
