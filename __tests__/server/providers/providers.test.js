import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../support/testServer.js';

const VALID_INPUT = {
  country: 'MT',
  name: 'Example Line',
  kind: 'hotline',
  topic: 'suicide',
  phone: '116 123',
  verifiedAt: '2027-01-08',
  sources: ['https://example.org/contact'],
};

let server;
let directory;

before(async () => {
  server = await startTestServer();
  server.clock.setTime(Date.parse('2027-06-01T09:00:00Z'));
  directory = server.features.providers;
});
after(() => server.close());

async function getProviders(country) {
  const response = await server.request('GET', `/providers?country=${country}`);
  assert.equal(response.status, 200);
  return response.body;
}

test('lists the lines and emergency number of a country without a token', async () => {
  const {items, emergencyNumber} = await getProviders('us');
  assert.equal(items[0].phone, '988');
  assert.ok(items.every((item) => item.country === 'US'));
  assert.equal(emergencyNumber, '911');
});

for (const country of ['AQ', 'ZZ', '']) {
  test(`returns the international entry for country "${country}"`, async () => {
    const {items, emergencyNumber} = await getProviders(country);
    assert.deepEqual(
      items.map((item) => item.url),
      ['https://findahelpline.com'],
    );
    assert.equal(emergencyNumber, null);
  });
}

test('rejects a country that is not a two-letter code', async () => {
  const response = await server.request('GET', '/providers?country=Kenya');
  assert.equal(response.status, 400);
});

test('serves a new line with its number as typed', async () => {
  await directory.saveProvider({...VALID_INPUT, country: 'LU', hours: ' '});
  const {items} = await getProviders('LU');
  assert.deepEqual(
    items.map(({phone, hours}) => ({phone, hours})),
    [{phone: '116 123', hours: null}],
  );
});

for (const [field, value] of [
  ['phone', '1-800-HELP'],
  ['phone', '---'],
  ['url', 'ftp://example.org'],
  ['sources', []],
  ['verifiedAt', '2027-06-03'],
  ['verifiedAt', '0000-01-01'],
]) {
  test(`saveProvider rejects ${field} ${JSON.stringify(value)}`, async () => {
    await assert.rejects(
      directory.saveProvider({...VALID_INPUT, [field]: value}),
      (error) => error.status === 400 && field in error.fields,
    );
  });
}

test('saveProvider rejects an edit of an outdated version', async () => {
  const provider = await directory.saveProvider(VALID_INPUT);
  await directory.saveProvider({...provider, name: 'First edit'});
  await assert.rejects(
    directory.saveProvider({...provider, name: 'Second edit'}),
    {status: 409, code: 'edit_conflict'},
  );
  assert.equal((await directory.findProvider(provider.id)).name, 'First edit');
});

test('saveProvider rejects an edit of a removed line', async () => {
  const provider = await directory.saveProvider(VALID_INPUT);
  await directory.removeProvider(provider.id);
  await assert.rejects(directory.saveProvider(provider), {status: 404});
});

test('loadContent keeps the edits and removals of an editor', async () => {
  const [edited, removed] = await directory.listProviders({country: 'IE'});
  await directory.saveProvider({...edited, name: 'Edited'});
  await directory.removeProvider(removed.id);
  await directory.loadContent();
  const rows = await directory.listProviders({country: 'IE'});
  assert.deepEqual(
    rows.map(({name}) => name),
    ['Edited'],
  );
});

test('listStaleProviders returns only lines checked over six months ago', async () => {
  await directory.saveProvider({...VALID_INPUT, verifiedAt: '2026-12-01'});
  const stale = await directory.saveProvider({
    ...VALID_INPUT,
    verifiedAt: '2026-11-30',
  });
  assert.deepEqual(await directory.listStaleProviders(), [stale]);
});
