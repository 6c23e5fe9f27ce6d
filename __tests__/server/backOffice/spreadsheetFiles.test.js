import assert from 'node:assert/strict';
import {test} from 'node:test';
import {unzipSync, zipSync} from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import {
  readBoolean,
  readText,
} from '../../../server/backOffice/spreadsheets/cells.js';
import {MAX_DATA_ROW_COUNT} from '../../../server/backOffice/spreadsheets/limits.js';
import {readRecords} from '../../../server/backOffice/spreadsheets/readRecords.js';

const SHEET = {
  columns: [
    {
      name: 'statement',
      heading: 'Statement',
      isRequired: true,
      readCell: readText,
    },
    {
      name: 'isTrue',
      heading: 'Answer',
      isRequired: true,
      readCell: readBoolean,
    },
  ],
  createValidator: () => (values) => ({values, errors: {}}),
};
const HEADINGS = ['Statement', 'Answer'];
const TABLE = [HEADINGS, ['Noé, a sailor', true]];

const createWorkbook = (data) => writeExcelFile(data).toBuffer();

async function createWorkbookFromXml(rowsXml) {
  const files = unzipSync(await createWorkbook(TABLE));
  files['xl/worksheets/sheet1.xml'] = Buffer.from(
    `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
  return zipSync(files, {level: 1});
}

async function readFile(contents) {
  return readRecords(SHEET, Buffer.from(await contents));
}

for (const [name, contents] of Object.entries({
  'a BOM, semicolons and CRLF':
    '\ufeffStatement;Answer\r\nNoé, a sailor;TRUE\r\n',
  'tabs and CR': 'Statement\tAnswer\rNoé, a sailor\tYes',
  'a sep= line': 'sep=;\nStatement;Answer\nNoé, a sailor;1',
  'headings in another case and order':
    ' IS_TRUE ,statement (required)\ntrue,"Noé, a sailor"',
  'title and empty rows':
    'Quiz, spring, draft\n\n;\nStatement;Answer\n;\nNoé, a sailor;y\n\n',
  'a repeated header': 'Statement;Answer\nNoé, a sailor;T\nStatement;Answer',
  'decomposed accents and odd spaces':
    'Statement;Answer\n Noe\u0301,\u00a0a  sailor\u200b;True',
  'a workbook with a boolean cell': createWorkbook(TABLE),
  'a workbook with a cover sheet': createWorkbook([
    {sheet: 'Notes', data: [['Read me']]},
    {sheet: 'Quiz', data: TABLE},
  ]),
})) {
  test(`reads ${name}`, async () => {
    const {records, problems} = await readFile(contents);
    assert.deepEqual(problems, []);
    assert.deepEqual(
      records.map(({values}) => values),
      [{statement: 'Noé, a sailor', isTrue: true}],
    );
  });
}

test('row numbers count title rows, empty rows and multi-line cells as a spreadsheet does', async () => {
  const {problems} = await readFile(
    'Quiz\n\nStatement,Answer\n"A\nB",1\n\nC,maybe',
  );
  assert.deepEqual(
    problems.map(({columnLetter, rowNumber}) => columnLetter + rowNumber),
    ['B6'],
  );
});

test('a cell shifted by an unquoted delimiter is a problem', async () => {
  const {problems} = await readFile('Answer,Statement\n1,Noah, a sailor');
  assert.match(problems[0].message, /no heading/);
});

test('an unknown column is reported as ignored', async () => {
  const {ignoredHeadings} = await readFile('Statement,Answer,Author\nA,1,B');
  assert.deepEqual(ignoredHeadings, ['Author']);
});

test('reads exactly the maximum number of rows', async () => {
  const {records} = await readFile(
    `Statement,Answer\n${'A,1\n'.repeat(MAX_DATA_ROW_COUNT)}`,
  );
  assert.equal(records.length, MAX_DATA_ROW_COUNT);
});

for (const [name, createContents, expectedMessage] of [
  [
    'a workbook with an error cell',
    () =>
      createWorkbookFromXml('<row r="2"><c r="B2" t="e"><v>#N/A</v></c></row>'),
    /Cell B2 .* holds an error/,
  ],
  ['an empty file', () => '', /can’t find the headings/],
  ['a header without rows', () => 'Statement,Answer\n', /no rows/],
  [
    'a heading used twice',
    () => 'Statement,Answer,isTrue\nA,1,0',
    /Columns B and C/,
  ],
  [
    'an unclosed quotation mark',
    () => 'Statement,Answer\n"A,1\nB,0',
    /Row 2 has a stray/,
  ],
  [
    'Windows-1252 text',
    () => Buffer.from('Statement,Answer\nNoé,1', 'latin1'),
    /CSV UTF-8/,
  ],
  [
    'UTF-16 text',
    () => Buffer.from('Statement,Answer\nA,1', 'utf16le'),
    /CSV UTF-8/,
  ],
  [
    'one row too many',
    () => `Statement,Answer\n${'A,1\n'.repeat(MAX_DATA_ROW_COUNT + 1)}`,
    /more than 20,000 rows/,
  ],
  [
    'a truncated workbook',
    async () => (await createWorkbook(TABLE)).subarray(0, 500),
    /damaged/,
  ],
  [
    'two sheets of rows',
    () =>
      createWorkbook([
        {sheet: 'Old', data: TABLE},
        {sheet: 'New', data: TABLE},
      ]),
    /“Old” and “New”/,
  ],
  [
    'a workbook that inflates to 50 MB',
    () => createWorkbookFromXml(' '.repeat(50_000_000)),
    /too large once opened/,
  ],
  [
    'a workbook with a value in its last cell',
    () =>
      createWorkbookFromXml(
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
      ),
    /too large once opened/,
  ],
]) {
  test(`refuses ${name}`, async () => {
    await assert.rejects(readFile(createContents()), expectedMessage);
  });
}
