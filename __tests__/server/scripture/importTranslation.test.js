import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';

import {formatReference} from '@threefold/rules/references.js';
import {mapVerse} from '@threefold/rules/scripture/versification.js';

import {REVISION_CHECK_INTERVAL_MS} from '../../../server/scripture/translationStore.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
});
after(() => server.close());

const COMMAND_PATH = path.resolve(
  import.meta.dirname,
  '../../../server/commands/importTranslation.js',
);

function createUsfm(bookCode, verseNumbers, word = 'Sample') {
  return [
    `\\id ${bookCode}`,
    '\\c 1',
    '\\p',
    ...verseNumbers.map((n) => `\\v ${n} ${word} ${n}.`),
  ].join('\n');
}

/** Runs the command on a directory of `files`, and returns `{exitCode, stdout, stderr}`. */
async function runImport(id, files, extraArguments = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'threefold-usfm-'));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), content);
  }
  const commandArguments = [
    COMMAND_PATH,
    directory,
    '--id',
    id,
    '--name',
    'Test Bible',
    '--copyright',
    '© Test',
    ...extraArguments,
  ];
  const result = await new Promise((resolve) => {
    execFile(
      process.execPath,
      commandArguments,
      {env: {...process.env, DATABASE_URL: server.databaseUrl}},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
  await rm(directory, {recursive: true});
  return result;
}

describe('after an import by another process', () => {
  let output;

  before(async () => {
    await member.get('/scripture/TST/3 John/1');
    const result = await runImport('tst', {
      'front.usfm': '\\id FRT\n\\ip A preface.',
      'john.SFM': `\uFEFF${createUsfm('3JN', [1, 2, 3, 4, 6, 7, 8, 9, 10, 11, '12-13', 14, 15])}`,
      'psalms.usfm': '\\id PSA\n\\c 151\n\\p\n\\v 1 Additional.',
      'tobit.usfm': createUsfm('TOB', [1]),
    });
    assert.equal(result.exitCode, 0, result.stderr);
    output = result.stdout;
  });

  test('the running server serves it with its copyright line', async () => {
    const {body} = await member.get('/scripture/TST/3 John/1');
    assert.deepEqual(
      [body.copyright, body.verses[0].text],
      ['© Test', 'Sample 1.'],
    );
  });

  test('it is listed with only the books that it has', async () => {
    const {body} = await member.get('/scripture/translations');
    assert.deepEqual(body.items.find(({id}) => id === 'TST').books, ['3 John']);
  });

  test('it can be searched', async () => {
    assert.equal(
      (await member.get('/scripture/TST/search?q=samples')).body.total,
      13,
    );
  });

  test('movedVerses maps its split verse to the bundled translations', async () => {
    const {items} = (await member.get('/scripture/translations')).body;
    const source = items.find(({id}) => id === 'TST');
    const locations = items.map((target) =>
      mapVerse({book: '3 John', chapter: 1, verse: 15}, source, target),
    );
    assert.deepEqual(locations.map(formatReference), [
      '3 John 1:14',
      '3 John 1:14',
      '3 John 1:15',
    ]);
  });

  test('skipped material is reported', () => {
    assert.match(output, /front\.usfm: skipped/);
    assert.match(output, /tobit\.usfm: skipped/);
    assert.match(output, /psalms\.usfm: skipped chapter 151/);
  });

  test('missing verses are reported', () => {
    assert.match(output, /^Missing verses \(1\): 3 John 1:5$/m);
  });
});

test('the citation check accepts the words of an imported translation', async () => {
  const words = 'Lanterns of kindness shine along every harbour wall';
  const checkQuotation = () =>
    server.features.scripture.checkCitations(`Jude 1:2 says, “${words}”.`);
  assert.equal((await checkQuotation()).unverified, true);
  await runImport('QUO', {'jude.usfm': createUsfm('JUD', [2], words)});
  const {unverified, citations} = await checkQuotation();
  assert.deepEqual([unverified, citations], [false, ['Jude 1:2']]);
});

test('--replace changes the text that a running server has cached', async () => {
  await runImport('NEW', {'jude.usfm': createUsfm('JUD', [1], 'First')});
  await member.get('/scripture/NEW/Jude/1');
  await runImport('NEW', {'jude.usfm': createUsfm('JUD', [1], 'Second')}, [
    '--replace',
  ]);
  server.clock.advance(REVISION_CHECK_INTERVAL_MS);
  assert.equal(
    (await member.get('/scripture/NEW/Jude/1')).body.verses[0].text,
    'Second 1.',
  );
});

test('an existing translation is not replaced by default', async () => {
  const {exitCode, stderr} = await runImport('KJV', {
    'jude.usfm': createUsfm('JUD', [1]),
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /KJV already exists/);
});

for (const [description, files, expectedMessage] of [
  ['no USFM files', {'notes.txt': 'Text'}, /no \.usfm or \.sfm files/],
  [
    'two files for one book',
    {'a.usfm': createUsfm('JUD', [1]), 'b.usfm': createUsfm('JUD', [2])},
    /a\.usfm and b\.usfm both hold Jude/,
  ],
  [
    'a file that is not UTF-8',
    {
      'a.usfm': createUsfm('JUD', [1]),
      'b.usfm': Buffer.from(createUsfm('RUT', [1], 'Café'), 'latin1'),
    },
    /b\.usfm.*not UTF-8/,
  ],
]) {
  test(`a directory with ${description} imports nothing`, async () => {
    const {stderr} = await runImport('BAD', files);
    assert.match(stderr, expectedMessage);
    assert.equal(await server.features.scripture.hasTranslation('BAD'), false);
  });
}
