import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createOpenApiDocument} from '../../../server/openApi.js';
import {startTestServer} from '../../support/testServer.js';

const DOCUMENT_URL = new URL('../../../docs/openapi.json', import.meta.url);

test('docs/openapi.json matches the route schemas', async (context) => {
  const server = await startTestServer();
  context.after(() => server.close());

  const expected = JSON.parse(
    JSON.stringify(createOpenApiDocument(server.routes)),
  );

  assert.deepEqual(
    JSON.parse(await readFile(DOCUMENT_URL, 'utf8')),
    expected,
    'docs/openapi.json is stale: run `npm run generate-openapi -w server`',
  );
});
