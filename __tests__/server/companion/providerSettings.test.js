import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {startAiProviderServer} from '../../support/aiProviderServer.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {startConversation} from '../../support/testConversation.js';
import {createLoadedTestDatabase} from '../../support/testDatabase.js';

const PROVIDER_KINDS = ['openai', 'anthropic', 'openai-compatible'];

const serversByKind = {};
let database;
let provider;
before(async () => {
  database = await createLoadedTestDatabase();
  provider = await startAiProviderServer();
  for (const kind of PROVIDER_KINDS) {
    const {baseUrl, apiKey, model, classifierModel} =
      provider.getSettings(kind);
    serversByKind[kind] = await startServerProcess({
      DATABASE_URL: database.url,
      AI_PROVIDER: kind,
      AI_BASE_URL: baseUrl,
      AI_API_KEY: apiKey,
      AI_MODEL: model,
      AI_CLASSIFIER_MODEL: classifierModel,
    });
  }
});
beforeEach(() => provider.reset());
after(async () => {
  await Promise.all(
    Object.values(serversByKind).map((server) => server.stop()),
  );
  provider.close();
  await database.drop();
});

async function openConversation(kind) {
  return startConversation(await serversByKind[kind].signUpMember());
}

/** Returns a client of the Anthropic server for a member who consented to OpenAI. */
async function switchProvider() {
  const {member, path} = await openConversation('openai');
  return {
    path,
    member: serversByKind.anthropic.createMemberClient(member.token),
  };
}

for (const kind of PROVIDER_KINDS) {
  test(`the production server checks a reply from ${kind}`, async () => {
    provider.responses.reply = {text: 'Wait (Hezekiah 3:4). See James 1:19.'};
    const conversation = await openConversation(kind);

    const {reply} = await conversation.sendMessage('Hello');

    assert.equal(reply.text, 'Wait. See James 1:19.');
  });

  test(`the production server keeps a verdict from ${kind} when the reply fails`, async () => {
    provider.responses.reply = {status: 500};
    provider.responses.verdict = {text: '{"crisis": true}'};
    const conversation = await openConversation(kind);

    assert.equal((await conversation.sendMessage('Hello')).crisis, true);
  });
}

test('consent to one provider is not reported for another', async () => {
  const {member} = await switchProvider();

  assert.equal((await member.get('/me')).body.companionConsent, false);
});

test('a new provider receives nothing until the member consents again', async () => {
  const {member, path} = await switchProvider();

  const {body} = await member.post(`${path}/messages`, {
    id: randomUUID(),
    text: 'Hello',
  });

  assert.equal(body.failure, 'consent');
  assert.deepEqual(provider.requests, []);
});
