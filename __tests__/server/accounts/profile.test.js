import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

test('PUT /me changes only the given fields', async () => {
  const member = await server.signUpMember();
  await member.put('/me', {
    country: 'ke',
    translation: 'web',
    companionConsent: true,
  });
  assert.deepEqual((await member.get('/me')).body, {
    ...member.user,
    country: 'KE',
    translation: 'WEB',
    companionConsent: true,
  });
});

test('PUT /me ignores fields that a member cannot set', async () => {
  const member = await server.signUpMember();
  const {body} = await member.put('/me', {
    username: 'other',
    emailConfirmed: true,
    passwordHash: 'x',
  });
  assert.deepEqual(body, member.user);
});

test('PUT /me refuses an unknown translation', async () => {
  const member = await server.signUpMember();
  const {status, body} = await member.put('/me', {translation: 'NIV'});
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields), ['translation']);
});
