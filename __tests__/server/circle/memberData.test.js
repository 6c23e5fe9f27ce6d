import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {connectMembers, getCircle, sendRequest} from '../../support/circle.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let grace;
let ruth;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  grace = await server.signUpMember({displayName: 'Grace'});
  ruth = await server.signUpMember({displayName: 'Ruth'});
});
after(() => server.close());

async function deleteAccount(member) {
  const response = await member.delete('/account', {
    password: member.password,
    confirmation: 'DELETE',
  });
  assert.equal(response.status, 204);
}

test("deleting an account purges others' Sent rows for its username", async () => {
  await sendRequest(grace, ruth.user.username);
  await sendRequest(grace, 'nobody_x');
  await deleteAccount(ruth);
  const {sent} = await getCircle(grace);
  assert.deepEqual(
    sent.map(({username}) => username),
    ['nobody_x'],
  );
});

test('deleting an account ends its connections', async () => {
  await connectMembers(grace, ruth);
  await deleteAccount(ruth);
  assert.deepEqual((await getCircle(grace)).connections, []);
});

test('the export lists the alerts in both directions', async () => {
  const connectionId = await connectMembers(grace, ruth);
  await grace.post('/circle/alerts', {connectionId});
  await ruth.post('/circle/alerts', {connectionId});
  const {circle} = await server.features.circle.exportMemberData(ruth.user.id);
  assert.deepEqual(
    circle.alerts.map(({isSender}) => isSender),
    [false, true],
  );
});

test('the export names a contact by display name only', async () => {
  const connectionId = await connectMembers(grace, ruth);
  await grace.post('/circle/alerts', {connectionId});
  const text = JSON.stringify(
    await server.features.circle.exportMemberData(ruth.user.id),
  );
  const {id, username, email, displayName} = grace.user;
  assert.deepEqual(
    [id, username, email, displayName].filter((value) => text.includes(value)),
    [displayName],
  );
});
