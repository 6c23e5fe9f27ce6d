import {Proskomma} from 'proskomma-core';

import {getBookCode, ID_LINE_PATTERN} from './bookCodes.js';

const SEQUENCES_QUERY = `{
  documents {
    sequences {
      id
      type
      blocks { bs { payload } bg { subType payload } items { type subType payload } }
    }
  }
}`;
// Proskomma reads the letter of a verse segment ("\v 2a") as verse text.
const VERSE_SEGMENT_PATTERN = /(\\v\s+\d+)[a-z]?(?:(-\d+)[a-z]?)?(?=\s)/g;
// Proskomma reads a verse as part of a heading unless a paragraph marker precedes it.
const HEADING_BEFORE_VERSE_PATTERN =
  /^(\\(?:c|cd|cl|d|mr|ms|qa|r|rem|s|sd|sp|sr)\d?\b.*?\s+)(?=\\v\s)/gm;
const OPTIONAL_LINE_BREAK = '//';

function normalizeUsfm(book, usfm) {
  const body = usfm
    .replace(ID_LINE_PATTERN, '')
    .replace(VERSE_SEGMENT_PATTERN, '$1$2')
    .replace(HEADING_BEFORE_VERSE_PATTERN, '$1\\p\n')
    .replaceAll(OPTIONAL_LINE_BREAK, ' ');
  return `\\id ${getBookCode(book)}\n${body}`;
}

/** Splits a block scope such as "blockTag/q2" into its marker and level. */
function simplifyBlock({bs: blockScope, items}) {
  const [, marker, level] = /\/(\D*)(\d*)/.exec(blockScope.payload);
  return {marker, level: Number(level || 1), items};
}

/**
 * Returns a book's paragraph-level blocks in reading order, headings included,
 * as `{marker, level, items}` with Proskomma's items. Notes and introductions are
 * in other sequences, and so are omitted.
 */
export function parseBlocks(book, usfm) {
  const proskomma = new Proskomma();
  proskomma.importDocument(
    {lang: 'eng', abbr: 'import'},
    'usfm',
    normalizeUsfm(book, usfm),
  );
  const [{sequences}] = proskomma.gqlQuerySync(SEQUENCES_QUERY).data.documents;
  const sequenceById = new Map(
    sequences.map((sequence) => [sequence.id, sequence]),
  );

  return sequences
    .find(({type}) => type === 'main')
    .blocks.flatMap((block) => {
      const headingBlocks = block.bg
        .filter(({subType}) => subType === 'heading')
        .flatMap(({payload}) => sequenceById.get(payload)?.blocks ?? []);
      return [...headingBlocks, block];
    })
    .map(simplifyBlock);
}
