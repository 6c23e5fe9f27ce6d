import assert from 'node:assert/strict';
import {test} from 'node:test';

import {findBook} from '@threefold/rules/books.js';

import {identifyBook} from '../../../server/scripture/usfm/bookCodes.js';
import {convertBook} from '../../../server/scripture/usfm/convertBook.js';

function convertVerses(...lines) {
  return convertBook(
    findBook('Psalms'),
    ['\\id PSA', '\\c 1', ...lines].join('\r\n'),
  )[0].verses;
}

function getTexts(verses) {
  return verses.map(({text}) => text);
}

test('notes and character markup are removed from the text', () => {
  const verses = convertVerses(
    '\\p',
    '\\v 1 \\wj Come\\wj*\\f + \\ft Or go\\f*, \\w all|strong="G1"\\w* // of you.\\x + \\xt John 1:1\\x*',
  );
  assert.deepEqual(getTexts(verses), ['Come, all of you.']);
});

test('supplied words become an italic range', () => {
  assert.deepEqual(
    convertVerses('\\p', '\\v 1 Light \\add is very\\add* good.')[0].italics,
    [[6, 13]],
  );
});

test('the divine name is capitalised', () => {
  assert.deepEqual(
    getTexts(convertVerses('\\p', '\\v 1 The \\nd Lord\\nd* reigns.')),
    ['The LORD reigns.'],
  );
});

test('poetry keeps its lines, indents and stanzas', () => {
  assert.deepEqual(
    convertVerses('\\q1', '\\v 1 One', '\\q2 two', '\\b', '\\q1 three')[0]
      .blocks,
    [
      {start: 0, style: 'line'},
      {start: 4, style: 'line', indent: 1},
      {start: 8, style: 'line', stanza: true},
    ],
  );
});

test('a section heading and a title attach to verse 1', () => {
  const [verse] = convertVerses(
    '\\s1 Morning',
    '\\r (John 1)',
    '\\d A song.',
    '\\q1',
    '\\v 1 One',
  );
  assert.deepEqual(verse.blocks[0].headings, [
    {kind: 'section', text: 'Morning'},
    {kind: 'title', text: 'A song.'},
  ]);
});

for (const marker of ['d', 'qa']) {
  test(`an acrostic letter in \\${marker} attaches to the next verse`, () => {
    const verses = convertVerses(
      '\\q1',
      '\\v 8 Eight',
      `\\${marker} BETH`,
      '\\q1',
      '\\v 9 Nine',
    );
    assert.deepEqual(getTexts(verses), ['Eight', 'Nine']);
    assert.deepEqual(verses[1].blocks[0].headings, [
      {kind: 'letter', text: 'BETH'},
    ]);
  });
}

test('a verse that follows a heading without a paragraph marker is kept', () => {
  const verses = convertVerses(
    '\\s1 Morning',
    '\\r (John 1)',
    '\\v 1 One',
    '\\s1 Night \\v 2 Two',
  );
  assert.deepEqual(getTexts(verses), ['One', 'Two']);
});

test('a musical direction that closes a chapter stays in its last verse', () => {
  const verses = convertVerses(
    '\\q1',
    '\\v 1 One.',
    '\\d With strings.',
    '\\c 2',
    '\\p',
    '\\v 1 Two.',
  );
  assert.deepEqual(getTexts(verses), ['One. With strings.']);
});

test('a verse with only a footnote is omitted', () => {
  const verses = convertVerses(
    '\\p',
    '\\v 1 One',
    '\\v 2 \\f + \\ft Omitted\\f*',
    '\\v 3 Three',
  );
  assert.deepEqual(
    verses.map(({n}) => n),
    [1, 3],
  );
});

test('bridged verses are one record', () => {
  assert.deepEqual(convertVerses('\\p', '\\v 1 One', '\\v 2-3 Both')[1], {
    n: 2,
    lastN: 3,
    text: 'Both',
  });
});

test('verse segments are joined', () => {
  assert.deepEqual(
    getTexts(convertVerses('\\p', '\\v 1a One', '\\v 1b more')),
    ['One more'],
  );
});

for (const [source, fileName, usfm] of [
  ['\\id', 'book.usfm', '\\id ECC Sample'],
  ['\\h', 'book.usfm', '\\h Ecclesiastes\r\n\\c 1'],
  ['its file name', '21ECCTST.usfm', '\\h The Preacher'],
]) {
  test(`a book is identified by ${source}`, () => {
    assert.equal(identifyBook(fileName, usfm).name, 'Ecclesiastes');
  });
}

test('a file named JUDGES is not taken for the book code JUD', () => {
  assert.equal(identifyBook('JUDGES.usfm', '\\c 1'), null);
});
