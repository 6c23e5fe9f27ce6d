import {createValidationError} from '../../http/errors.js';
import {formatNumber} from '../text.js';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_DATA_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_CELL_LENGTH = 6000;
// Excel's row limit, up to which a saved sheet can hold empty rows.
export const MAX_ROW_NUMBER = 1_048_576;
// The header row must be among this many non-empty rows at the top of a sheet.
export const MAX_LEADING_ROW_COUNT = 30;

export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB. Split it into smaller files.';

export function createFileError(message) {
  return createValidationError({file: message});
}

export function createTooManyRowsError() {
  return createFileError(
    `This file has more than ${formatNumber(MAX_DATA_ROW_COUNT)} rows. Split it into smaller files.`,
  );
}
