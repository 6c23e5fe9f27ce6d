import {setImmediate} from 'node:timers/promises';

import {findBook} from '@threefold/rules/books.js';

import {createPositionalIndex} from './positionalIndex.js';
import {getStem} from './stems.js';
import {assignTermId} from './termIds.js';
import {splitHyphenatedWords, splitWords} from './words.js';

const CHAPTERS_PER_STEP = 20;

const indexPromiseByTranslation = new WeakMap();

async function tokenizeTranslation(translation) {
  const idByWord = new Map();
  const wordIdsByVerse = [];
  const partsByCompound = new Map();
  for (const [chapterIndex, chapter] of translation.chapters.entries()) {
    for (const {text} of translation.readVerses(chapter)) {
      wordIdsByVerse.push(
        splitWords(text).map((word) => assignTermId(idByWord, word)),
      );
      for (const parts of splitHyphenatedWords(text)) {
        partsByCompound.set(parts.join(''), parts);
      }
    }
    if (chapterIndex % CHAPTERS_PER_STEP === 0) {
      await setImmediate();
    }
  }
  return {vocabulary: [...idByWord.keys()], wordIdsByVerse, partsByCompound};
}

// Yields between steps so that other requests are served during the build.
async function buildSearchIndex(translation) {
  const {vocabulary, wordIdsByVerse, partsByCompound} =
    await tokenizeTranslation(translation);
  const words = createPositionalIndex(wordIdsByVerse, vocabulary);
  await setImmediate();
  const stemByWord = new Map(vocabulary.map((word) => [word, getStem(word)]));
  await setImmediate();
  const stems = createPositionalIndex(wordIdsByVerse, [...stemByWord.values()]);
  const lastOldTestamentChapter = translation.chapters.findLast(
    ({book}) => findBook(book).testament === 'old',
  );

  return {
    verseCount: wordIdsByVerse.length,
    oldTestamentVerseCount: lastOldTestamentChapter?.endIndex ?? 0,
    words,
    stems,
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
