import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {createSignUpBody} from '../../support/testClient.js';
import {startTestServer} from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const signUp = (overrides) =>
  server.request('POST', '/auth/signup', {body: createSignUpBody(overrides)});
const signIn = (email, password) =>
  server.request('POST', '/auth/login', {body: {email, password}});

test('sign-up normalises case and stray spaces, and returns only public fields', async () => {
  const {body} = await signUp({
    email: ' Grace@Example.ORG ',
    username: ' @Grace_01',
    displayName: '  Grace   Hope ',
    country: 'gb',
  });
  assert.deepEqual(body.user, {
    id: body.user.id,
    createdAt: body.user.createdAt,
    email: 'grace@example.org',
    emailConfirmed: false,
    username: 'grace_01',
    displayName: 'Grace Hope',
    country: 'GB',
    translation: 'KJV',
    companionConsent: false,
    phone: null,
    phoneConfirmed: false,
  });
});

test('sign-up names every invalid field', async () => {
  const invalidFields = {
    email: 'grace',
    password: 'short',
    username: 'a b',
    displayName: ' ',
    country: 'ZZ',
  };
  const {status, body} = await signUp(invalidFields);
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields), Object.keys(invalidFields));
});

for (const field of ['email', 'username']) {
  test(`sign-up refuses a taken ${field} in any case`, async () => {
    const {user} = await server.signUpMember();
    const {status, body} = await signUp({[field]: user[field].toUpperCase()});
    assert.equal(status, 409);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  });
}

test('the password is stored as Argon2id and the token as a hash', async () => {
  const {user, token} = await server.signUpMember();
  const {rows} = await server.db.execute(
    sql`select password_hash, token_hash from users join sessions on user_id = users.id where users.id = ${user.id}`,
  );
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
  assert.ok(!token.includes(rows[0].token_hash));
});

test('sign-in accepts the address in any case and with spaces', async () => {
  const {email, password, user} = await server.signUpMember();
  const {body} = await signIn(` ${email.toUpperCase()} `, password);
  const profile = await server.request('GET', '/me', {token: body.token});
  assert.deepEqual(profile.body, user);
});

test('sign-in accepts either Unicode form of an accented password', async () => {
  const {email} = await server.signUpMember({password: 'caf\u00e9 au lait'});
  assert.equal((await signIn(email, 'cafe\u0301 au lait')).status, 200);
});

test('a wrong password and an unknown address get the same response', async () => {
  const {email} = await server.signUpMember();
  const wrongPassword = await signIn(email, 'wrong password');
  const unknownAddress = await signIn('unknown@example.org', 'wrong password');
  assert.equal(wrongPassword.status, 401);
  assert.equal(unknownAddress.status, 401);
  assert.deepEqual(unknownAddress.body, wrongPassword.body);
});

test('a signed-out token is refused', async () => {
  const member = await server.signUpMember();
  assert.equal((await member.post('/auth/logout')).status, 204);
  const {status, body} = await member.get('/me');
  assert.equal(status, 401);
  assert.equal(body.error.code, 'unauthorized');
});

test('concurrent requests each get their own member', async () => {
  const members = await Promise.all(
    Array.from({length: 8}, () => server.signUpMember()),
  );
  const responses = await Promise.all(
    members.map((member) => member.get('/me')),
  );
  assert.deepEqual(
    responses.map(({body}) => body.id),
    members.map(({user}) => user.id),
  );
});
