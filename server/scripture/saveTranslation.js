import {createHash} from 'node:crypto';

import {eq} from 'drizzle-orm';

import {detectMovedVerses} from './movedVerses.js';
import {chapters, translations} from './tables.js';
import {createTranslationText, sortChapters} from './translationText.js';

const REVISION_LENGTH = 12;

function computeRevision(copyright, chapterRecords) {
  const hash = createHash('sha256').update(copyright);
  for (const record of chapterRecords) {
    hash.update(JSON.stringify(record));
  }
  return hash.digest('hex').slice(0, REVISION_LENGTH);
}

export async function isTranslationSaved(db, id) {
  return (await db.$count(translations, eq(translations.id, id))) > 0;
}

/** Creates or replaces translation `id` in one transaction. */
export async function saveTranslation(
  db,
  {id, name, copyright},
  chapterRecords,
) {
  const sortedChapters = sortChapters(chapterRecords);
  const details = {
    name,
    copyright,
    revision: computeRevision(copyright, sortedChapters),
    books: [...new Set(sortedChapters.map(({book}) => book))],
    movedVerses: detectMovedVerses(createTranslationText(sortedChapters)),
  };
  await db.transaction(async (transaction) => {
    await transaction
      .insert(translations)
      .values({id, ...details})
      .onConflictDoUpdate({target: translations.id, set: details});
    await transaction.delete(chapters).where(eq(chapters.translationId, id));
    // One statement per book, since the driver holds several copies of each.
    for (const book of details.books) {
      const rows = sortedChapters
        .filter((record) => record.book === book)
        .map((record) => ({translationId: id, ...record}));
      await transaction.insert(chapters).values(rows);
    }
  });
}
