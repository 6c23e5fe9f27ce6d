import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {createWrongCode, takeCode} from '../../support/codes.js';
import {startTestServer} from '../../support/testServer.js';

const MINUTE_MS = 60_000;
const NEW_PASSWORD = 'a brand new password';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const post = (path, body) => server.request('POST', path, {body});
const signInWithCode = (email, code) =>
  post('/auth/login/confirm', {email, code});
const resetPassword = (email, code) =>
  post('/auth/password-reset/confirm', {
    email,
    code,
    newPassword: NEW_PASSWORD,
  });

async function requestCode(email, path = '/auth/login/code') {
  await post(path, {email});
  return takeCode(server.mailbox, email);
}

function sendWrongCodes(email, code, attemptCount) {
  return Promise.all(
    Array.from({length: attemptCount}, () =>
      signInWithCode(email, createWrongCode(code)),
    ),
  );
}

test('a mailed code signs in and confirms the address', async () => {
  const {email, user} = await server.signUpMember();
  const {body} = await signInWithCode(email, await requestCode(email));
  const profile = await server.createMemberClient(body.token).get('/me');
  assert.deepEqual(profile.body, {...user, emailConfirmed: true});
});

test('a code may be typed with spaces', async () => {
  const {email} = await server.signUpMember();
  const code = await requestCode(email);
  assert.equal(
    (await signInWithCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`))
      .status,
    200,
  );
});

test('a code is stored hashed', async () => {
  const {email, user} = await server.signUpMember();
  const code = await requestCode(email);
  const {rows} = await server.db.execute(
    sql`select code_hash from one_time_codes where user_id = ${user.id}`,
  );
  assert.ok(!rows[0].code_hash.includes(code));
});

test('a code works once, also when sent concurrently', async () => {
  const {email} = await server.signUpMember();
  const code = await requestCode(email);
  const responses = await Promise.all(
    [1, 2, 3].map(() => signInWithCode(email, code)),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 403, 403]);
});

for (const [ageMinutes, expectedStatus] of [
  [9, 200],
  [10, 403],
]) {
  test(`a code that is ${ageMinutes} minutes old gives ${expectedStatus}`, async () => {
    const {email} = await server.signUpMember();
    const code = await requestCode(email);
    server.clock.advance(ageMinutes * MINUTE_MS);
    assert.equal((await signInWithCode(email, code)).status, expectedStatus);
  });
}

for (const [wrongAttemptCount, expectedStatus] of [
  [4, 200],
  [5, 403],
]) {
  test(`the right code after ${wrongAttemptCount} wrong ones gives ${expectedStatus}`, async () => {
    const {email} = await server.signUpMember();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, wrongAttemptCount);
    assert.equal((await signInWithCode(email, code)).status, expectedStatus);
  });
}

test('a sign-in code cannot reset the password', async () => {
  const {email} = await server.signUpMember();
  assert.equal(
    (await resetPassword(email, await requestCode(email))).status,
    403,
  );
});

test('a code stops working when the address changes', async () => {
  const member = await server.signUpMember();
  const code = await requestCode(member.email);
  const email = `new_${member.email}`;
  await member.put('/me/email', {email, password: member.password});
  assert.equal((await signInWithCode(email, code)).status, 403);
});

for (const path of [
  '/auth/login/code',
  '/auth/login/confirm',
  '/auth/password-reset/code',
  '/auth/password-reset/confirm',
]) {
  test(`${path} responds alike for a known and an unknown address`, async () => {
    const {email} = await server.signUpMember();
    const body = {code: '000000', newPassword: NEW_PASSWORD};
    const known = await post(path, {...body, email});
    const unknown = await post(path, {...body, email: `unknown_${email}`});
    assert.deepEqual(
      [unknown.status, unknown.body],
      [known.status, known.body],
    );
  });
}

test('a reset replaces the password', async () => {
  const {email, password} = await server.signUpMember();
  await resetPassword(
    email,
    await requestCode(email, '/auth/password-reset/code'),
  );
  assert.equal((await post('/auth/login', {email, password})).status, 401);
  assert.equal(
    (await post('/auth/login', {email, password: NEW_PASSWORD})).status,
    200,
  );
});

test('a reset ends every earlier session', async () => {
  const member = await server.signUpMember();
  const {body} = await resetPassword(
    member.email,
    await requestCode(member.email, '/auth/password-reset/code'),
  );
  assert.equal((await member.get('/me')).status, 401);
  assert.equal(
    (await server.createMemberClient(body.token).get('/me')).status,
    200,
  );
});
