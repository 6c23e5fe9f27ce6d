import moment from 'moment-timezone';
import {formatList} from '../text.js';
import {CellError} from './cells.js';

const DAY_FORMAT = 'YYYY-MM-DD';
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

function parseDay(text, formats) {
  const normalizedText = text
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\b0(?=\d\b)/g, '')
    .replace(/[-–/.,\s\p{Cf}]+/gu, ' ')
    .trim();
  const date = moment.utc(normalizedText, formats, true);
  return date.isValid() ? date.format(DAY_FORMAT) : null;
}

/** Returns the day, or null, that `cellText` means in each of DATE_ORDERS. */
function parseReadings(cellText) {
  const text = cellText
    .trim()
    .slice(0, MAX_DATE_LENGTH)
    .replace(TIME_SUFFIX_PATTERN, '');
  // Dotted dates put the day first wherever they are used.
  const day = parseDay(text, [
    ...UNAMBIGUOUS_FORMATS,
    ...(text.includes('.') ? DAY_FIRST_FORMATS : []),
  ]);
  return {
    dayFirst: day ?? parseDay(text, DAY_FIRST_FORMATS),
    monthFirst: day ?? parseDay(text, MONTH_FIRST_FORMATS),
  };
}

/** Returns the one order that fits all valid dates in `readings`, or else both. */
function listPossibleOrders(readings) {
  const validReadings = readings.filter(
    ({dayFirst, monthFirst}) => dayFirst || monthFirst,
  );
  const orders = DATE_ORDERS.filter((order) =>
    validReadings.every((reading) => reading[order]),
  );
  return orders.length === 1 ? orders : DATE_ORDERS;
}

function describeUnreadableDay(text, possibleDays) {
  if (possibleDays.length > 1) {
    const names = possibleDays.map((day) =>
      moment.utc(day).format('D MMMM YYYY'),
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
export function createDayReader(columnCells) {
  const texts = new Set(
    columnCells.filter((cell) => !(cell instanceof Date)).map(String),
  );
  const readingsByText = new Map(
    [...texts].map((text) => [text, parseReadings(text)]),
  );
  const orders = listPossibleOrders([...readingsByText.values()]);

  return function readDay(cell) {
    if (cell instanceof Date) {
      return moment.utc(cell).format(DAY_FORMAT);
    }
    const readings = readingsByText.get(String(cell));
    const days = [...new Set(orders.flatMap((order) => readings[order] ?? []))];
    if (days.length !== 1) {
      throw new CellError(describeUnreadableDay(String(cell), days));
    }
    return days[0];
  };
}
