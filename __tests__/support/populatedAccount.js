import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {connectMembers, createIncomingRequest, sendRequest} from './circle.js';
import {takeCode} from './codes.js';
import {playGame} from './games.js';
import {createEditStamp} from './editStamp.js';

/** Part of every text that the account writes, so that a test can search for it. */
export const PRIVATE_TEXT = 'zanzibar';
const PHONE = '+12025550188';

async function expectSuccess(pendingResponse) {
  const {status, body} = await pendingResponse;
  assert.ok(status < 300, JSON.stringify(body));
  return body;
}

async function addAnnotations(member) {
  for (const kind of ['notes', 'highlights', 'bookmarks']) {
    await expectSuccess(
      member.put(`/${kind}/Habakkuk/2/4`, {
        text: `note ${PRIVATE_TEXT}`,
        colour: 'green',
        ...createEditStamp(),
      }),
    );
  }
}

async function addEnrollment(member) {
  const planId = (await expectSuccess(member.get('/plans'))).items[0].id;
  const lessonId = (
    await expectSuccess(member.get(`/lessons?planId=${planId}`))
  ).items[0].id;
  const {id} = await expectSuccess(
    member.post('/enrollments', {planId, pace: 'self'}),
  );
  await expectSuccess(
    member.post(`/enrollments/${id}/complete`, {
      lessonId,
      completedAt: new Date().toISOString(),
      timeZone: 'UTC',
    }),
  );
  await expectSuccess(
    member.put(`/enrollments/${id}/journal/${lessonId}`, {
      answer: `answer ${PRIVATE_TEXT}`,
      ...createEditStamp(),
    }),
  );
  return {planId, lessonId};
}

async function addConversation(member) {
  await expectSuccess(member.put('/me', {companionConsent: true}));
  const {id} = await expectSuccess(
    member.post('/conversations', {topicType: 'free', dimension: 'self'}),
  );
  const path = `/conversations/${id}/messages`;
  await expectSuccess(
    member.post(path, {id: randomUUID(), text: `message ${PRIVATE_TEXT}`}),
  );
  const {items} = await expectSuccess(member.get(path));
  const messageId = items.find(({role}) => role === 'assistant').id;
  await expectSuccess(
    member.post(`${path}/${messageId}/report`, {reason: 'other'}),
  );
  return {messageId};
}

async function addCircle(server, member) {
  const [contact, blocked, blocker, requester] = await Promise.all(
    Array.from({length: 4}, () => server.signUpMember()),
  );
  const connectionId = await connectMembers(member, contact);
  await expectSuccess(
    member.put(`/circle/connections/${connectionId}`, {sharedPhone: PHONE}),
  );
  await expectSuccess(member.post('/circle/alerts', {connectionId}));
  await expectSuccess(contact.post('/circle/alerts', {connectionId}));
  await expectSuccess(
    member.post(
      `/circle/links/${await createIncomingRequest(blocked, member)}/block`,
    ),
  );
  await expectSuccess(
    blocker.post(
      `/circle/links/${await createIncomingRequest(member, blocker)}/block`,
    ),
  );
  await expectSuccess(sendRequest(requester, member.user.username));
}

/** Signs up a member and gives them a row in every table that refers to users. */
export async function createPopulatedAccount(server) {
  const member = await server.signUpMember({
    displayName: `Name ${PRIVATE_TEXT}`,
  });
  await expectSuccess(member.put('/me/phone', {phone: PHONE}));
  await expectSuccess(member.post('/me/email/code'));
  const code = await takeCode(server.mailbox, member.email);
  await addAnnotations(member);
  await addCircle(server, member);
  await playGame(member);
  const ids = {
    ...(await addEnrollment(member)),
    ...(await addConversation(member)),
  };
  const {id, email, username} = member.user;

  return {
    member,
    code,
    ids,
    identifyingValues: [id, email, username, PHONE, PRIVATE_TEXT],
  };
}
