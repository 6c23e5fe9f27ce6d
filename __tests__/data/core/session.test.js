import assert from 'node:assert/strict';
import {after, afterEach, beforeEach, test} from 'node:test';
import {createTestDevice} from '../../support/testDevice.js';
import {startTestServer} from '../../support/testServer.js';

const PRIVATE_QUERY_KEY = ['private', 'sample'];
const server = await startTestServer();
let device;
let member;

function getStoredText() {
  return [...device.services.storage.rows.values()].join();
}

async function revokeToken() {
  const {api} = device.account;
  await api.post('/auth/logout');
  await assert.rejects(api.get('/me'), {status: 401});
}

beforeEach(async () => {
  member = await server.signUpMember();
  device = await createTestDevice(server.url);
  await device.signIn(member);
  device.account.queryClient.setQueryData(PRIVATE_QUERY_KEY, 'cached words');
  await device.account.localData.write('drafts/note', 'draft words');
});

afterEach(() => device.close());
after(() => server.close());

test('the token is stored only in the keychain', async () => {
  const token = await device.services.keychain.getSecret('sessionToken');

  assert.equal((await server.request('GET', '/me', {token})).status, 200);
  assert.equal(getStoredText().includes(token), false);
});

test('a relaunch restores the account and its cached queries', async () => {
  await device.relaunchApp();

  assert.equal(
    device.account.queryClient.getQueryData(PRIVATE_QUERY_KEY),
    'cached words',
  );
});

test('a 401 signs out and drops cached private data', async () => {
  await revokeToken();

  assert.equal(device.account, null);
  assert.doesNotMatch(getStoredText(), /cached words/);
});

test('unsent data returns when the same member signs in after a 401', async () => {
  await revokeToken();

  await device.signIn(member);

  assert.equal(
    await device.account.localData.read('drafts/note'),
    'draft words',
  );
});

test('a late 401 for an old token does not end the new session', async () => {
  const previousApi = device.account.api;
  await revokeToken();
  await device.signIn(member);

  await assert.rejects(previousApi.get('/me'), {status: 401});

  assert.equal(device.account.userId, member.user.id);
});

test('deleting the account elsewhere wipes the device', async () => {
  await member.delete('/account', {
    password: member.password,
    confirmation: 'DELETE',
  });

  await assert.rejects(device.account.api.get('/me'), {
    code: 'account_deleted',
  });

  assert.deepEqual([...device.services.storage.rows.keys()], ['version']);
});

test('ending the session deletes exported files', async () => {
  await revokeToken();

  assert.deepEqual(
    device.services.calls.map(({name}) => name),
    ['deleteSharedFiles'],
  );
});
