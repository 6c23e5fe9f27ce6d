import {readText} from './cells.js';

/** Links an exported row to its stored row. An unknown id is ignored. */
export const ID_COLUMN = {
  name: 'id',
  heading: 'ID',
  hint: 'Comes with a download. Leave it empty for a new row.',
  readCell: (cell) => readText(cell).toLowerCase(),
};
