import {isWinningEdit} from '@threefold/rules/annotations/lastWriteWins.js';
import {ignoreCacheWriteError} from '../store/errors.js';

const CHAPTER_KEY_PREFIX = 'annotations/chapters/';
const CURSORS_KEY = 'annotations/cursors';

function getChapterKey({book, chapter}) {
  return `${CHAPTER_KEY_PREFIX}${book}/${chapter}`;
}

function getVersionKey(kind, {verse}) {
  return `${kind}/${verse}`;
}

function isValidRow(row) {
  return (
    row instanceof Object &&
    Object.keys(row).length > 0 &&
    Object.values(row).every((version) => version?.book && version.updatedAt)
  );
}

async function readStoredState(cache) {
  const keys = await cache.listKeys(CHAPTER_KEY_PREFIX);
  const rows = await cache.readMany(keys);
  const rowsByKey = new Map(
    Object.entries(rows).filter(([, row]) => isValidRow(row)),
  );
  // Without cursors, the next pull restores whatever a corrupt row held.
  if (rowsByKey.size < keys.length) {
    await cache.remove(CURSORS_KEY);
  }
  return {rowsByKey, cursors: {...(await cache.read(CURSORS_KEY))}};
}

function createVersion(kind, serverRow) {
  const {book, chapter, verse, colour, text, editId, updatedAt} = serverRow;
  const isDeleted = serverRow.deletedAt !== null;
  return {
    kind,
    book,
    chapter,
    verse,
    colour,
    text,
    editId,
    updatedAt,
    isDeleted,
  };
}

/**
 * The server's version of each annotation, deletions included, with the pull
 * cursors. Storage has one row per chapter, so a change rewrites little.
 */
export async function loadAnnotationCache(cache) {
  const {rowsByKey, cursors} = await readStoredState(cache);
  // Rows stay here until stored, so a cursor is never stored ahead of its rows.
  const unsavedRows = new Map();

  function findVersion(kind, location) {
    const row = rowsByKey.get(getChapterKey(location));
    return row?.[getVersionKey(kind, location)] ?? null;
  }

  return {
    findVersion,
    listVersions: () =>
      [...rowsByKey.values()].flatMap((row) => Object.values(row)),
    getCursor: (kind) => cursors[kind],

    mergeServerRows(kind, serverRows, cursor = cursors[kind]) {
      for (const serverRow of serverRows) {
        if (isWinningEdit(serverRow, findVersion(kind, serverRow))) {
          const key = getChapterKey(serverRow);
          const row = {
            ...rowsByKey.get(key),
            [getVersionKey(kind, serverRow)]: createVersion(kind, serverRow),
          };
          rowsByKey.set(key, row);
          unsavedRows.set(key, row);
        }
      }
      cursors[kind] = cursor;
    },

    async saveChanges() {
      const rows = [...unsavedRows];
      try {
        await cache.writeMany({
          ...Object.fromEntries(rows),
          [CURSORS_KEY]: {...cursors},
        });
        rows
          .filter(([key, row]) => unsavedRows.get(key) === row)
          .forEach(([key]) => unsavedRows.delete(key));
      } catch (error) {
        ignoreCacheWriteError(error);
      }
    },
  };
}
