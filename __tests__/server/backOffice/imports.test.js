import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import Papa from 'papaparse';
import {MAX_FILE_BYTES} from '../../../server/backOffice/spreadsheets/limits.js';
import {signInNewEditor} from '../../support/backOfficeClient.js';
import {
  createProviderFields,
  createQuestionFields,
} from '../../support/backOfficeContent.js';
import {startTestServer} from '../../support/testServer.js';

const HEADER = 'Category;Statement;Answer;Reference';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

const listQuestions = () => server.features.trivia.listQuestions();
const countQuestions = async () => (await listQuestions()).length;

function createLines(count) {
  return Array.from(
    {length: count},
    (_, index) =>
      `People;Sample ${randomUUID()};${index % 2 ? 'TRUE' : 'FALSE'};Ruth 2:3`,
  );
}

function createExcelCsv(lines, header = HEADER) {
  return `\ufeff${[header, ...lines].join('\r\n')}\r\n`;
}

async function addFormulaLikeContent() {
  for (const prefix of ['=1+1', '+1', '-1', '@A1', "'=1", "'Tis", '"a";b,']) {
    const text = `${prefix} ${randomUUID()}`;
    await editor.post('/trivia/new', createQuestionFields({statement: text}));
    await editor.post(
      '/providers/new',
      createProviderFields({name: text, phone: '+354 555 0100'}),
    );
  }
}

test('of 200 rows from Excel, three bad ones are named and none is imported', async () => {
  const initialCount = await countQuestions();
  const lines = createLines(200);
  lines[8] = 'Animals;First bad row;TRUE;Ruth 2:3';
  lines[98] = 'People;Second bad row;Perhaps;Ruth 2:3';
  lines[198] = 'People;Third bad row;TRUE;Hezekiah 3:4';
  const response = await editor.uploadFile('trivia', createExcelCsv(lines));
  await editor.confirmImport('trivia', response);
  assert.deepEqual(response.text.match(/Row \d+ \w · \w+/g), [
    'Row 10 A · Category',
    'Row 100 C · Answer',
    'Row 200 D · Reference',
  ]);
  assert.equal(await countQuestions(), initialCount);
});

test('importing a file again adds no duplicates', async () => {
  const initialCount = await countQuestions();
  const file = createExcelCsv(createLines(200));
  await editor.importFile('trivia', file);
  assert.match(
    (await editor.uploadFile('trivia', file)).text,
    /0 new 0 to change 200 already here/,
  );
  assert.equal(await countQuestions(), initialCount + 200);
});

test('a preview imports nothing', async () => {
  const initialCount = await countQuestions();
  const {text} = await editor.uploadFile(
    'trivia',
    createExcelCsv(createLines(2)),
  );
  assert.match(text, /2 new/);
  assert.equal(await countQuestions(), initialCount);
});

test('concurrent imports of one file add its rows once', async () => {
  const initialCount = await countQuestions();
  const other = await signInNewEditor(server);
  const file = createExcelCsv(createLines(600));
  const preview = await editor.uploadFile('trivia', file);
  const otherPreview = await other.uploadFile('trivia', file);
  await Promise.all([
    editor.confirmImport('trivia', preview),
    other.confirmImport('trivia', otherPreview),
  ]);
  assert.equal(await countQuestions(), initialCount + 600);
});

test('a row that repeats another is named', async () => {
  const [line] = createLines(1);
  const {text} = await editor.uploadFile(
    'trivia',
    createExcelCsv([line, line]),
  );
  assert.match(text, /Row 3 .*same question as row 2/);
});

test('a row with an ID changes its question and keeps the absent columns', async () => {
  const [{id, explanation}] = await listQuestions();
  await editor.importFile(
    'trivia',
    createExcelCsv([`People;Reworded;Yes;Ruth 2:3;${id}`], `${HEADER};ID`),
  );
  const question = await server.features.trivia.getQuestion(id);
  assert.deepEqual(
    [question.statement, question.explanation],
    ['Reworded', explanation],
  );
});

test('two rows with one ID are refused', async () => {
  const [{id}] = await listQuestions();
  const lines = createLines(2).map((line) => `${line};${id}`);
  const {text} = await editor.uploadFile(
    'trivia',
    createExcelCsv(lines, `${HEADER};ID`),
  );
  assert.match(text, /Empty the ID cell/);
});

test('importing a retired question again leaves it retired', async () => {
  await editor.importFile(
    'trivia',
    createExcelCsv(['People;Withdrawn;1;Ruth 2:3;Yes'], `${HEADER};Retired`),
  );
  await editor.importFile(
    'trivia',
    createExcelCsv(['People;Withdrawn;0;Ruth 2:3']),
  );
  const question = (await listQuestions()).find(
    ({statement}) => statement === 'Withdrawn',
  );
  assert.ok(question.retiredAt);
});

test('an edit made after the preview stops the import', async () => {
  const [{id}] = await listQuestions();
  const preview = await editor.uploadFile(
    'trivia',
    createExcelCsv([`${createLines(1)[0]};${id}`], `${HEADER};ID`),
  );
  const fields = createQuestionFields();
  await editor.submitForm(`/trivia/${id}`, fields);
  assert.equal((await editor.confirmImport('trivia', preview)).status, 409);
  assert.equal(
    (await server.features.trivia.getQuestion(id)).statement,
    fields.statement,
  );
});

test('a second import of a help line changes its number', async () => {
  const createFile = (phone) =>
    createExcelCsv(
      [`Iceland;Hjálparsími;Hotline;${phone};2025-01-31;example.org`],
      'Country;Name;Kind;Phone;verifiedAt;Source',
    );
  await editor.importFile('providers', createFile('0100'));
  await editor.importFile('providers', createFile('0199'));
  const providers = await server.features.providers.listProviders({
    country: 'IS',
  });
  assert.deepEqual(
    providers
      .filter(({name}) => name === 'Hjálparsími')
      .map(({phone}) => phone),
    ['0199'],
  );
});

test('a file past the size limit is refused', async () => {
  const {text} = await editor.uploadFile(
    'trivia',
    Buffer.alloc(MAX_FILE_BYTES + 1, 'a'),
  );
  assert.match(text, /larger than 5 MB/);
});

for (const kind of ['trivia', 'providers']) {
  for (const extension of ['csv', 'xlsx']) {
    test(`the ${extension} export of ${kind} imports again unchanged`, async () => {
      await addFormulaLikeContent();
      const {bytes} = await editor.get(`/${kind}/export.${extension}`);
      assert.match(
        (await editor.uploadFile(kind, bytes)).text,
        /nothing to import/,
      );
    });
  }

  test(`no cell in the CSV export of ${kind} starts a formula`, async () => {
    await addFormulaLikeContent();
    const {bytes} = await editor.get(`/${kind}/export.csv`);
    const cells = Papa.parse(bytes.toString()).data.flat();
    assert.ok(cells.some((cell) => cell.startsWith("'=1+1")));
    assert.deepEqual(
      cells.filter((cell) => /^[=+\-@]/.test(cell)),
      [],
    );
  });
}
