import {isTranslationSaved, saveTranslation} from './saveTranslation.js';
import {KING_JAMES_VERSION} from './sources/kingJamesVersion.js';
import {WORLD_ENGLISH_BIBLE} from './sources/worldEnglishBible.js';

/** Saves each bundled translation that the database lacks. */
export async function loadBundledTranslations(db) {
  for (const translation of [KING_JAMES_VERSION, WORLD_ENGLISH_BIBLE]) {
    if (!(await isTranslationSaved(db, translation.id))) {
      await saveTranslation(db, translation, await translation.readChapters());
    }
  }
}
