import {SPACING} from '../../styles/metrics.js';
import {splitIntoRuns} from './textRuns.js';

// A block is a paragraph, a line of poetry or a verse on its own line:
// `{style, indent, marginTop, headings, segments, characterCount}`.
// A segment is the part of one verse that lies in one block.

// The width of a verse number and its spaces, in characters of body text.
const VERSE_NUMBER_CHARACTER_COUNT = 3;
const MARGIN_BY_STYLE = {paragraph: SPACING.md, verse: SPACING.sm, line: 3};

function createBlock({style, indent = 0, stanza = false, headings = []}) {
  return {
    style,
    indent,
    marginTop: stanza ? SPACING.lg : MARGIN_BY_STYLE[style],
    headings,
    segments: [],
    characterCount: 0,
  };
}

function appendSegment(block, {verse, location}, start, end) {
  const trimmedEnd = verse.text.slice(0, end).trimEnd().length;
  const isVerseStart = start === 0;
  const startOffset = block.characterCount;
  block.characterCount +=
    trimmedEnd - start + (isVerseStart ? VERSE_NUMBER_CHARACTER_COUNT : 0);
  block.segments.push({
    verseNumber: verse.n,
    label: verse.lastN ? `${verse.n}-${verse.lastN}` : String(verse.n),
    location,
    runs: splitIntoRuns(verse.text, verse.italics, start, trimmedEnd),
    isVerseStart,
    isVerseEnd: end === verse.text.length,
    startOffset,
    endOffset: block.characterCount,
  });
}

/** Converts a chapter record to blocks. Each `location` is in standard numbering. */
export function buildChapterBlocks({book, chapter, verses}, numbering) {
  const blocks = [];
  for (const verse of verses) {
    const location = numbering.getStandardLocation({
      book,
      chapter,
      verse: verse.n,
    });
    const blockStarts = verse.blocks ?? [];
    const getStart = (index) => blockStarts[index]?.start ?? verse.text.length;

    if (getStart(0) > 0) {
      if (blocks.length === 0) {
        blocks.push(createBlock({style: 'paragraph'}));
      }
      appendSegment(blocks.at(-1), {verse, location}, 0, getStart(0));
    }
    blockStarts.forEach((blockStart, index) => {
      const block = createBlock(blockStart);
      appendSegment(
        block,
        {verse, location},
        getStart(index),
        getStart(index + 1),
      );
      blocks.push(block);
    });
  }
  blocks[0].marginTop = SPACING.lg;
  return blocks;
}

/** Returns `record` with exactly one block per verse, keeping its headings. */
export function separateVerses(record) {
  const verses = record.verses.map((verse) => {
    const headings = verse.blocks?.flatMap((block) => block.headings ?? []);
    return {...verse, blocks: [{start: 0, style: 'verse', headings}]};
  });
  return {...record, verses};
}
