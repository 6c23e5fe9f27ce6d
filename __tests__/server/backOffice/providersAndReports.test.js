import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  reportSampleReply,
  SAMPLE_MESSAGE,
} from '../../../dev/sampleData/backOffice.js';
import {
  getInputValue,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {createProviderFields} from '../../support/backOfficeContent.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

async function fetchProviders(country) {
  return (await server.request('GET', `/providers?country=${country}`)).body
    .items;
}

async function addProvider(overrides) {
  const fields = createProviderFields(overrides);
  await editor.post('/providers/new', fields);
  return (await fetchProviders(fields.country)).find(
    ({name}) => name === fields.name,
  );
}

async function reportReply(member) {
  await reportSampleReply(member);
  const [report] = await server.features.companion.listReportedReplies();
  return report;
}

test('sources are split by line and get a missing scheme', async () => {
  const {sources} = await addProvider({
    sources: 'www.example.org\r\nhttps://example.org/a;b,c',
  });
  assert.deepEqual(sources, [
    'https://www.example.org',
    'https://example.org/a;b,c',
  ]);
});

test('a help line without a source comes back with its text', async () => {
  const fields = createProviderFields({sources: ''});
  const response = await editor.post('/providers/new', fields);
  assert.deepEqual(
    [response.status, getInputValue(response, 'name')],
    [400, fields.name],
  );
});

test('a stale save of a help line is a conflict', async () => {
  const {id} = await addProvider();
  await editor.post(
    `/providers/${id}`,
    createProviderFields({version: 1, hours: 'First'}),
  );
  const response = await editor.post(
    `/providers/${id}`,
    createProviderFields({version: 1, hours: 'Second'}),
  );
  assert.deepEqual(
    [response.status, getInputValue(response, 'hours')],
    [409, 'Second'],
  );
});

test('the overview lists a stale help line until it is checked', async () => {
  const {id, name} = await addProvider({verifiedAt: '2020-01-01'});
  assert.ok((await editor.get('/')).text.includes(name));
  const verifiedAt = new Date().toISOString().slice(0, 10);
  await editor.submitForm(
    `/providers/${id}`,
    createProviderFields({name, verifiedAt}),
  );
  assert.ok(!(await editor.get('/')).text.includes(name));
});

test('loading content again does not restore a removed help line', async () => {
  const [removed, ...expectedProviders] = await fetchProviders('GB');
  await editor.post(`/providers/${removed.id}/remove`);
  await server.features.providers.loadContent();
  assert.deepEqual(await fetchProviders('GB'), expectedProviders);
});

test('a reported reply is shown without its member or their message', async () => {
  const member = await server.signUpMember({displayName: 'Tirzah'});
  const report = await reportReply(member);
  const {html, text} = await editor.get('/');
  const {id, email, username, displayName} = member.user;
  assert.ok(text.includes(report.text.split('\n')[0]));
  assert.deepEqual(
    [id, email, username, displayName, SAMPLE_MESSAGE].filter((value) =>
      html.includes(value),
    ),
    [],
  );
});

test('a closed report leaves the overview', async () => {
  const {id} = await reportReply(await server.signUpMember());
  assert.ok((await editor.get('/')).html.includes(id));
  await editor.post(`/reports/${id}/dismiss`);
  assert.ok(!(await editor.get('/')).html.includes(id));
});
