import assert from 'node:assert/strict';
import {it} from 'node:test';
import topicalIndex from '@threefold/content/topics.json' with {type: 'json'};
import {parseReference} from '@threefold/rules/references.js';
import {startTestServer} from '../../support/testServer.js';

it('finds every passage of the topical index in both translations', async (test) => {
  const server = await startTestServer();
  test.after(() => server.close());
  const references = [
    ...Object.values(topicalIndex.defaultPassages).flat(),
    ...topicalIndex.supportivePassages,
    ...topicalIndex.topics.flatMap(({passages}) => passages),
  ];

  for (const translation of ['KJV', 'WEB']) {
    for (const reference of references) {
      const verses = await server.features.scripture.getPassage(
        translation,
        parseReference(reference),
      );
      assert.ok(verses, `${reference} is missing from ${translation}`);
    }
  }
});
