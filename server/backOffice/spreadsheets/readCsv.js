import {isUtf8} from 'node:buffer';
import Papa from 'papaparse';
import {findHeader, isBlankCell} from './header.js';
import {
  createFileError,
  createTooManyRowsError,
  MAX_DATA_ROW_COUNT,
  MAX_LEADING_ROW_COUNT,
  MAX_ROW_NUMBER,
} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_COUNT = MAX_LEADING_ROW_COUNT + MAX_DATA_ROW_COUNT;
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/** Returns up to `maxRowCount` non-empty rows of `text`. */
function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({data: cells, errors}, parser) {
      if (rowNumber > MAX_ROW_NUMBER) {
        throw createTooManyRowsError();
      }
      rowNumber += 1;
      if (!cells.every(isBlankCell)) {
        rows.push({rowNumber, cells, hasQuoteError: errors.length > 0});
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

// Papa Parse guesses from the first rows' lengths, which title rows mislead.
function findDelimiter(text, columns) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const matchCounts = DELIMITERS.map((delimiter) => {
    const rows = parseRows(sample, delimiter, MAX_LEADING_ROW_COUNT);
    return findHeader(rows, columns)?.matchCount ?? 0;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

/** Returns the non-empty rows of a CSV file whose header names `columns`. */
export function readCsv(bytes, columns) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(
      'This file isn’t an .xlsx workbook or UTF-8 text, so we can’t read it safely. In Excel, choose File › Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”, with no password.',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const rows = parseRows(text, findDelimiter(text, columns), MAX_ROW_COUNT + 1);
  if (rows.length > MAX_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  const malformedRow = rows.find(({hasQuoteError}) => hasQuoteError);
  if (malformedRow) {
    throw createFileError(
      `Row ${malformedRow.rowNumber} has a stray quotation mark ("), so we can’t tell where its cells end. Correct it, or save the file again from your spreadsheet program.`,
    );
  }
  return rows;
}
