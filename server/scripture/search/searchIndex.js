import {setImmediate} from 'node:timers/promises';

import {findBook} from '@threefold/rules/books.js';

import {createIndexBuilder, groupTerms} from './positionalIndex.js';
import {getStem} from './stems.js';
import {splitHyphenatedWords, splitWords} from './words.js';

const indexPromiseByTranslation = new WeakMap();

// Yields between steps so that other requests are served during the build.
async function buildSearchIndex(translation) {
  const verses = [];
  const indexBuilder = createIndexBuilder();
  const partsByCompound = new Map();
  for (const {book, chapter, verses: chapterVerses} of translation.chapters) {
    for (const {n, text} of chapterVerses) {
      verses.push({book, chapter, verse: n, text});
      indexBuilder.addVerse(splitWords(text));
      for (const parts of splitHyphenatedWords(text)) {
        partsByCompound.set(parts.join(''), parts);
      }
    }
    if (chapter === 1) {
      await setImmediate();
    }
  }
  const words = indexBuilder.buildIndex();
  await setImmediate();
  const stemByWord = new Map(
    [...words.keys()].map((word) => [word, getStem(word)]),
  );
  await setImmediate();

  return {
    verses,
    oldTestamentVerseCount: verses.filter(
      ({book}) => findBook(book).testament === 'old',
    ).length,
    words,
    stems: groupTerms(words, (word) => stemByWord.get(word)),
    stemByWord,
    partsByCompound,
  };
}

/** Returns the search index of a loaded `translation`, building it on first use. */
export function getSearchIndex(translation) {
  if (!indexPromiseByTranslation.has(translation)) {
    indexPromiseByTranslation.set(translation, buildSearchIndex(translation));
  }
  return indexPromiseByTranslation.get(translation);
}
