import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {formatReference, parseReference} from '@threefold/rules/references.js';
import {SHIPPED_QUESTIONS} from '../../../server/trivia/content.js';
import {startTestServer} from '../../support/testServer.js';

const TRANSLATIONS = ['KJV', 'WEB'];

let server;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function getPassageText(translation, reference) {
  const verses = await server.features.scripture.getPassage(
    translation,
    parseReference(reference),
  );
  return verses?.map(({text}) => text).join(' ');
}

/** Drops case and punctuation, and pads with spaces so that only whole words match. */
function normalizeWords(text) {
  return ` ${text
    .toLowerCase()
    .match(/\p{L}+/gu)
    .join(' ')} `;
}

test('every reference is canonical and names verses', () => {
  for (const {key, reference} of SHIPPED_QUESTIONS) {
    const passage = parseReference(reference);
    assert.ok(passage?.verse, key);
    assert.equal(formatReference(passage), reference, key);
  }
});

for (const translation of TRANSLATIONS) {
  test(`every reference exists in ${translation}`, async () => {
    for (const {key, reference} of SHIPPED_QUESTIONS) {
      assert.ok(await getPassageText(translation, reference), key);
    }
  });
}

test('quoted words occur in the referenced verses of KJV or WEB', async () => {
  const misquotations = [];
  for (const {key, statement, explanation, reference} of SHIPPED_QUESTIONS) {
    const texts = await Promise.all(
      TRANSLATIONS.map((translation) => getPassageText(translation, reference)),
    );
    for (const [quotation] of `${statement} ${explanation}`.matchAll(
      /[“"].+?[”"]/g,
    )) {
      if (
        !texts.some((text) =>
          normalizeWords(text).includes(normalizeWords(quotation)),
        )
      ) {
        misquotations.push(`${key}: ${quotation}`);
      }
    }
  }

  assert.deepEqual(misquotations, []);
});
