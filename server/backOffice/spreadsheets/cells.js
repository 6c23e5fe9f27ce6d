import {createMatchKey, formatList, normalizeLine} from '../text.js';
import {unescapeText} from './cellEscaping.js';
import {MAX_CELL_LENGTH} from './limits.js';

// A cell is a string or, from a workbook, also a number, boolean, Date or null.

const FORMULA_ERROR_PATTERN = /^#(?:N\/A|NAME\?|[A-Z]+!|DIV\/0!|#+)$/;
// NUL, a lone surrogate, the replacement character, or UTF-8 read as Windows-1252.
const ENCODING_ERROR_PATTERN = /[\0\p{Cs}\ufffd]|â€|Ã[\u00a1-\u00bf]/u;

/** A cell that cannot be read. Editors see `message`. */
export class CellError extends Error {}

export function readText(cell) {
  if (cell instanceof Date) {
    throw new CellError(
      'The spreadsheet turned this into a date. Format the column as Text and type it again.',
    );
  }
  if (String(cell).length > MAX_CELL_LENGTH) {
    throw new CellError('This cell holds far too much text. Shorten it.');
  }
  const text = normalizeLine(String(cell ?? ''));
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new CellError(`This cell holds the spreadsheet error ${text}.`);
  }
  if (ENCODING_ERROR_PATTERN.test(text)) {
    throw new CellError('Some letters here are garbled. Type them again.');
  }
  return unescapeText(text);
}

/**
 * Returns a reader for the keys of `labels`, which also accepts each label and
 * each key of `aliases`. It returns undefined for a blank cell.
 */
export function createChoiceReader(labels, {aliases = {}, expected} = {}) {
  const valuesByKey = new Map(
    [
      ...Object.keys(labels).map((value) => [value, value]),
      ...Object.entries(labels).map(([value, label]) => [label, value]),
      ...Object.entries(aliases),
    ].map(([text, value]) => [createMatchKey(text), value]),
  );
  const choices = expected ?? formatList(Object.values(labels), 'disjunction');

  return function readChoice(cell) {
    const text = readText(cell);
    // The sign and decimal point of a number matter, unlike other punctuation.
    const isNumber = /^-?[\d.]+$/.test(text);
    const value = valuesByKey.get(
      isNumber ? String(Number(text)) : createMatchKey(text),
    );
    if (text && value === undefined) {
      throw new CellError(`Use ${choices}.`);
    }
    return value;
  };
}

export const readBoolean = createChoiceReader(
  {},
  {
    expected: 'True or False (Yes, No, 1 and 0 work too)',
    aliases: Object.fromEntries([
      ...['true', 't', 'yes', 'y', '1'].map((text) => [text, true]),
      ...['false', 'f', 'no', 'n', '0'].map((text) => [text, false]),
    ]),
  },
);
