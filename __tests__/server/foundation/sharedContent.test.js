import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {signInNewEditor} from '../../support/backOfficeClient.js';
import {
  createDraft,
  createProviderFields,
} from '../../support/backOfficeContent.js';
import {startTestServer} from '../../support/testServer.js';

let editorServer;
let memberServer;
let editor;
let member;

before(async () => {
  editorServer = await startTestServer();
  memberServer = await startTestServer({
    settings: {databaseUrl: editorServer.databaseUrl},
  });
  editor = await signInNewEditor(editorServer);
  member = await memberServer.signUpMember();
});
after(async () => {
  await memberServer.close();
  await editorServer.close();
});

/** Returns the items that `path` gains on `memberServer` while `applyEdit` runs. */
async function listAddedItems(path, applyEdit) {
  const previousIds = (await member.get(path)).body.items.map(({id}) => id);
  await applyEdit();
  const {items} = (await member.get(path)).body;
  return items.filter(({id}) => !previousIds.includes(id));
}

test('a plan published on one server is listed by another at once', async () => {
  const draft = await createDraft(editor);

  const addedPlans = await listAddedItems('/plans', () =>
    editor.post(`${draft.path}/publish`),
  );

  assert.deepEqual(
    addedPlans.map(({id}) => id),
    [draft.id],
  );
});

test('a help line added on one server is listed by another at once', async () => {
  const fields = createProviderFields();

  const addedLines = await listAddedItems(
    `/providers?country=${fields.country}`,
    () => editor.post('/providers/new', fields),
  );

  assert.deepEqual(
    addedLines.map(({name}) => name),
    [fields.name],
  );
});
