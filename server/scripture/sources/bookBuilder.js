import {splitLongParagraphs} from './longParagraphs.js';

// Excludes U+00A0, which keeps nested quotation marks on one line.
const BREAKING_WHITESPACE_PATTERN = /[ \t\r\n]+/g;

function collapseWhitespace(text) {
  return text.replace(BREAKING_WHITESPACE_PATTERN, ' ');
}

function addItalicRange(verse, start, end) {
  verse.italics ??= [];
  const previousRange = verse.italics.at(-1);
  if (
    previousRange &&
    verse.text.slice(previousRange[1], start).trim() === ''
  ) {
    previousRange[1] = end;
  } else {
    verse.italics.push([start, end]);
  }
}

/**
 * Collects one book's text and layout, in reading order, into chapter records.
 * A block or heading attaches to the next text added, so empty blocks and empty
 * verses leave nothing behind. docs/scripture.md describes the output format.
 */
export function createBookBuilder(book) {
  const versesByChapter = new Map();
  let verse = null;
  let block = {style: 'paragraph'};
  let isBlockPending = true;
  let isStanzaPending = false;
  let isSpacePending = false;
  let pendingHeadings = [];

  /** Selects the verse that receives text. `lastN` ends a bridge such as 2-3. */
  function startVerse(chapter, n, lastN = n) {
    if (!versesByChapter.has(chapter)) {
      versesByChapter.set(chapter, new Map());
      isBlockPending = true;
    }
    const verses = versesByChapter.get(chapter);
    if (!verses.has(n)) {
      verses.set(n, {n, ...(lastN > n && {lastN}), text: ''});
    }
    verse = verses.get(n);
    isSpacePending = true;
  }

  function startBlock(style, indent = 0) {
    block = {style, ...(indent > 0 && {indent})};
    isBlockPending = true;
    isSpacePending = true;
  }

  function startStanza() {
    isStanzaPending = true;
  }

  function addHeading(kind, text) {
    if (text.trim() !== '') {
      pendingHeadings.push({kind, text: collapseWhitespace(text).trim()});
      isBlockPending = true;
    }
  }

  function attachPendingBlock() {
    verse.blocks ??= [];
    verse.blocks.push({
      start: verse.text.length,
      ...block,
      ...(isStanzaPending && block.style === 'line' && {stanza: true}),
      ...(pendingHeadings.length > 0 && {headings: pendingHeadings}),
    });
    isBlockPending = false;
    isStanzaPending = false;
    pendingHeadings = [];
  }

  function addText(sourceText, {isItalic = false} = {}) {
    const text = collapseWhitespace(sourceText);
    const content = text.trim();
    if (content === '') {
      isSpacePending ||= text !== '';
      return;
    }
    if (verse.text !== '' && (isSpacePending || text !== text.trimStart())) {
      verse.text += ' ';
    }
    if (isBlockPending) {
      attachPendingBlock();
    }
    const start = verse.text.length;
    verse.text += content;
    if (isItalic) {
      addItalicRange(verse, start, verse.text.length);
    }
    isSpacePending = text !== text.trimEnd();
  }

  function buildChapters() {
    return [...versesByChapter]
      .map(([chapter, verses]) => ({
        book,
        chapter,
        verses: splitLongParagraphs(
          [...verses.values()].filter(({text}) => text !== ''),
        ),
      }))
      .filter(({verses}) => verses.length > 0);
  }

  return {
    startVerse,
    startBlock,
    startStanza,
    addHeading,
    addText,
    buildChapters,
  };
}
