import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import {after, before, describe, it} from 'node:test';
import {startTestServer} from '../../support/testServer.js';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

function readCases(fileName) {
  return readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('citation checker on model-written replies', () => {
  let server;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  for (const expected of readdirSync(FIXTURE_DIRECTORY).flatMap(readCases)) {
    it(`${expected.kind}: ${JSON.stringify(expected.reply)}`, async () => {
      const result = await server.features.scripture.checkCitations(
        expected.reply,
        {
          memberTexts: expected.memberTexts,
        },
      );

      assert.deepEqual(result.citations, expected.valid);
      assert.equal(result.unverified, expected.unverified);
      for (const fragment of expected.mustNotContain) {
        assert.ok(!result.text.includes(fragment), result.text);
      }
      if (!expected.unverified) {
        assert.equal(result.text, expected.reply);
      }
    });
  }
});
