import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const RELATIVE_IMPORT = /from '(\.[^']+)'/g;

function listFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(
      (entry) => entry.isFile() && !entry.parentPath.includes('node_modules'),
    )
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function isLoader(file) {
  return (
    /load/i.test(path.basename(file)) ||
    readFileSync(file, 'utf8').includes('claimNewContent')
  );
}

/** Returns the content loaders and all that they import by relative path. */
function listLoaderFiles() {
  const files = new Set(listFiles('server').filter(isLoader));
  for (const file of files) {
    for (const [, specifier] of readFileSync(file, 'utf8').matchAll(
      RELATIVE_IMPORT,
    )) {
      files.add(path.resolve(path.dirname(file), specifier));
    }
  }
  return [...files];
}

/** Hashes every file that decides what a newly loaded database holds. */
export function computeTemplateHash() {
  const hash = createHash('sha256');
  const migrationFiles = listFiles('server/db/migrations');
  for (const file of [
    ...migrationFiles,
    ...listFiles('content'),
    ...listLoaderFiles(),
  ].sort()) {
    hash.update(path.relative(ROOT_DIRECTORY, file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}
