import {createBookBuilder} from '../sources/bookBuilder.js';
import {getPsalmHeadingKind} from '../sources/psalmHeadings.js';
import {parseBlocks} from './parseBlocks.js';
import {resolveScopes} from './resolveScopes.js';

const HEADING_KIND_BY_MARKER = {
  ms: 'section',
  s: 'section',
  sp: 'speaker',
  qa: 'letter',
};
const IGNORED_BLOCK_MARKERS = new Set(['r', 'mr', 'sr', 'sd', 'cl', 'cd']);
const LINE_MARKERS = new Set(['q', 'qm', 'qc', 'qr', 'qd', 'li', 'lim', 'tr']);
const INDENTED_PARAGRAPH_MARKERS = new Set([
  'pi',
  'mi',
  'pm',
  'pmo',
  'pmc',
  'pmr',
  'pc',
]);
const MAX_INDENT = 3;

function getIndent({marker, level}) {
  if (marker === 'qr') {
    return MAX_INDENT;
  }
  if (LINE_MARKERS.has(marker)) {
    return Math.min(level - 1, MAX_INDENT);
  }
  return INDENTED_PARAGRAPH_MARKERS.has(marker)
    ? Math.min(level, MAX_INDENT)
    : 0;
}

function getBlockText({tokens}) {
  return tokens.map(({text}) => text).join('');
}

/**
 * A `\d` block is a title unless it holds a verse number, or closes its chapter
 * as in Habakkuk 3:19. In both of those cases it is verse text.
 */
function isTitleBlock(block, textBlocks) {
  const index = textBlocks.indexOf(block);
  const {chapter, verses} = block.tokens.at(-1);
  const opensVerse =
    verses !== null && verses !== textBlocks[index - 1]?.tokens.at(-1).verses;
  const closesChapter = chapter !== textBlocks[index + 1]?.tokens[0].chapter;
  return !opensVerse && !closesChapter;
}

function getHeadingKind(block, textBlocks) {
  if (block.marker === 'd' && isTitleBlock(block, textBlocks)) {
    return getPsalmHeadingKind(getBlockText(block));
  }
  return HEADING_KIND_BY_MARKER[block.marker] ?? null;
}

function addTextBlock(builder, block) {
  const chapterTokens = block.tokens.filter(({chapter}) => chapter !== null);
  // Text before verse 1, or numbered as verse 0, is the chapter's title.
  builder.addHeading(
    'title',
    getBlockText({tokens: chapterTokens.filter(({verses}) => !verses?.[0])}),
  );
  builder.startBlock(
    LINE_MARKERS.has(block.marker) ? 'line' : 'paragraph',
    getIndent(block),
  );
  let currentVerses = null;
  for (const {text, isItalic, chapter, verses} of chapterTokens.filter(
    (token) => token.verses?.[0],
  )) {
    if (verses !== currentVerses) {
      builder.startVerse(chapter, ...verses);
      currentVerses = verses;
    }
    builder.addText(text, {isItalic});
  }
}

/** Converts the USFM of `book`, a BOOKS entry, to chapter records. */
export function convertBook(book, usfm) {
  const builder = createBookBuilder(book.name);
  const blocks = resolveScopes(parseBlocks(book, usfm)).filter(
    ({marker}) => !IGNORED_BLOCK_MARKERS.has(marker),
  );
  const textBlocks = blocks.filter(
    ({marker, tokens}) => tokens.length > 0 && !HEADING_KIND_BY_MARKER[marker],
  );

  for (const block of blocks) {
    if (block.marker === 'b') {
      builder.startStanza();
    }
    if (block.tokens.length === 0) {
      continue;
    }
    const headingKind = getHeadingKind(block, textBlocks);
    if (headingKind) {
      builder.addHeading(headingKind, getBlockText(block));
    } else {
      addTextBlock(builder, block);
    }
  }
  return builder.buildChapters();
}
