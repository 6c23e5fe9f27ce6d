import moment from 'moment-timezone';
import {formatList} from '../text.js';
import {CellError} from './cells.js';

const DATE_FORMAT = 'YYYY-MM-DD';
const MAX_DATE_LENGTH = 50;
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d\d.*$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}$/;
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  ...['MMM', 'MMMM'].flatMap((month) => [
    `D ${month} YYYY`,
    `D ${month} YY`,
    `${month} D YYYY`,
  ]),
];
const DAY_FIRST_FORMATS = ['D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = ['M D YYYY', 'M D YY'];
const DATE_ORDERS = ['dayFirst', 'monthFirst'];

function parseDate(text, formats) {
  const normalizedText = text
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\b0(?=\d\b)/g, '')
    .replace(/[-–/.,\s\p{Cf}]+/gu, ' ')
    .trim();
  const date = moment.utc(normalizedText, formats, true);
  return date.isValid() ? date.format(DATE_FORMAT) : null;
}

/** Returns the date, or null, that `cellText` means in each of DATE_ORDERS. */
function parseCandidates(cellText) {
  const text = cellText
    .trim()
    .slice(0, MAX_DATE_LENGTH)
    .replace(TIME_SUFFIX_PATTERN, '');
  // Dotted dates put the day first wherever they are used.
  const date = parseDate(text, [
    ...UNAMBIGUOUS_FORMATS,
    ...(text.includes('.') ? DAY_FIRST_FORMATS : []),
  ]);
  return {
    dayFirst: date ?? parseDate(text, DAY_FIRST_FORMATS),
    monthFirst: date ?? parseDate(text, MONTH_FIRST_FORMATS),
  };
}

/** Returns the one order that fits all valid dates in `candidates`, or else both. */
function listPossibleOrders(candidates) {
  const validCandidates = candidates.filter(
    ({dayFirst, monthFirst}) => dayFirst || monthFirst,
  );
  const orders = DATE_ORDERS.filter((order) =>
    validCandidates.every((candidate) => candidate[order]),
  );
  return orders.length === 1 ? orders : DATE_ORDERS;
}

function describeInvalidDate(text, possibleDates) {
  if (possibleDates.length > 1) {
    const names = possibleDates.map((date) =>
      moment.utc(date).format('D MMMM YYYY'),
    );
    return `This could be ${formatList(names, 'disjunction')}. Write the month as a word, or upload the file as .xlsx with real date cells.`;
  }
  return SERIAL_NUMBER_PATTERN.test(text)
    ? 'The spreadsheet shows this date as a number. Format the column as Date.'
    : 'Write a date such as 2027-01-31 or 31 January 2027.';
}

/**
 * Returns a reader that converts any of `columnCells` to YYYY-MM-DD. It refuses
 * 04/03/2026 unless another cell, such as 31/01/2026, settles the order.
 */
export function createDateReader(columnCells) {
  const texts = new Set(
    columnCells.filter((cell) => !(cell instanceof Date)).map(String),
  );
  const candidatesByText = new Map(
    [...texts].map((text) => [text, parseCandidates(text)]),
  );
  const orders = listPossibleOrders([...candidatesByText.values()]);

  return function readDate(cell) {
    if (cell instanceof Date) {
      return moment.utc(cell).format(DATE_FORMAT);
    }
    const candidates = candidatesByText.get(String(cell));
    const dates = [
      ...new Set(orders.flatMap((order) => candidates[order] ?? [])),
    ];
    if (dates.length !== 1) {
      throw new CellError(describeInvalidDate(String(cell), dates));
    }
    return dates[0];
  };
}
