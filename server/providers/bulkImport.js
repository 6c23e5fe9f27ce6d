import {applyBulkEdit} from '../db/bulkEdit.js';
import {providers} from './tables.js';

/** Saves `getChangedRows(storedProviders)` in one transaction. */
export function importProviders(db, getChangedRows) {
  return applyBulkEdit(db, providers, (storedProviders) =>
    // PostgreSQL generates `position`, and refuses a value for it.
    getChangedRows(storedProviders).map((row) => ({
      ...row,
      position: undefined,
    })),
  );
}
