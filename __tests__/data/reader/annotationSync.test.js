import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import {createChapterQuery} from '../../../data/reader/scriptureQueries.js';
import {createReaderDevice} from '../../support/readerDevice.js';
import {startTestServer} from '../../support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LOCATION = {book: 'John', chapter: 3, verse: 16};
const NOTE = {kind: 'note', ...LOCATION, text: 'Loved first.'};
const BOOKMARK = {kind: 'bookmark', ...LOCATION};

let server;
let member;
let phone;
let otherPhone;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  member = await server.signUpMember();
  phone = await createReaderDevice(server, member);
  otherPhone = await createReaderDevice(server, member);
});
afterEach(() => {
  phone.close();
  otherPhone.close();
  server.clock.reset();
});

function listTexts(device) {
  return device.listAnnotations().map(({text}) => text);
}

async function listServerTexts(owner = member) {
  return (await owner.get('/notes')).body.items.map(({text}) => text);
}

function advanceClocks(durationMs) {
  server.clock.advance(durationMs);
  [phone, otherPhone].forEach(({services}) =>
    services.clock.setTime(server.clock.now()),
  );
}

async function queueThreeNotesAndExpireSession() {
  phone.proxy.setMode('dropRequest');
  for (const verse of [1, 2, 3]) {
    await phone.saveChange({...NOTE, verse, text: `Note ${verse}`});
  }
  await phone.expireSession();
  assert.equal(phone.account, null);
}

test('a note whose response is dropped survives a relaunch and is stored once', async () => {
  phone.proxy.setMode('dropResponse');
  await phone.saveChange(NOTE);

  await phone.relaunchApp();
  assert.deepEqual(listTexts(phone), [NOTE.text]);
  await phone.syncChanges();

  assert.deepEqual(await listServerTexts(), [NOTE.text]);
});

test('notes queued before a 401 upload after the next sign-in', async () => {
  await queueThreeNotesAndExpireSession();

  await phone.signIn(member);
  await phone.syncChanges();

  assert.deepEqual(await listServerTexts(), ['Note 1', 'Note 2', 'Note 3']);
});

test('notes queued before a 401 neither show nor upload for another member', async () => {
  const otherMember = await server.signUpMember();
  await queueThreeNotesAndExpireSession();

  await phone.signIn(otherMember);
  await phone.syncChanges();

  assert.deepEqual(listTexts(phone), []);
  assert.deepEqual(await listServerTexts(otherMember), []);
  assert.deepEqual(await listServerTexts(member), []);
});

for (const firstToSync of ['green', 'pink']) {
  test(`the later pink highlight wins when the ${firstToSync} phone syncs first`, async () => {
    const devices =
      firstToSync === 'green' ? [phone, otherPhone] : [otherPhone, phone];
    devices.forEach((device) => device.proxy.setMode('dropRequest'));
    await phone.saveChange({kind: 'highlight', ...LOCATION, colour: 'green'});
    advanceClocks(60000);
    await otherPhone.saveChange({
      kind: 'highlight',
      ...LOCATION,
      colour: 'pink',
    });

    for (const device of [...devices, ...devices]) {
      await device.syncChanges();
    }

    const colours = devices.map((device) =>
      device.listAnnotations().map(({colour}) => colour),
    );
    assert.deepEqual(colours, [['pink'], ['pink']]);
  });
}

test('a deleted bookmark stays deleted when a week-old phone reconnects', async () => {
  otherPhone.proxy.setMode('dropRequest');
  await otherPhone.saveChange(BOOKMARK);
  advanceClocks(DAY_MS);
  await phone.saveChange(BOOKMARK);
  await phone.saveChange({...BOOKMARK, isDeleted: true});
  advanceClocks(7 * DAY_MS);

  await otherPhone.syncChanges();
  await phone.syncChanges();

  assert.deepEqual(otherPhone.listAnnotations(), []);
  assert.deepEqual(phone.listAnnotations(), []);
});

test('an edit from a phone whose clock is behind replaces the note it edited', async () => {
  await otherPhone.saveChange(NOTE);
  await phone.syncChanges();
  phone.services.clock.setTime(server.clock.now() - DAY_MS);

  await phone.saveChange({...NOTE, text: 'Edited.'});

  assert.deepEqual(await listServerTexts(), ['Edited.']);
});

test('a note is saved when cached chapters fill the storage', async () => {
  const {account, services} = phone;
  await account.queryClient.fetchQuery(
    createChapterQuery(account, {translation: 'KJV', ...LOCATION}),
  );
  services.storage.capacity = services.storage.getSize();
  phone.proxy.setMode('dropRequest');

  await phone.saveChange(NOTE);
  await phone.relaunchApp();

  assert.deepEqual(listTexts(phone), [NOTE.text]);
});

test('a change that cannot be stored is reported and withdrawn', async () => {
  phone.services.storage.capacity = 0;

  await assert.rejects(phone.saveChange(NOTE), {code: 'storage_full'});

  assert.deepEqual(listTexts(phone), []);
});

test('a pulled note that could not be stored is not skipped by a later cursor', async () => {
  await otherPhone.saveChange(NOTE);
  phone.services.storage.capacity = 0;
  await phone.syncChanges();
  phone.services.storage.capacity = Infinity;
  await otherPhone.saveChange({...NOTE, chapter: 4, text: 'Second.'});
  await phone.syncChanges();

  await phone.relaunchApp();

  assert.deepEqual(listTexts(phone), [NOTE.text, 'Second.']);
});

for (const storedValue of ['{"note/16":', '{"note/16":null}', '[]']) {
  test(`the next pull restores a cached row that became ${storedValue}`, async () => {
    await phone.saveChange(NOTE);
    await phone.syncChanges();
    const {rows} = phone.services.storage;
    rows.set(
      [...rows.keys()].find((key) => key.endsWith('/John/3')),
      storedValue,
    );

    await phone.relaunchApp();
    await phone.syncChanges();

    assert.deepEqual(listTexts(phone), [NOTE.text]);
  });
}

test('a note on a verse that does not exist is set aside and the queue continues', async () => {
  await phone.saveChange({...NOTE, verse: 99, text: 'Keep these words.'});
  await phone.saveChange(NOTE);

  const [entry] = phone.account.outbox.entries.getValue();
  assert.equal(entry.text, 'Keep these words.');
  assert.match(entry.rejection.message, /John 3:99/);
  assert.deepEqual(await listServerTexts(), [NOTE.text]);
});
