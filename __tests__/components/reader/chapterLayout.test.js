import {
  buildChapterBlocks,
  separateVerses,
} from '../../../logic/reader/chapterBlocks.js';
import {
  countInitialBlocks,
  findClosestVerseNumber,
  findVerseAtOffset,
  listVerseBounds,
} from '../../../logic/reader/verseGeometry.js';
import {createVerseNumbering} from '../../../logic/reader/verseNumbering.js';

const PARAGRAPH_START = [{start: 0, style: 'paragraph'}];
const COUPLET = {
  n: 1,
  text: 'first line; second line',
  blocks: [
    {start: 0, style: 'line', headings: [{kind: 'title', text: 'A Psalm'}]},
    {start: 12, style: 'line', indent: 1},
  ],
};

function buildBlocks(verses) {
  return buildChapterBlocks(
    {book: 'Psalms', chapter: 1, verses},
    createVerseNumbering(),
  );
}

function listSegmentTexts(blocks) {
  return blocks.map(({segments}) =>
    segments.map(({runs}) => runs.map(({text}) => text).join('')),
  );
}

test('a verse without blocks continues the paragraph', () => {
  const blocks = buildBlocks([
    {n: 1, text: 'One.', blocks: PARAGRAPH_START},
    {n: 2, text: 'Two.'},
  ]);

  expect(listSegmentTexts(blocks)).toEqual([['One.', 'Two.']]);
});

test('each line of poetry is a block', () => {
  expect(listSegmentTexts(buildBlocks([COUPLET]))).toEqual([
    ['first line;'],
    ['second line'],
  ]);
});

test('text before a mid-verse block stays in the previous block', () => {
  const blocks = buildBlocks([
    {n: 1, text: 'One.', blocks: PARAGRAPH_START},
    {n: 2, text: 'He said, Sing.', blocks: [{start: 9, style: 'line'}]},
  ]);

  expect(listSegmentTexts(blocks)).toEqual([['One.', 'He said,'], ['Sing.']]);
});

test('an italic range continues across a line break', () => {
  const blocks = buildBlocks([{...COUPLET, italics: [[6, 18]]}]);

  const italicRuns = blocks
    .flatMap(({segments}) => segments[0].runs)
    .filter((run) => run.isInRange);
  expect(italicRuns.map((run) => run.text)).toEqual(['line;', 'second']);
});

test('a bridged verse is labelled with its range', () => {
  const [block] = buildBlocks([
    {n: 2, lastN: 3, text: 'Two.', blocks: PARAGRAPH_START},
  ]);

  expect(block.segments[0].label).toBe('2-3');
});

test('separateVerses joins the lines of a verse under its heading', () => {
  const blocks = buildBlocks(separateVerses({verses: [COUPLET]}).verses);

  expect(listSegmentTexts(blocks)).toEqual([[COUPLET.text]]);
  expect(blocks[0].headings).toEqual(COUPLET.blocks[0].headings);
});

test('a verse halfway through a paragraph starts on its middle line', () => {
  const text = 'x'.repeat(100);
  const blocks = buildBlocks([
    {n: 1, text, blocks: PARAGRAPH_START},
    {n: 2, text},
  ]);

  expect(
    listVerseBounds(blocks, [{headingHeight: 4, textHeight: 150}], 30),
  ).toEqual([
    {verseNumber: 1, top: 20, bottom: 110},
    {verseNumber: 2, top: 80, bottom: 170},
  ]);
});

test.each([
  [-40, 1],
  [69, 1],
  [70, 2],
])('offset %i is in verse %i', (offset, expected) => {
  const bounds = [
    {verseNumber: 1, top: 10},
    {verseNumber: 2, top: 70},
  ];

  expect(findVerseAtOffset(bounds, offset)).toBe(expected);
});

test('an omitted verse resolves to the verse before it', () => {
  expect(findClosestVerseNumber({verses: [{n: 36}, {n: 38}]}, 37)).toBe(36);
});

test('the first render ends one viewport below the opening verse', () => {
  const blocks = buildBlocks(
    Array.from({length: 100}, (_, index) => ({
      n: index + 1,
      text: 'Short.',
      blocks: PARAGRAPH_START,
    })),
  );
  const viewport = {width: 390, height: 300, fontSize: 18, lineHeight: 30};

  expect(countInitialBlocks(blocks, 21, viewport)).toBe(28);
});
