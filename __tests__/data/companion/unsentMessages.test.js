import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, afterEach, before, beforeEach, describe, it} from 'node:test';
import {ApiError} from '../../../data/api/ApiError.js';
import {
  deleteConversation,
  sendMessage,
} from '../../../data/companion/requests.js';
import {
  getUnsentMessagesQuery,
  saveUnsentMessage,
} from '../../../data/companion/unsentMessages.js';
import {createTestDevice} from '../../support/testDevice.js';
import {startTestServer} from '../../support/testServer.js';

const OFFLINE_ERROR = new ApiError({
  code: 'offline',
  message: 'Network request failed',
});

describe('unsent messages', () => {
  let server;
  let member;
  let device;
  let message;
  before(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    member = await server.signUpMember();
    await member.put('/me', {companionConsent: true});
    device = await createTestDevice(server.url);
    await device.signIn(member);
    message = await saveUnsentMessage(device.account, {
      id: randomUUID(),
      text: 'A private worry',
      createdAt: new Date().toISOString(),
      conversation: {id: randomUUID(), topicType: 'free', dimension: 'self'},
    });
  });
  afterEach(() => device.close());
  after(() => server.close());

  async function listUnsentAfterRelaunch() {
    await device.relaunchApp();
    return device.account.queryClient.fetchQuery(
      getUnsentMessagesQuery(device.account),
    );
  }

  it('keeps a message whose reply failed', async () => {
    server.gateways.ai.enqueueReply(new Error('Provider failure'));

    await sendMessage(device.account, message);

    assert.deepEqual(await listUnsentAfterRelaunch(), [message]);
  });

  it('leaves no text of an answered message in storage', async () => {
    await sendMessage(device.account, message);

    const {storage} = device.services;
    const rows = await storage.getMany(await storage.getAllKeys());
    assert.ok(!JSON.stringify(rows).includes(message.text));
  });

  it('stores one turn when a response is lost and the message is retried', async (test) => {
    const {api} = device.account;
    const {post} = api;
    test.mock
      .method(api, 'post')
      .mock.mockImplementationOnce(async (path, body) => {
        await post(path, body);
        throw OFFLINE_ERROR;
      }, 1);
    assert.equal(await sendMessage(device.account, message), null);

    await sendMessage(device.account, message);

    const {body} = await member.get(
      `/conversations/${message.conversation.id}/messages`,
    );
    assert.deepEqual(
      body.items.map(({role}) => role),
      ['user', 'assistant'],
    );
  });

  it('does not restore a message whose conversation is deleted while it is sent', async (test) => {
    const {account} = device;
    test.mock.method(server.gateways.ai, 'reply', async () => {
      await deleteConversation(account, message.conversation);
      throw new Error('Provider failure');
    });

    await sendMessage(account, message);

    assert.deepEqual(
      await account.queryClient.fetchQuery(getUnsentMessagesQuery(account)),
      [],
    );
  });

  it('deletes a conversation that never reached the server while offline', async (test) => {
    test.mock.method(device.account.api, 'delete', () =>
      Promise.reject(OFFLINE_ERROR),
    );

    await deleteConversation(device.account, message.conversation);

    assert.deepEqual(await listUnsentAfterRelaunch(), []);
  });
});
