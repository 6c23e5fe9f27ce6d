import {formatReference} from '@threefold/rules/references.js';

import {parseTypedReference} from '../typedReference.js';
import {findMatchRanges} from './matchRanges.js';
import {findPhrase} from './positionalIndex.js';
import {parseQuery} from './query.js';
import {rankVerses} from './ranking.js';
import {getSearchIndex} from './searchIndex.js';
import {splitWords} from './words.js';

// Matches the tail of "John 3:16, 18", which is searched as "John 3:16-18".
const VERSE_LIST_PATTERN = /(:\d+)(?:-\d+)?(?:, ?(?:\d+-)?(\d+))+$/;

function searchByReference(translation, passage, {offset, limit}) {
  const verses = translation.listVerses(passage);
  const lastVerse = verses.at(-1);
  const foundPassage =
    lastVerse && passage.verse !== null && !translation.getPassage(passage)
      ? {...passage, endChapter: lastVerse.chapter, endVerse: lastVerse.verse}
      : passage;
  return {
    items: verses
      .slice(offset, offset + limit)
      .map((verse) => ({book: passage.book, ...verse, matches: []})),
    total: verses.length,
    reference: formatReference(foundPassage),
  };
}

async function searchByWords(translation, query, options) {
  const searchIndex = await getSearchIndex(translation);
  const alternatives = parseQuery(query, searchIndex.partsByCompound);
  const {verseIndexes, total} = rankVerses(searchIndex, alternatives, options);
  const items = verseIndexes.map(translation.readVerseAt).map((verse) => ({
    ...verse,
    matches: findMatchRanges(verse.text, alternatives, searchIndex.stemByWord),
  }));
  return {items, total, reference: null};
}

/** Returns `{items, total, reference}`. `testament` does not filter a reference. */
export async function searchTranslation(
  translation,
  {query, testament, offset = 0, limit},
) {
  const passage = parseTypedReference(
    query.replace(VERSE_LIST_PATTERN, '$1-$2'),
  );
  return passage
    ? searchByReference(translation, passage, {offset, limit})
    : searchByWords(translation, query, {testament, offset, limit});
}

/** Returns up to `limit` verses that have the words of `phrase` consecutively. */
export async function searchExactPhrase(translation, phrase, limit) {
  const words = splitWords(phrase);
  if (words.length === 0) {
    return [];
  }
  const searchIndex = await getSearchIndex(translation);
  return Array.from(
    findPhrase(searchIndex.words, words).subarray(0, limit),
    (verseIndex) => ({
      translation: translation.id,
      ...translation.readVerseAt(verseIndex),
    }),
  );
}
