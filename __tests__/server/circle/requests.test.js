import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {REQUEST_LIFETIME_DAYS} from '@threefold/rules/circle/limits.js';
import {circleLinks} from '../../../server/circle/tables.js';
import {
  connectMembers,
  createIncomingRequest,
  getCircle,
  sendRequest,
} from '../../support/circle.js';
import {startTestServer} from '../../support/testServer.js';

const REQUEST_LIFETIME_MS = REQUEST_LIFETIME_DAYS * 86_400_000;
const EMPTY_CIRCLE = {connections: [], incoming: [], sent: [], blocked: []};

let server;
let grace;
let ruth;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.reset();
  grace = await server.signUpMember({displayName: 'Grace'});
  ruth = await server.signUpMember({displayName: 'Ruth'});
});
after(() => server.close());

/** Returns usernames that, for Grace, are unknown, real, already asked, declined and blocked. */
async function createUsernamesOfEveryState() {
  const [asked, decliner, blocker] = await Promise.all(
    Array.from({length: 3}, () => server.signUpMember()),
  );
  await createIncomingRequest(grace, asked);
  const declinedId = await createIncomingRequest(grace, decliner);
  await decliner.post(`/circle/requests/${declinedId}/decline`);
  const blockedId = await createIncomingRequest(grace, blocker);
  await blocker.post(`/circle/links/${blockedId}/block`);
  return [
    'nobody_x',
    ...[ruth, asked, decliner, blocker].map(({user}) => user.username),
  ];
}

test('every username gets the same response and one Sent row', async () => {
  for (const username of await createUsernamesOfEveryState()) {
    const {status, body} = await sendRequest(grace, username);
    const {sent} = await getCircle(grace);
    assert.equal(status, 202);
    assert.deepEqual(body, {message: 'Request sent if that user exists'});
    assert.deepEqual(
      sent.filter((row) => row.username === username).map(Object.keys),
      [['id', 'username', 'createdAt']],
    );
  }
});

test('Sent rows of every state expire together', async () => {
  const usernames = await createUsernamesOfEveryState();
  await Promise.all(usernames.map((username) => sendRequest(grace, username)));
  server.clock.advance(REQUEST_LIFETIME_MS - 60_000);
  assert.equal((await getCircle(grace)).sent.length, usernames.length);
  server.clock.advance(60_000);
  assert.deepEqual(await getCircle(grace), EMPTY_CIRCLE);
});

test('an unknown username creates no link', async () => {
  const linkCount = await server.db.$count(circleLinks);
  await sendRequest(grace, 'nobody_x');
  assert.equal(await server.db.$count(circleLinks), linkCount);
});

test('case, spaces and a leading @ are ignored', async () => {
  await sendRequest(grace, `  @${ruth.user.username.toUpperCase()} `);
  assert.equal((await getCircle(ruth)).incoming[0].displayName, 'Grace');
});

test('a prefix of a username reaches nobody', async () => {
  await sendRequest(grace, ruth.user.username.slice(0, -1));
  assert.deepEqual(await getCircle(ruth), EMPTY_CIRCLE);
});

test('a member cannot add themselves', async () => {
  const {status, body} = await sendRequest(grace, grace.user.username);
  assert.equal(status, 400);
  assert.match(body.error.fields.username, /your own username/);
});

test('accepting connects both members and clears the request', async () => {
  await connectMembers(grace, ruth);
  for (const [member, expectedName] of [
    [grace, 'Ruth'],
    [ruth, 'Grace'],
  ]) {
    const {connections, incoming, sent} = await getCircle(member);
    assert.deepEqual(
      connections.map(({displayName}) => displayName),
      [expectedName],
    );
    assert.deepEqual([...incoming, ...sent], []);
  }
});

test('accepting twice succeeds', async () => {
  const id = await connectMembers(grace, ruth);
  assert.equal((await ruth.post(`/circle/requests/${id}/accept`)).status, 204);
});

test('a requester cannot accept their own request', async () => {
  const id = await createIncomingRequest(grace, ruth);
  assert.equal((await grace.post(`/circle/requests/${id}/accept`)).status, 404);
});

test('declining changes nothing for the requester', async () => {
  const id = await createIncomingRequest(grace, ruth);
  const expected = await getCircle(grace);
  await ruth.post(`/circle/requests/${id}/decline`);
  assert.deepEqual(await getCircle(ruth), EMPTY_CIRCLE);
  assert.deepEqual(await getCircle(grace), expected);
});

test('a cancelled request disappears and cannot be accepted', async () => {
  const id = await createIncomingRequest(grace, ruth);
  const {sent} = await getCircle(grace);
  await grace.post(`/circle/requests/${sent[0].id}/cancel`);
  assert.deepEqual(await getCircle(grace), EMPTY_CIRCLE);
  assert.equal((await ruth.post(`/circle/requests/${id}/accept`)).status, 404);
});

test('an expired request cannot be accepted', async () => {
  const id = await createIncomingRequest(grace, ruth);
  server.clock.advance(REQUEST_LIFETIME_MS);
  assert.equal((await ruth.post(`/circle/requests/${id}/accept`)).status, 404);
});

test('an expired request is not consent to a request in the other direction', async () => {
  await createIncomingRequest(grace, ruth);
  server.clock.advance(REQUEST_LIFETIME_MS);
  await sendRequest(ruth, grace.user.username);
  const {connections, incoming} = await getCircle(grace);
  assert.deepEqual(connections, []);
  assert.equal(incoming[0].displayName, 'Ruth');
});

test('cancelling a request to an existing contact keeps the connection', async () => {
  await connectMembers(grace, ruth);
  await sendRequest(grace, ruth.user.username);
  const {sent} = await getCircle(grace);
  await grace.post(`/circle/requests/${sent[0].id}/cancel`);
  assert.equal((await getCircle(grace)).connections.length, 1);
});
