import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import {isEscapedText, UNSAFE_TEXT_PATTERN} from './cellEscaping.js';
import {formatCell} from './importPlan.js';

// Without it, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const TEXT_FORMAT = '@';
const DEFAULT_COLUMN_WIDTH = 18;
// Rows formatted as Text below the data keep the leading zeros of what is typed.
const BLANK_ROW_COUNT = 300;

function createTable(columns, rows) {
  return [
    columns.map(({heading}) => heading),
    ...rows.map((row) => columns.map((column) => formatCell(column, row))),
  ];
}

function writeCsv(columns, rows) {
  const text = Papa.unparse(createTable(columns, rows), {
    escapeFormulae: UNSAFE_TEXT_PATTERN,
    quotes: true,
  });
  return BYTE_ORDER_MARK + text;
}

// A text cell never runs, so only text that an import would unescape is escaped.
function createTextCell(text) {
  const value = isEscapedText(text) ? `'${text}` : text;
  return {value, type: String, format: TEXT_FORMAT};
}

function writeWorkbook(columns, rows) {
  const [headings, ...dataRows] = createTable(columns, rows);
  const blankRows = Array(BLANK_ROW_COUNT).fill(columns.map(() => ''));
  const sheetData = [
    headings.map((value) => ({value, fontWeight: 'bold'})),
    ...[...dataRows, ...blankRows].map((texts) => texts.map(createTextCell)),
  ];
  return writeExcelFile(sheetData, {
    columns: columns.map(({width = DEFAULT_COLUMN_WIDTH}) => ({width})),
    stickyRowsCount: 1,
  }).toBuffer();
}

export const FILE_WRITERS = {csv: writeCsv, xlsx: writeWorkbook};
