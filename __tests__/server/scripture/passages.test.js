import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {formatReference, parseReference} from '@threefold/rules/references.js';
import {mapVerse} from '@threefold/rules/scripture/versification.js';

import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
});
after(() => server.close());

function readPassages(references) {
  return member.post('/scripture/WEB/passages', {references});
}

test('a batch returns the verses present for each reference, in order', async () => {
  const {body} = await readPassages([
    'Psalms 117',
    'Genesis 1:31-2:1',
    'Acts 8:37',
    'Acts 8:36-38',
  ]);
  assert.deepEqual(
    body.items.map(({verses}) =>
      verses.map(({chapter, verse}) => `${chapter}:${verse}`),
    ),
    [['117:1', '117:2'], ['1:31', '2:1'], [], ['8:36', '8:38']],
  );
});

for (const [description, references, expectedMessage] of [
  ['an invalid reference', ['John 3:16', 'Hezekiah 3:4'], /Hezekiah 3:4/],
  ['too many references', Array(201).fill('John 3:16'), /200 passages/],
  ['too many verses', Array(3).fill('Psalms 1-150'), /5000 verses/],
]) {
  test(`a batch with ${description} is refused`, async () => {
    const {status, body} = await readPassages(references);
    assert.equal(status, 400);
    assert.match(body.error.fields.references, expectedMessage);
  });
}

for (const [sourceId, reference, expectedReferences] of [
  ['KJV', 'John 3:16', ['John 3:16', 'John 3:16']],
  ['KJV', 'Romans 16:25', ['Romans 16:25', 'Romans 14:24']],
  ['WEB', 'Romans 14:26', ['Romans 16:27', 'Romans 14:26']],
  ['WEB', 'Matthew 23:13', ['Matthew 23:14', 'Matthew 23:13']],
]) {
  test(`movedVerses maps ${sourceId} ${reference} to ${expectedReferences.join(' and ')}`, async () => {
    const {items} = (await member.get('/scripture/translations')).body;
    const source = items.find(({id}) => id === sourceId);
    const locations = items.map((target) =>
      mapVerse(parseReference(reference), source, target),
    );
    assert.deepEqual(
      locations.map(({book, chapter, verse}) =>
        formatReference({book, chapter, verse}),
      ),
      expectedReferences,
    );
  });
}

test('getPassage returns the verses of a passage', async () => {
  assert.deepEqual(
    await server.features.scripture.getPassage(
      'KJV',
      parseReference('John 11:35'),
    ),
    [{chapter: 11, verse: 35, text: 'Jesus wept.'}],
  );
});

test('getPassage does not clamp a range', async () => {
  assert.equal(
    await server.features.scripture.getPassage(
      'KJV',
      parseReference('John 3:16-99'),
    ),
    null,
  );
});
