import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {ACCOUNT_LIMITS} from '../../../server/accounts/limits.js';
import {createWrongCode, takeCode} from '../../support/codes.js';
import {startTestServer} from '../../support/testServer.js';

const NEW_PASSWORD = 'a new passphrase';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function requestResetCode({email}) {
  await server.request('POST', '/auth/password-reset/code', {body: {email}});
  return takeCode(server.mailbox, email);
}

function resetPassword(member, code) {
  return member.post('/me/password/reset', {code, newPassword: NEW_PASSWORD});
}

function deleteAccount(member, password) {
  return member.delete('/account', {password, confirmation: 'DELETE'});
}

test('a member who has used up their guesses can reset and delete the account', async () => {
  const member = await server.signUpMember();
  const {limit} = ACCOUNT_LIMITS.passwordGuessesByUser;
  for (let index = 0; index < limit; index++) {
    await deleteAccount(member, 'a wrong guess');
  }

  await resetPassword(member, await requestResetCode(member));

  assert.equal((await deleteAccount(member, NEW_PASSWORD)).status, 204);
});

test('a signed-in reset signs out the other devices', async () => {
  const member = await server.signUpMember();
  const {body} = await server.request('POST', '/auth/login', {
    body: {email: member.email, password: member.password},
  });

  await resetPassword(member, await requestResetCode(member));

  assert.equal(
    (await server.createMemberClient(body.token).get('/me')).status,
    401,
  );
});

test('a signed-in reset refuses a wrong code', async () => {
  const member = await server.signUpMember();
  const code = createWrongCode(await requestResetCode(member));

  assert.equal((await resetPassword(member, code)).status, 403);
});
