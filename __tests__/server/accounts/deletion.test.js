import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function deleteAccount(member, overrides) {
  return member.delete('/account', {
    password: member.password,
    confirmation: 'DELETE',
    ...overrides,
  });
}

async function submitDeletionPage({email, password}) {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({email, password, confirmation: 'DELETE'}),
  });
  return response.text();
}

for (const [overrides, expectedStatus] of [
  [{password: 'wrong'}, 403],
  [{confirmation: 'yes'}, 400],
]) {
  test(`deletion with ${JSON.stringify(overrides)} gives ${expectedStatus} and keeps the account`, async () => {
    const member = await server.signUpMember();
    assert.equal(
      (await deleteAccount(member, overrides)).status,
      expectedStatus,
    );
    assert.equal((await member.get('/me')).status, 200);
  });
}

test('the token of a deleted account gives account_deleted, also once its names are reused', async () => {
  const member = await server.signUpMember();
  assert.equal((await deleteAccount(member)).status, 204);
  await server.signUpMember({
    email: member.email,
    username: member.user.username,
  });
  const {status, body} = await member.get('/me');
  assert.deepEqual([status, body.error.code], [401, 'account_deleted']);
});

test('a token with an altered user id reveals nothing about that id', async () => {
  const {token, user} = await server.signUpMember();
  const {body} = await server.request('GET', '/me', {
    token: token.replace(user.id, randomUUID()),
  });
  assert.equal(body.error.code, 'unauthorized');
});

test('the public page deletes an account', async () => {
  const member = await server.signUpMember();
  assert.match(await submitDeletionPage(member), /has been deleted/);
  assert.equal((await member.get('/me')).body.error.code, 'account_deleted');
});

test('the public page refuses a wrong password', async () => {
  const member = await server.signUpMember();
  assert.match(
    await submitDeletionPage({email: member.email, password: 'wrong'}),
    /do not match/,
  );
  assert.equal((await member.get('/me')).status, 200);
});

test('the public page escapes what was typed', async () => {
  const page = await submitDeletionPage({email: '"><b>', password: 'wrong'});
  assert.match(page, /value="&quot;&gt;&lt;b&gt;"/);
});

test('the privacy policy is public', async () => {
  const {body} = await server.request('GET', '/privacy');
  assert.match(body, /We never sell your data/);
});
