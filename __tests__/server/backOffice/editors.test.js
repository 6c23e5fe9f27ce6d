import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, before, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {
  createBackOfficeClient,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {startTestServer} from '../../support/testServer.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../../server/commands/createEditor.js', import.meta.url),
);

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

/** Runs the create-editor command, and returns the password that it printed. */
async function runCommand(...commandArguments) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, ...commandArguments],
    {
      env: {...process.env, DATABASE_URL: server.databaseUrl},
    },
  );
  return /Password: (\S+)/.exec(stdout)[1];
}

async function canSignIn(login) {
  return (await createBackOfficeClient(server).signIn(login)).status === 303;
}

test('the command creates an editor and prints a working password', async () => {
  const email = 'first@example.org';
  assert.ok(await canSignIn({email, password: await runCommand(email)}));
});

test('the command refuses an address that is already an editor', async () => {
  await assert.rejects(runCommand(editor.login.email), /is already an editor/);
});

test('the command prints its usage without an address', async () => {
  await assert.rejects(runCommand(), /Usage:/);
});

test('--reset-password replaces the password', async () => {
  const {login} = await signInNewEditor(server);
  const password = await runCommand(login.email, '--reset-password');
  assert.deepEqual(
    [await canSignIn(login), await canSignIn({...login, password})],
    [false, true],
  );
});

test('an editor adds another, whose password is shown', async () => {
  const email = 'second@example.org';
  const {html} = await editor.post('/editors', {
    email,
    currentPassword: editor.login.password,
  });
  assert.ok(
    await canSignIn({email, password: /<code>(.+)<\/code>/.exec(html)[1]}),
  );
});

test('adding an editor needs the current password', async () => {
  const {status} = await editor.post('/editors', {
    email: 'third@example.org',
    currentPassword: 'wrong',
  });
  assert.equal(status, 400);
});

test('a removed editor is signed out at once', async () => {
  const other = await signInNewEditor(server);
  await editor.post(`/editors/${other.login.id}/remove`);
  assert.equal((await other.get('/')).location, '/sign-in');
});

test('an editor cannot remove their own account', async () => {
  const {status} = await editor.post(`/editors/${editor.login.id}/remove`);
  assert.equal(status, 409);
});

test('a password change ends only the other sessions', async () => {
  const laptop = await signInNewEditor(server);
  const tablet = createBackOfficeClient(server);
  await tablet.signIn(laptop.login);
  await laptop.post('/password', {
    currentPassword: laptop.login.password,
    password: 'a new password',
    repeatedPassword: 'a new password',
  });
  assert.deepEqual(
    [(await laptop.get('/')).status, (await tablet.get('/')).status],
    [200, 303],
  );
});
