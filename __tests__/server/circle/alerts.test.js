import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {ALERT_REPEAT_INTERVAL_MS} from '@threefold/rules/circle/limits.js';
import {connectMembers, getCircle} from '../../support/circle.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let grace;
let ruth;
let connectionId;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  grace = await server.signUpMember();
  ruth = await server.signUpMember();
  connectionId = await connectMembers(grace, ruth);
});
after(() => server.close());

async function sendAlert(fields) {
  const response = await grace.post('/circle/alerts', {
    id: randomUUID(),
    connectionId,
    ...fields,
  });
  assert.equal(response.status, 200);
  return response.body;
}

async function getConnection(member) {
  return (await getCircle(member)).connections[0];
}

test('an alert reaches the contact without any text', async () => {
  const {id, createdAt} = await sendAlert({text: 'private words'});
  const {receivedAlert} = await getConnection(ruth);
  assert.deepEqual(receivedAlert, {id, createdAt, readAt: null});
});

test('the sender sees when the contact has read the alert', async () => {
  const alert = await sendAlert();
  assert.equal((await getConnection(grace)).sentAlert.readAt, null);
  await ruth.post(`/circle/alerts/${alert.id}/read`);
  assert.ok((await getConnection(grace)).sentAlert.readAt >= alert.createdAt);
});

test('the sender cannot mark their own alert as read', async () => {
  const {id} = await sendAlert();
  assert.equal((await grace.post(`/circle/alerts/${id}/read`)).status, 404);
});

test('a replayed id returns the stored alert', async () => {
  const alert = await sendAlert();
  server.clock.advance(ALERT_REPEAT_INTERVAL_MS);
  assert.deepEqual(await sendAlert({id: alert.id}), alert);
});

test('concurrent alerts to one contact merge into one', async () => {
  const alerts = await Promise.all(Array.from({length: 5}, () => sendAlert()));
  assert.equal(new Set(alerts.map(({id}) => id)).size, 1);
});

test('reading an alert leaves a later one unread', async () => {
  const earlier = await sendAlert();
  server.clock.advance(ALERT_REPEAT_INTERVAL_MS);
  const later = await sendAlert();
  await ruth.post(`/circle/alerts/${earlier.id}/read`);
  assert.deepEqual((await getConnection(ruth)).receivedAlert, later);
});

test("the id of another member's alert is a 404", async () => {
  const {id} = await sendAlert();
  const response = await ruth.post('/circle/alerts', {id, connectionId});
  assert.equal(response.status, 404);
});

test('a blocked member cannot send an alert', async () => {
  await ruth.post(`/circle/links/${connectionId}/block`);
  const response = await grace.post('/circle/alerts', {connectionId});
  assert.equal(response.status, 404);
});
