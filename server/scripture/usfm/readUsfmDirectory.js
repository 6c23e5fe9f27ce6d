import {isUtf8} from 'node:buffer';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {identifyBook} from './bookCodes.js';
import {convertBook} from './convertBook.js';
import {ImportError} from './importError.js';

const USFM_FILE_PATTERN = /^[^.].*\.u?sfm$/i;

async function listUsfmFiles(directory) {
  const entries = await readdir(directory).catch((error) => {
    throw new ImportError(
      `Cannot read the directory ${directory} (${error.code}).`,
    );
  });
  const fileNames = entries
    .filter((name) => USFM_FILE_PATTERN.test(name))
    .sort();
  if (fileNames.length === 0) {
    throw new ImportError(`${directory} has no .usfm or .sfm files.`);
  }
  return fileNames;
}

async function readUsfmFile(filePath) {
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Error('the file is not UTF-8 text');
  }
  const usfm = new TextDecoder().decode(bytes);
  if (usfm.match(/\\id\s/g)?.length > 1) {
    throw new Error('the file has several \\id lines; use one file per book');
  }
  const book = identifyBook(path.basename(filePath), usfm);
  return {book, chapters: book ? convertBook(book, usfm) : []};
}

/** Returns the chapter records of `directory`, and calls `report(line)` with progress. */
export async function readUsfmDirectory(directory, report) {
  const fileNames = await listUsfmFiles(directory);
  const fileNameByBook = new Map();
  const allChapters = [];

  for (const [index, fileName] of fileNames.entries()) {
    const prefix = `[${index + 1}/${fileNames.length}] ${fileName}:`;
    const {book, chapters} = await readUsfmFile(
      path.join(directory, fileName),
    ).catch((error) => {
      throw new ImportError(`Cannot import ${fileName}: ${error.message}`);
    });
    if (chapters.length === 0) {
      report(
        `${prefix} skipped, ${book ? 'no verses' : 'not one of the 66 books'}`,
      );
      continue;
    }
    if (fileNameByBook.has(book)) {
      throw new ImportError(
        `${fileNameByBook.get(book)} and ${fileName} both hold ${book.name}.`,
      );
    }
    fileNameByBook.set(book, fileName);

    const keptChapters = chapters.filter(
      ({chapter}) => chapter >= 1 && chapter <= book.chapterCount,
    );
    allChapters.push(...keptChapters);
    report(
      `${prefix} ${book.name}, ${keptChapters.flatMap(({verses}) => verses).length} verses`,
    );
    for (const {chapter} of chapters.filter(
      (record) => !keptChapters.includes(record),
    )) {
      report(
        `${prefix} skipped chapter ${chapter}, since ${book.name} ends at chapter ${book.chapterCount}`,
      );
    }
  }
  if (allChapters.length === 0) {
    throw new ImportError(
      `${directory} has no verses from any of the 66 books.`,
    );
  }
  return allChapters;
}
