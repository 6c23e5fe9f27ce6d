import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, mock, test} from 'node:test';
import {createCircleActions} from '../../../data/circle/circleActions.js';
import {
  CIRCLE_QUERY_KEY,
  createCircleQuery,
} from '../../../data/circle/circleQuery.js';
import {connectMembers} from '../../support/circle.js';
import {createTestDevice} from '../../support/testDevice.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let device;
let actions;
let contact;

before(async () => {
  server = await startTestServer();
});
// The query has no observer, so only an action's own patch can change the cache.
beforeEach(async () => {
  const grace = await server.signUpMember();
  const ruth = await server.signUpMember();
  const connectionId = await connectMembers(grace, ruth);
  await ruth.post('/circle/alerts', {connectionId});
  device = await createTestDevice(server.url);
  await device.signIn(grace);
  const {api, queryClient} = device.account;
  [contact] = (
    await queryClient.fetchQuery(createCircleQuery(api))
  ).connections;
  actions = createCircleActions(device.account);
});
afterEach(() => device.close());
after(() => server.close());

function getCachedConnections() {
  return device.account.queryClient.getQueryData(CIRCLE_QUERY_KEY).connections;
}

function failPostRequests() {
  mock.method(device.account.api, 'post', () =>
    Promise.reject(new Error('Network request failed')),
  );
}

test('blockMember removes the contact from the cache without a refetch', async () => {
  await actions.blockMember(contact.id);
  assert.deepEqual(getCachedConnections(), []);
});

test('updateContact changes the cache without a refetch', async () => {
  await actions.updateContact(contact.id, {isHiddenFromPanel: true});
  assert.equal(getCachedConnections()[0].isHiddenFromPanel, true);
});

test('a failed blockMember leaves the contact in the cache', async () => {
  failPostRequests();
  await assert.rejects(actions.blockMember(contact.id));
  assert.deepEqual(getCachedConnections(), [contact]);
});

test('a failed markAlertSeen still marks the cached alert as read', async () => {
  failPostRequests();
  await assert.rejects(actions.markAlertSeen(contact));
  assert.notEqual(getCachedConnections()[0].receivedAlert.readAt, null);
});
