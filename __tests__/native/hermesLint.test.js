import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {PROJECT_DIRECTORY} from '../support/nativeProject.js';

const eslint = new ESLint({cwd: PROJECT_DIRECTORY});
const EXPRESSIONS = [
  '[2, 1].toSorted()',
  'new Intl.Segmenter()',
  'structuredClone({})',
];

for (const filePath of ['rules/example.js', 'pages/Example.js']) {
  for (const expression of EXPRESSIONS) {
    test(`ESLint refuses ${expression} in ${filePath}`, async () => {
      const [{messages}] = await eslint.lintText(
        `export const value = ${expression};\n`,
        {filePath},
      );

      assert.ok(messages.some(({message}) => message.includes('Hermes')));
    });
  }
}
