import assert from 'node:assert/strict';

export async function getCircle(member) {
  const response = await member.get('/circle');
  assert.equal(response.status, 200);
  return response.body;
}

export function sendRequest(requester, username) {
  return requester.post('/circle/requests', {username});
}

/** Sends a request, and returns the id of the addressee's Incoming row. */
export async function createIncomingRequest(requester, addressee) {
  const response = await sendRequest(requester, addressee.user.username);
  assert.equal(response.status, 202);
  const {incoming} = await getCircle(addressee);
  return incoming[0].id;
}

/** Connects two members, and returns the id of the connection. */
export async function connectMembers(requester, addressee) {
  const id = await createIncomingRequest(requester, addressee);
  const response = await addressee.post(`/circle/requests/${id}/accept`);
  assert.equal(response.status, 204);
  return id;
}
