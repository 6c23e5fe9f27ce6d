import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {CellError} from './cells.js';
import {
  assertValidHeader,
  findHeader,
  getColumnLetter,
  isBlankCell,
} from './header.js';
import {
  createFileError,
  createTooManyRowsError,
  MAX_DATA_ROW_COUNT,
} from './limits.js';
import {readCsv} from './readCsv.js';
import {isWorkbook, readWorkbook} from './readWorkbook.js';

export const MAX_PROBLEM_COUNT = 200;
// Members' requests are served between batches of this many rows.
const ROWS_PER_BATCH = 250;

/** Sets `readCell` on each column whose reader depends on all of its cells. */
function bindCellReaders(header, dataRows) {
  const cellColumns = header.cellColumns.map((column, index) => {
    if (!column?.createCellReader) {
      return column;
    }
    const columnCells = dataRows.map(({cells}) => cells[index]);
    return {...column, readCell: column.createCellReader(columnCells)};
  });
  return {...header, cellColumns};
}

function readCells(row, header) {
  const values = {};
  const errors = {};
  header.cellColumns.forEach((column, index) => {
    if (column?.isRequired && isBlankCell(row.cells[index])) {
      errors[column.name] = 'This cell is empty.';
    } else if (column) {
      try {
        values[column.name] = column.readCell(row.cells[index]);
      } catch (error) {
        if (!(error instanceof CellError)) {
          throw error;
        }
        errors[column.name] = error.message;
      }
    }
  });
  return {values, errors};
}

/** Returns `{values, messagesByIndex}`, with a message for each faulty cell. */
async function readRow(row, header, validateValues) {
  // An unquoted delimiter shifts the later cells, so none of them can be trusted.
  const unlabelledIndex = row.cells.findIndex(
    (cell, index) =>
      index > 0 && !isBlankCell(cell) && isBlankCell(header.cells[index]),
  );
  if (unlabelledIndex !== -1) {
    const message =
      'This column has no heading. Check that the row’s cells haven’t shifted, or give the column a heading.';
    return {messagesByIndex: {[unlabelledIndex]: message}};
  }
  const cells = readCells(row, header);
  const {values, errors} = await validateValues(cells.values);
  const entries = Object.entries({...errors, ...cells.errors}).map(
    ([name, message]) => [
      header.cellColumns.findIndex((column) => column?.name === name),
      message,
    ],
  );
  return {values, messagesByIndex: Object.fromEntries(entries)};
}

function listDataRows(rows, header) {
  const isRepeatedHeader = ({cells}) =>
    header.cells.every((heading, index) => heading === cells[index]);
  const dataRows = rows.filter(
    (row) => row.rowNumber > header.rowNumber && !isRepeatedHeader(row),
  );
  if (dataRows.length === 0) {
    throw createFileError('This file has headings but no rows under them.');
  }
  if (dataRows.length > MAX_DATA_ROW_COUNT) {
    throw createTooManyRowsError();
  }
  return dataRows;
}

async function readTable(bytes, columns) {
  const readRows = isWorkbook(bytes) ? readWorkbook : readCsv;
  const rows = await readRows(bytes, columns);
  const header = findHeader(rows, columns);
  assertValidHeader(header, columns);
  const dataRows = listDataRows(rows, header);
  return {header: bindCellReaders(header, dataRows), dataRows};
}

/**
 * Reads a CSV or xlsx file by the columns of `sheet`. Returns `records`, each
 * `{rowNumber, values}`, with `problems` by cell and `ignoredHeadings`. It stops
 * at MAX_PROBLEM_COUNT problems, and throws a 400 if the file is unusable.
 */
export async function readRecords(sheet, bytes) {
  const {header, dataRows} = await readTable(bytes, sheet.columns);
  const validateValues = await sheet.createValidator();
  const records = [];
  const problems = [];
  for (const [rowIndex, row] of dataRows.entries()) {
    if (rowIndex % ROWS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
    const {rowNumber, cells} = row;
    const {values, messagesByIndex} = await readRow(
      row,
      header,
      validateValues,
    );
    const rowProblems = Object.entries(messagesByIndex).map(
      ([index, message]) => ({
        rowNumber,
        columnLetter: getColumnLetter(Number(index)),
        heading: header.cellColumns[index]?.heading,
        cellText:
          cells[index] instanceof Date ? '' : String(cells[index] ?? ''),
        message,
      }),
    );
    problems.push(...rowProblems);
    if (rowProblems.length === 0) {
      records.push({rowNumber, values});
    } else if (problems.length >= MAX_PROBLEM_COUNT) {
      break;
    }
  }
  const ignoredHeadings = header.cells
    .filter((cell, index) => !isBlankCell(cell) && !header.cellColumns[index])
    .map(String);
  return {records, problems, ignoredHeadings};
}
