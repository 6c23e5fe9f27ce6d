import {createMatchKey, formatList} from '../text.js';
import {
  createFileError,
  MAX_COLUMN_COUNT,
  MAX_LEADING_ROW_COUNT,
} from './limits.js';

const MIN_HEADING_COUNT = 2;
const ALPHABET_LENGTH = 26;

// A row is `{rowNumber, cells}`, numbered from 1 as in a spreadsheet program.

export function isBlankCell(cell) {
  return String(cell ?? '').trim() === '';
}

export function getColumnLetter(index) {
  const letter = String.fromCharCode(65 + (index % ALPHABET_LENGTH));
  const prefixIndex = Math.floor(index / ALPHABET_LENGTH) - 1;
  return prefixIndex < 0 ? letter : getColumnLetter(prefixIndex) + letter;
}

/** Returns, for each of `cells`, the column that it names, or undefined. */
function matchColumns(cells, columns) {
  const columnsByKey = new Map(
    columns.flatMap((column) =>
      [column.heading, column.name, ...(column.aliases ?? [])].map((name) => [
        createMatchKey(name),
        column,
      ]),
    ),
  );
  // A remark such as "(optional)" is not part of the heading.
  return cells.map((cell) =>
    columnsByKey.get(createMatchKey(String(cell ?? '').split('(')[0])),
  );
}

/** Returns the leading row that names the most `columns`, or null. */
export function findHeader(rows, columns) {
  const candidates = rows.slice(0, MAX_LEADING_ROW_COUNT).map((row) => {
    const cells = row.cells.slice(0, MAX_COLUMN_COUNT);
    const cellColumns = matchColumns(cells, columns);
    const matchCount = new Set(cellColumns.filter(Boolean)).size;
    return {...row, cells, cellColumns, matchCount};
  });
  const [best] = candidates.sort(
    (first, second) => second.matchCount - first.matchCount,
  );
  return best?.matchCount >= MIN_HEADING_COUNT ? best : null;
}

/** Throws unless `header` has each required column, and no column twice. */
export function assertValidHeader(header, columns) {
  const cellColumns = header?.cellColumns ?? [];
  const missingHeadings = columns
    .filter((column) => column.isRequired && !cellColumns.includes(column))
    .map(({heading}) => `“${heading}”`);
  if (missingHeadings.length > 0) {
    throw createFileError(
      header
        ? `The headings in row ${header.rowNumber} are missing ${formatList(missingHeadings)}.`
        : `We can’t find the headings. The top row should have ${formatList(missingHeadings)}.`,
    );
  }
  for (const column of columns) {
    const firstIndex = cellColumns.indexOf(column);
    const lastIndex = cellColumns.lastIndexOf(column);
    if (firstIndex !== lastIndex) {
      throw createFileError(
        `Columns ${getColumnLetter(firstIndex)} and ${getColumnLetter(lastIndex)} could both be “${column.heading}”. Remove or rename one of them.`,
      );
    }
  }
}
