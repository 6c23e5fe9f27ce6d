import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {ACCOUNT_LIMITS} from '../../../server/accounts/limits.js';
import {takeCode} from '../../support/codes.js';
import {createSignUpBody} from '../../support/testClient.js';
import {startTestServer} from '../../support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let secondServer;
before(async () => {
  server = await startTestServer();
  secondServer = await startTestServer({
    settings: {databaseUrl: server.databaseUrl},
  });
});
after(async () => {
  await secondServer.close();
  await server.close();
});

function signIn({email, password, deviceName}, targetServer = server) {
  return targetServer.request('POST', '/auth/login', {
    body: {email, password, deviceName},
  });
}

async function addDevice(member, deviceName) {
  const {body} = await signIn({...member, deviceName});
  return server.createMemberClient(body.token);
}

async function exhaustPasswordGuesses({email}) {
  for (
    let index = 0;
    index < ACCOUNT_LIMITS.passwordGuessesByEmail.limit;
    index++
  ) {
    const {status} = await signIn(
      {email, password: 'wrong'},
      index % 2 ? server : secondServer,
    );
    assert.equal(status, 401);
  }
}

test('changing the password signs out only the other devices', async () => {
  const member = await server.signUpMember();
  const otherDevice = await addDevice(member);
  await member.put('/me/password', {
    password: member.password,
    newPassword: 'another password',
  });
  assert.equal((await member.get('/me')).status, 200);
  assert.equal((await otherDevice.get('/me')).status, 401);
  assert.equal(
    (await signIn({email: member.email, password: 'another password'})).status,
    200,
  );
});

test('changing the password needs the current one', async () => {
  const member = await server.signUpMember();
  const {status, body} = await member.put('/me/password', {
    password: 'wrong',
    newPassword: 'another password',
  });
  assert.equal(status, 403);
  assert.deepEqual(Object.keys(body.error.fields), ['password']);
});

test('devices are listed by last use, and the current one is marked', async () => {
  const member = await server.signUpMember({deviceName: 'iPhone'});
  await addDevice(member, 'Pixel 9');
  server.clock.advance(DAY_MS);
  const {body} = await member.get('/me/sessions');
  assert.deepEqual(
    body.items.map(({deviceName, isCurrent}) => [deviceName, isCurrent]),
    [
      ['iPhone', true],
      ['Pixel 9', false],
    ],
  );
});

test('signing out the other devices takes effect at once on every server', async () => {
  const member = await server.signUpMember();
  const otherDevice = secondServer.createMemberClient(
    (await addDevice(member)).token,
  );
  assert.equal((await otherDevice.get('/me')).status, 200);
  await member.delete('/me/sessions');
  assert.equal((await otherDevice.get('/me')).status, 401);
  assert.equal((await member.get('/me')).status, 200);
});

test('the limit on password guesses holds across servers', async () => {
  const member = await server.signUpMember();
  await exhaustPasswordGuesses(member);
  const {status, headers, body} = await signIn(member);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('Retry-After')) > 0);
  assert.match(body.error.message, /in \d+ minutes/);
});

test('concurrent password guesses cannot pass the limit', async () => {
  const {email} = await server.signUpMember();
  const responses = await Promise.all(
    Array.from({length: 30}, () => signIn({email, password: 'wrong'})),
  );
  assert.equal(
    responses.filter(({status}) => status === 401).length,
    ACCOUNT_LIMITS.passwordGuessesByEmail.limit,
  );
});

test('a member whose password is being guessed can still sign in by code', async () => {
  const {email} = await server.signUpMember();
  await exhaustPasswordGuesses({email});
  await server.request('POST', '/auth/login/code', {body: {email}});
  const code = await takeCode(server.mailbox, email);
  assert.equal(
    (await server.request('POST', '/auth/login/confirm', {body: {email, code}}))
      .status,
    200,
  );
});

test('requests for codes are limited for an unknown address too', async () => {
  const requestCode = () =>
    server.request('POST', '/auth/login/code', {
      body: {email: 'nobody@example.org'},
    });
  await Promise.all(
    Array.from({length: ACCOUNT_LIMITS.codesByRecipient.limit}, requestCode),
  );
  assert.equal((await requestCode()).status, 429);
});

test('200 people can sign up from one IP address', async () => {
  const signUp = () =>
    server.request('POST', '/auth/signup', {body: createSignUpBody()});
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    const responses = await Promise.all(Array.from({length: 20}, signUp));
    assert.ok(responses.every(({status}) => status === 200));
  }
});
