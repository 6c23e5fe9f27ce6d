import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_ATTEMPTS_PER_EMAIL} from '../../../server/backOffice/editors/credentials.js';
import {
  createBackOfficeClient,
  createEditorLogin,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {PLAN_FIELDS} from '../../support/backOfficeContent.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

test('a member’s login is refused', async () => {
  const member = await server.signUpMember();
  const {status} = await createBackOfficeClient(server).signIn(member);
  assert.equal(status, 401);
});

test('an editor’s cookie does not authenticate to the member API', async () => {
  const {status} = await fetch(`${server.url}/notes`, {
    headers: {cookie: editor.session.cookie},
  });
  assert.equal(status, 401);
});

test('sign-in ignores the case and padding of the address', async () => {
  const {email, password} = editor.login;
  const {status} = await createBackOfficeClient(server).signIn({
    email: ` ${email.toUpperCase()} `,
    password,
  });
  assert.equal(status, 303);
});

test('the right password is refused after too many wrong ones', async () => {
  const login = await createEditorLogin(server);
  const client = createBackOfficeClient(server);
  for (let count = 0; count < MAX_ATTEMPTS_PER_EMAIL; count++) {
    await client.signIn({...login, password: 'wrong'});
  }
  assert.equal((await client.signIn(login)).status, 429);
});

test('sign-in replaces the session id', async () => {
  const client = createBackOfficeClient(server);
  await client.get('/sign-in');
  const anonymousCookie = client.session.cookie;
  await client.signIn(editor.login);
  assert.notEqual(client.session.cookie, anonymousCookie);
});

test('sign-out invalidates the cookie', async () => {
  const client = await signInNewEditor(server);
  const {cookie} = client.session;
  await client.post('/sign-out');
  client.session.cookie = cookie;
  assert.equal((await client.get('/')).location, '/sign-in');
});

test('an upload with a wrong CSRF token is refused', async () => {
  const client = await signInNewEditor(server);
  client.session.csrfToken = 'wrong';
  assert.equal((await client.uploadFile('trivia', 'text')).status, 403);
});

test('a form sent after the session ended returns its text, but no password', async () => {
  const {status, text} = await createBackOfficeClient(server).post(
    '/plans/new',
    {...PLAN_FIELDS, currentPassword: 'secret-value'},
  );
  assert.equal(status, 401);
  assert.ok(text.includes(PLAN_FIELDS.description));
  assert.doesNotMatch(text, /secret-value/);
});

test('the content security policy allows no inline or remote code', async () => {
  const policy = (await editor.get('/')).headers.get('content-security-policy');
  assert.match(policy, /default-src 'none'/);
  assert.doesNotMatch(policy, /unsafe|https?:/);
});

test('behind HTTPS the cookie is Secure, HttpOnly and SameSite', async (context) => {
  const httpsServer = await startTestServer({
    settings: {
      databaseUrl: server.databaseUrl,
      publicUrl: 'https://example.org',
    },
  });
  context.after(() => httpsServer.close());
  const {headers} = await fetch(`${httpsServer.url}/admin/sign-in`, {
    headers: {'x-forwarded-proto': 'https'},
  });
  assert.match(headers.get('set-cookie'), /HttpOnly; Secure; SameSite=Lax/);
});

for (const path of [
  '/unknown',
  '/plans/not-an-id',
  '/trivia/not-an-id',
  '/providers/not-an-id',
]) {
  test(`${path} is a 404`, async () => {
    assert.equal((await editor.get(path)).status, 404);
  });
}
