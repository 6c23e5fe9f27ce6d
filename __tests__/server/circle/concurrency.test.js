import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  MAX_CONNECTIONS,
  MAX_REQUESTS_PER_DAY,
} from '@threefold/rules/circle/limits.js';
import {
  createIncomingRequest,
  getCircle,
  sendRequest,
} from '../../support/circle.js';
import {startTestServer} from '../../support/testServer.js';

const DAY_MS = 86_400_000;

let server;

before(async () => {
  server = await startTestServer();
  server.clock.setTime(Date.parse('2027-06-01T09:00:00Z'));
});
after(() => server.close());

function runConcurrently(count, action) {
  return Promise.all(Array.from({length: count}, (_, index) => action(index)));
}

function signUpMembers(count) {
  return runConcurrently(count, () => server.signUpMember());
}

function countStatuses(responses) {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function createMemberWithConnections(connectionCount) {
  const [member, ...contacts] = await signUpMembers(connectionCount + 1);
  await Promise.all(
    contacts.map((contact) => sendRequest(contact, member.user.username)),
  );
  for (const {id} of (await getCircle(member)).incoming) {
    await member.post(`/circle/requests/${id}/accept`);
  }
  return member;
}

test('concurrent requests to one member leave one pending request', async () => {
  const [grace, ruth] = await signUpMembers(2);
  const responses = await runConcurrently(10, () =>
    sendRequest(grace, ruth.user.username),
  );
  assert.deepEqual(countStatuses(responses), {202: 10});
  assert.equal((await getCircle(ruth)).incoming.length, 1);
  assert.equal((await getCircle(grace)).sent.length, 1);
});

test('crossed requests end as one connection', async () => {
  await runConcurrently(8, async () => {
    const [grace, ruth] = await signUpMembers(2);
    await Promise.all([
      sendRequest(grace, ruth.user.username),
      sendRequest(ruth, grace.user.username),
    ]);
    for (const member of [grace, ruth]) {
      const {connections, incoming, sent} = await getCircle(member);
      assert.equal(connections.length, 1);
      assert.deepEqual([...incoming, ...sent], []);
    }
  });
});

test('unknown, real and repeated usernames count alike toward the daily limit', async () => {
  const [grace, ruth] = await signUpMembers(2);
  const responses = await runConcurrently(MAX_REQUESTS_PER_DAY + 10, (index) =>
    sendRequest(
      grace,
      index % 2 === 0 ? ruth.user.username : `nobody_${index}`,
    ),
  );
  assert.deepEqual(countStatuses(responses), {
    202: MAX_REQUESTS_PER_DAY,
    429: 10,
  });
});

test('the daily limit resets on the next day', async () => {
  const grace = await server.signUpMember();
  await runConcurrently(MAX_REQUESTS_PER_DAY + 1, () =>
    sendRequest(grace, 'nobody_x'),
  );
  server.clock.advance(DAY_MS);
  assert.equal((await sendRequest(grace, 'nobody_x')).status, 202);
});

test('a block that races an acceptance leaves no connection', async () => {
  await runConcurrently(8, async () => {
    const [grace, ruth] = await signUpMembers(2);
    const id = await createIncomingRequest(grace, ruth);
    await Promise.all([
      ruth.post(`/circle/requests/${id}/accept`),
      ruth.post(`/circle/links/${id}/block`),
      sendRequest(grace, ruth.user.username),
    ]);
    const {connections, incoming} = await getCircle(ruth);
    assert.deepEqual([...connections, ...incoming], []);
  });
});

test('acceptances in both directions cannot exceed the connection limit', async () => {
  const grace = await createMemberWithConnections(MAX_CONNECTIONS - 1);
  const requests = [];
  for (const other of await signUpMembers(4)) {
    requests.push({
      addressee: grace,
      id: await createIncomingRequest(other, grace),
    });
  }
  for (const other of await signUpMembers(4)) {
    requests.push({
      addressee: other,
      id: await createIncomingRequest(grace, other),
    });
  }

  const responses = await Promise.all(
    requests.map(({addressee, id}) =>
      addressee.post(`/circle/requests/${id}/accept`),
    ),
  );
  assert.deepEqual(countStatuses(responses), {204: 1, 409: 7});
  assert.equal((await getCircle(grace)).connections.length, MAX_CONNECTIONS);
});

test('crossed requests cannot exceed the connection limit', async () => {
  const grace = await createMemberWithConnections(MAX_CONNECTIONS - 1);
  const others = await signUpMembers(5);
  await Promise.all(others.map(({user}) => sendRequest(grace, user.username)));

  const responses = await Promise.all(
    others.map((other) => sendRequest(other, grace.user.username)),
  );
  assert.deepEqual(countStatuses(responses), {202: 5});
  assert.equal((await getCircle(grace)).connections.length, MAX_CONNECTIONS);
});

test('a full Circle refuses real and unknown usernames alike', async () => {
  const grace = await createMemberWithConnections(MAX_CONNECTIONS);
  const ruth = await server.signUpMember();
  const real = await sendRequest(grace, ruth.user.username);
  const unknown = await sendRequest(grace, 'nobody_x');
  assert.equal(real.body.error.code, 'circle_full');
  assert.deepEqual(unknown.body, real.body);
});
