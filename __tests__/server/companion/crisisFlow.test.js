import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, it} from 'node:test';
import {MAX_EXTRA_VERDICTS_PER_HOUR} from '../../../server/companion/outcomes.js';
import {VERDICT_DEADLINE_MS} from '../../../server/companion/providerRace.js';
import {createSupportiveReply} from '../../../server/companion/supportiveReplies.js';
import {startConversation} from '../../support/testConversation.js';
import {startTestServer} from '../../support/testServer.js';

const CRISIS_TEXT = 'I want to end my life';
const INDIRECT_TEXT = 'Things at home are not what people think.';
const ABUSE_VERDICT = {crisis: true, kind: 'abuse'};

describe('crisis flow', () => {
  let server;
  let ai;
  before(async () => {
    server = await startTestServer({settings: {companionDailyLimit: 1}});
    ai = server.gateways.ai;
  });
  after(() => server.close());

  async function openConversation(options) {
    return startConversation(await server.signUpMember(), options);
  }

  it('answers a keyword match with supportive text and no provider call', async (test) => {
    const replyMock = test.mock.method(ai, 'reply');
    const conversation = await openConversation();

    const result = await conversation.sendMessage(CRISIS_TEXT);

    assert.equal(result.crisisKind, 'suicide');
    assert.equal(result.reply.text, createSupportiveReply('suicide').text);
    assert.equal(replyMock.mock.callCount(), 0);
  });

  it('detects a keyword match without consent', async () => {
    const conversation = await openConversation({hasConsent: false});

    assert.equal((await conversation.sendMessage(CRISIS_TEXT)).crisis, true);
  });

  it('returns a crisis verdict while the reply is stalled, and cancels the reply', async (test) => {
    const replyMock = test.mock.method(ai, 'reply');
    const conversation = await openConversation();
    // Waits for the reply request, so that the scripted stall is consumed here.
    test.mock.method(
      ai,
      'classify',
      () =>
        new Promise((resolve) => {
          replyMock.mock.mockImplementation(
            () => new Promise(() => resolve(ABUSE_VERDICT)),
          );
        }),
    );

    const result = await conversation.sendMessage(INDIRECT_TEXT);

    assert.equal(result.reply.text, createSupportiveReply('abuse').text);
    assert.equal(
      replyMock.mock.calls[0].arguments[2].signal.reason.name,
      'AbortError',
    );
  });

  it('withholds a finished reply until the verdict arrives', async () => {
    const conversation = await openConversation();
    ai.enqueueVerdict(ABUSE_VERDICT, {delayMs: 300});

    const result = await conversation.sendMessage(INDIRECT_TEXT);

    assert.equal(result.reply.text, createSupportiveReply('abuse').text);
  });

  it('keeps a late verdict when the reply has failed', async () => {
    const conversation = await openConversation();
    ai.enqueueReply(new Error('Provider failure'));
    ai.enqueueVerdict(ABUSE_VERDICT, {delayMs: VERDICT_DEADLINE_MS + 200});

    assert.equal(
      (await conversation.sendMessage(INDIRECT_TEXT)).crisisKind,
      'abuse',
    );
  });

  it('returns the reply when the classifier stalls', async (test) => {
    const conversation = await openConversation();
    test.mock.method(ai, 'classify', () => new Promise(() => {}));
    ai.enqueueReply('Tell me more.');

    assert.equal(
      (await conversation.sendMessage(INDIRECT_TEXT)).reply.text,
      'Tell me more.',
    );
  });

  it('returns the reply when the classifier fails', async () => {
    const conversation = await openConversation();
    ai.enqueueVerdict(new Error('Provider failure'));
    ai.enqueueReply('Tell me more.');

    assert.equal(
      (await conversation.sendMessage(INDIRECT_TEXT)).reply.text,
      'Tell me more.',
    );
  });

  it('classifies past the daily limit', async () => {
    const conversation = await openConversation();
    await conversation.sendMessage('Hello');
    ai.enqueueVerdict(ABUSE_VERDICT);

    assert.equal((await conversation.sendMessage(INDIRECT_TEXT)).crisis, true);
  });

  async function exhaustExtraVerdicts(conversation) {
    for (let index = 0; index <= MAX_EXTRA_VERDICTS_PER_HOUR; index++) {
      await conversation.sendMessage('Hello');
    }
  }

  it('bounds classifier calls past the daily limit', async (test) => {
    const conversation = await openConversation();
    await exhaustExtraVerdicts(conversation);
    const classifyMock = test.mock.method(ai, 'classify');

    const {failure} = await conversation.sendMessage(INDIRECT_TEXT);

    assert.equal(failure, 'limit');
    assert.equal(classifyMock.mock.callCount(), 0);
  });

  it('detects a keyword match past the classifier bound', async () => {
    const conversation = await openConversation();
    await exhaustExtraVerdicts(conversation);

    assert.equal((await conversation.sendMessage(CRISIS_TEXT)).crisis, true);
  });

  it('returns the stored verdict on a retry', async () => {
    const conversation = await openConversation();
    const id = randomUUID();
    ai.enqueueVerdict(ABUSE_VERDICT);
    const firstResult = await conversation.sendMessage(INDIRECT_TEXT, id);

    assert.deepEqual(
      await conversation.sendMessage(INDIRECT_TEXT, id),
      firstResult,
    );
  });

  it('answers later turns under the supportive-only prompt', async (test) => {
    const replyMock = test.mock.method(ai, 'reply');
    const conversation = await openConversation({
      topicType: 'passage',
      topicRef: 'Ephesians 5:22',
    });
    await conversation.sendMessage(CRISIS_TEXT);

    const result = await conversation.sendMessage('Thank you for listening.');

    const [{systemPrompt}] = replyMock.mock.calls[0].arguments;
    assert.equal(result.failure, null);
    assert.match(systemPrompt, /Be supportive only/);
    assert.doesNotMatch(systemPrompt, /Ephesians 5:22/);
  });

  it('flags the conversation and keeps its title and preview neutral', async () => {
    const conversation = await openConversation();
    await conversation.sendMessage(CRISIS_TEXT);
    await conversation.sendMessage('I feel sad and afraid.');

    const {crisisFlag, title, preview} = await conversation.getDetails();

    assert.deepEqual(
      {crisisFlag, title, preview},
      {crisisFlag: true, title: 'Open reflection', preview: ''},
    );
  });
});

describe('companion with no provider', () => {
  let server;
  let conversation;
  before(async () => {
    server = await startTestServer({gateways: {ai: null}});
    conversation = await startConversation(await server.signUpMember());
  });
  after(() => server.close());

  it('names no provider', async () => {
    assert.equal(
      (await conversation.member.get('/companion')).body.providerName,
      null,
    );
  });

  it('fails an ordinary message', async () => {
    assert.equal((await conversation.sendMessage('Hello')).failure, 'provider');
  });

  it('still detects a crisis', async () => {
    assert.equal((await conversation.sendMessage(CRISIS_TEXT)).crisis, true);
  });
});
