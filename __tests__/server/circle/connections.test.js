import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {
  connectMembers,
  createIncomingRequest,
  getCircle,
  sendRequest,
} from '../../support/circle.js';
import {startTestServer} from '../../support/testServer.js';

const PHONE = '+1 (202) 555-0142';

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

async function getOnlyConnection(member) {
  const {connections} = await getCircle(member);
  assert.equal(connections.length, 1);
  return connections[0];
}

test('a contact learns only the display name', async () => {
  const id = await connectMembers(grace, ruth);
  assert.deepEqual(await getOnlyConnection(ruth), {
    id,
    displayName: 'Grace',
    phone: null,
    sharedPhone: null,
    isHiddenFromPanel: false,
    sentAlert: null,
    receivedAlert: null,
  });
});

test('a number reaches only the contact it is shared with', async () => {
  const daniel = await server.signUpMember();
  await connectMembers(grace, daniel);
  const id = await connectMembers(grace, ruth);
  await grace.put(`/circle/connections/${id}`, {sharedPhone: PHONE});
  assert.equal((await getOnlyConnection(ruth)).phone, PHONE);
  assert.equal((await getOnlyConnection(daniel)).phone, null);
});

test('a shared number can be taken back', async () => {
  const id = await connectMembers(grace, ruth);
  await grace.put(`/circle/connections/${id}`, {sharedPhone: PHONE});
  await grace.put(`/circle/connections/${id}`, {sharedPhone: null});
  assert.equal((await getOnlyConnection(ruth)).phone, null);
});

for (const sharedPhone of ['call me', '**21*2025550142#', '1'.repeat(16), '']) {
  test(`the number "${sharedPhone}" is refused`, async () => {
    const id = await connectMembers(grace, ruth);
    const {body} = await grace.put(`/circle/connections/${id}`, {sharedPhone});
    assert.match(body.error.fields.sharedPhone, /such as \+44/);
  });
}

test('hiding a contact from the crisis panel is private', async () => {
  const id = await connectMembers(grace, ruth);
  const expected = await getCircle(ruth);
  await grace.put(`/circle/connections/${id}`, {isHiddenFromPanel: true});
  assert.equal((await getOnlyConnection(grace)).isHiddenFromPanel, true);
  assert.deepEqual(await getCircle(ruth), expected);
});

test('removing a connection removes it for the contact too', async () => {
  const id = await connectMembers(grace, ruth);
  await ruth.post(`/circle/connections/${id}/remove`);
  assert.deepEqual((await getCircle(grace)).connections, []);
});

test('reconnecting restores neither a shared number nor an alert', async () => {
  const id = await connectMembers(grace, ruth);
  await grace.put(`/circle/connections/${id}`, {sharedPhone: PHONE});
  await grace.post('/circle/alerts', {connectionId: id});
  await grace.post(`/circle/connections/${id}/remove`);
  await connectMembers(grace, ruth);
  const {phone, receivedAlert} = await getOnlyConnection(ruth);
  assert.deepEqual([phone, receivedAlert], [null, null]);
});

test('a blocked contact sees only that the connection has ended', async () => {
  const expected = await getCircle(grace);
  const id = await connectMembers(grace, ruth);
  await ruth.post(`/circle/links/${id}/block`);
  assert.deepEqual(await getCircle(grace), expected);
});

test('a block stops requests until it is lifted', async () => {
  const id = await createIncomingRequest(grace, ruth);
  await ruth.post(`/circle/links/${id}/block`);
  await sendRequest(grace, ruth.user.username);
  const {incoming, blocked} = await getCircle(ruth);
  assert.deepEqual(incoming, []);

  await ruth.delete(`/circle/blocks/${blocked[0].id}`);
  await sendRequest(grace, ruth.user.username);
  assert.equal((await getCircle(ruth)).incoming.length, 1);
});

test('cancelling and resending a request does not evade a block', async () => {
  const id = await createIncomingRequest(grace, ruth);
  const {sent} = await getCircle(grace);
  await grace.post(`/circle/requests/${sent[0].id}/cancel`);
  await sendRequest(grace, ruth.user.username);
  await ruth.post(`/circle/links/${id}/block`);
  assert.deepEqual((await getCircle(ruth)).incoming, []);
});

test('a blocked member cannot change the name that the blocker sees', async () => {
  const id = await connectMembers(grace, ruth);
  await ruth.post(`/circle/links/${id}/block`);
  await grace.put('/me', {displayName: 'Answer me'});
  assert.equal((await getCircle(ruth)).blocked[0].displayName, 'Grace');
});

test('a third member gets a 404 for every row of a pair', async () => {
  const otherMember = await server.signUpMember();
  const id = await connectMembers(grace, ruth);
  const alert = await grace.post('/circle/alerts', {connectionId: id});
  await sendRequest(grace, 'nobody_x');
  const blockedId = await createIncomingRequest(otherMember, grace);
  await grace.post(`/circle/links/${blockedId}/block`);
  const expected = await getCircle(grace);

  const responses = await Promise.all([
    otherMember.post(`/circle/requests/${id}/accept`),
    otherMember.post(`/circle/requests/${id}/decline`),
    otherMember.post(`/circle/requests/${expected.sent[0].id}/cancel`),
    otherMember.put(`/circle/connections/${id}`, {sharedPhone: PHONE}),
    otherMember.post(`/circle/connections/${id}/remove`),
    otherMember.post(`/circle/links/${id}/block`),
    otherMember.delete(`/circle/blocks/${expected.blocked[0].id}`),
    otherMember.post('/circle/alerts', {connectionId: id}),
    otherMember.post(`/circle/alerts/${alert.body.id}/read`),
  ]);
  assert.deepEqual(
    new Set(responses.map(({status}) => status)),
    new Set([404]),
  );
  assert.deepEqual(await getCircle(grace), expected);
});
