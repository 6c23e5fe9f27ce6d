import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);

/** Reads a package's JSON data file without retaining it in the module cache. */
export async function readPackageData(specifier) {
  return JSON.parse(await readFile(require.resolve(specifier), 'utf8'));
}
