// Like yauzl, the universal build reads a ZIP file through its central directory.
import readExcelFile from 'read-excel-file/universal';
import {HttpError} from '../../http/errors.js';
import {formatList} from '../text.js';
import {findHeader, isBlankCell} from './header.js';
import {createFileError} from './limits.js';
import {assertReadableWorkbook} from './workbookScan.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

export function isWorkbook(bytes) {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function readWorksheets(bytes) {
  try {
    await assertReadableWorkbook(bytes);
    return await readExcelFile(bytes);
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : createFileError(
          'This file is damaged or isn’t an Excel workbook. Open it in your spreadsheet program and save it as .xlsx.',
        );
  }
}

/** Returns the non-empty rows of the one worksheet whose header names `columns`. */
export async function readWorkbook(bytes, columns) {
  const worksheets = (await readWorksheets(bytes))
    .map(({sheet: name, data}) => ({
      name,
      rows: data.flatMap((cells, index) =>
        cells.every(isBlankCell) ? [] : {rowNumber: index + 1, cells},
      ),
    }))
    .filter(({rows}) => findHeader(rows, columns));
  if (worksheets.length > 1) {
    const names = worksheets.map(({name}) => `“${name}”`);
    throw createFileError(
      `The sheets ${formatList(names)} each have rows to import. Put the rows on one sheet, or save each sheet as its own file.`,
    );
  }
  return worksheets[0]?.rows ?? [];
}
