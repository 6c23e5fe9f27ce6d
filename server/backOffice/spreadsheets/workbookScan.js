import {text as readText} from 'node:stream/consumers';
import yauzl from 'yauzl';
import {
  createFileError,
  createTooManyRowsError,
  MAX_DATA_ROW_COUNT,
  MAX_LEADING_ROW_COUNT,
} from './limits.js';

const MAX_INFLATED_BYTES = 40 * 1024 * 1024;
const MAX_ENTRY_COUNT = 500;
const MAX_GRID_CELL_COUNT = 2_500_000;

const ROW_OR_CELL_TAG_PATTERN = /<(?:[\w.-]+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const ERROR_TYPE_ATTRIBUTE = ' t="e"';

function createOversizedError() {
  return createFileError(
    'This workbook is too large once opened. Copy only the rows that you need into a new workbook.',
  );
}

function getColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/**
 * Returns the number of cells that the reader would allocate. It fills the grid
 * up to the farthest value, so one cell at XFD1048576 would exhaust the memory.
 */
function scanWorksheet(xml) {
  const filledRowNumbers = new Set();
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const [, letters = '', digits = ''] = ADDRESS_PATTERN.exec(tag) ?? [];
    // The reader would return an error cell as an empty one.
    if (tag.includes(ERROR_TYPE_ATTRIBUTE)) {
      throw createFileError(
        `Cell ${letters}${digits} on one of the sheets holds an error such as #N/A. Correct it or empty it.`,
      );
    }
    const rowNumber = Number(digits);
    lastRow = Math.max(lastRow, rowNumber);
    if (letters && !tag.endsWith('/>')) {
      filledRowNumbers.add(rowNumber);
      lastFilledRow = Math.max(lastFilledRow, lastRow);
      lastFilledColumn = Math.max(lastFilledColumn, getColumnNumber(letters));
    }
    if (filledRowNumbers.size > MAX_LEADING_ROW_COUNT + MAX_DATA_ROW_COUNT) {
      throw createTooManyRowsError();
    }
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

/** Refuses a workbook that has an error cell, or would be too costly to parse. */
export async function assertReadableWorkbook(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createOversizedError();
  }
  let inflatedBytes = 0;
  let gridCellCount = 0;
  for await (const entry of archive.eachEntry()) {
    inflatedBytes += entry.uncompressedSize;
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      throw createOversizedError();
    }
    // yauzl fails the stream as soon as it exceeds the declared `uncompressedSize`.
    const xml = await readText(await archive.openReadStreamPromise(entry));
    gridCellCount += xml.includes('sheetData') ? scanWorksheet(xml) : 0;
    if (Number.isNaN(gridCellCount) || gridCellCount > MAX_GRID_CELL_COUNT) {
      throw createOversizedError();
    }
  }
}
