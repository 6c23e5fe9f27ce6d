import {isTranslationSaved, saveTranslation} from '../saveTranslation.js';
import {KING_JAMES_VERSION} from '../sources/kingJamesVersion.js';
import {createTranslationStore} from '../translationStore.js';
import {ImportError} from './importError.js';
import {listMissingBooks, listMissingVerses} from './missingVerses.js';
import {readUsfmDirectory} from './readUsfmDirectory.js';

function formatCountedList(label, items) {
  return `${label} (${items.length}): ${items.join(', ') || 'none'}`;
}

/** Imports the USFM files of `directory`, and calls `report(line)` with progress. */
export async function importTranslation(
  context,
  {directory, id, name, copyright, replace},
  report,
) {
  if (!replace && (await isTranslationSaved(context.db, id))) {
    throw new ImportError(
      `Translation ${id} already exists. Pass --replace to overwrite it.`,
    );
  }
  const chapters = await readUsfmDirectory(directory, report);
  await saveTranslation(context.db, {id, name, copyright}, chapters);

  const store = createTranslationStore(context);
  const translation = await store.findTranslation(id);
  const standard = await store.findTranslation(KING_JAMES_VERSION.id);
  const verseCount = chapters.flatMap(({verses}) => verses).length;
  report(
    `Imported ${name} (${id}): ${translation.books.length} books, ${verseCount} verses.`,
  );
  report(formatCountedList('Missing books', listMissingBooks(translation)));
  report(
    formatCountedList(
      'Missing verses',
      listMissingVerses(translation, standard),
    ),
  );
}
