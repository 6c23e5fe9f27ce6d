import {BOOKS} from '@threefold/rules/books.js';
import {compareVerses, parseReference} from '@threefold/rules/references.js';

import {createBookBuilder} from './bookBuilder.js';
import {readPackageData} from './packageData.js';

// The source has no poetry lines, so these books are set one verse per line.
const POETRY_BOOKS = new Set([
  'Job',
  'Psalms',
  'Proverbs',
  'Song of Solomon',
  'Lamentations',
]);
const LAST_PARAGRAPH_MARK = {book: 'Acts', chapter: 20, verse: 36};

function parseVerseKey(key) {
  return parseReference(key.replace("Solomon's Song", 'Song of Solomon'));
}

/** Maps a verse key to the Psalm title or acrostic letter that precedes it. */
function collectPsalmHeadings(layoutRows) {
  const headingByKey = new Map();
  layoutRows.forEach(([type, key], index) => {
    if (type === 'VERSE' && key.startsWith('Psalms ')) {
      const [previousType, previousText] = layoutRows[index - 1];
      if (previousType === 'TXT') {
        headingByKey.set(key, previousText.replace(/[[\]]/g, ''));
      }
    }
  });
  return headingByKey;
}

function addVerse(builder, location, sourceText, heading) {
  builder.startVerse(location.chapter, location.verse);
  if (heading && location.chapter === 119) {
    builder.addHeading('letter', heading.replace('.', ''));
  } else if (heading) {
    builder.addHeading('title', heading);
  }
  if (
    POETRY_BOOKS.has(location.book) ||
    compareVerses(location, LAST_PARAGRAPH_MARK) >= 0
  ) {
    builder.startBlock('verse');
  } else if (sourceText.startsWith('#')) {
    builder.startBlock('paragraph');
  }
  // Brackets enclose supplied words, so the odd-indexed parts are italic.
  sourceText
    .replace('#', '')
    .split(/[[\]]/)
    .forEach((part, index) =>
      builder.addText(part, {isItalic: index % 2 === 1}),
    );
}

async function readChapters() {
  const textByKey = await readPackageData('kjv/json/verses-1769.json');
  const headingByKey = collectPsalmHeadings(
    await readPackageData('kjv/json/layout-1769.json'),
  );
  const builders = new Map(
    BOOKS.map(({name}) => [name, createBookBuilder(name)]),
  );
  for (const [key, sourceText] of Object.entries(textByKey)) {
    const location = parseVerseKey(key);
    addVerse(
      builders.get(location.book),
      location,
      sourceText,
      headingByKey.get(key),
    );
  }
  return [...builders.values()].flatMap((builder) => builder.buildChapters());
}

export const KING_JAMES_VERSION = {
  id: 'KJV',
  name: 'King James Version',
  copyright:
    'Public domain. In the United Kingdom, rights are vested in the Crown.',
  readChapters,
};
