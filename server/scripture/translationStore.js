import {eq} from 'drizzle-orm';

import {chapters, translations} from './tables.js';
import {createTranslationText} from './translationText.js';

// The longest that a process serves a text after an import has replaced it.
export const REVISION_CHECK_INTERVAL_MS = 1000;

/** Reads translations from PostgreSQL and caches each text by its revision. */
export function createTranslationStore({db, clock}) {
  const cacheById = new Map();
  let recentList = {items: [], readAtMs: -Infinity};
  let pendingRefresh = null;

  async function listTranslations() {
    const readAtMs = clock.now();
    const {id, name, copyright, revision, books, movedVerses} = translations;
    const items = await db
      .select({id, name, copyright, revision, books, movedVerses})
      .from(translations)
      .orderBy(translations.sortOrder);
    recentList = {items, readAtMs};
    return items;
  }

  /** Requests that find the list expired share one query. */
  async function listRecentTranslations() {
    if (
      Math.abs(clock.now() - recentList.readAtMs) < REVISION_CHECK_INTERVAL_MS
    ) {
      return recentList.items;
    }
    pendingRefresh ??= listTranslations().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function findDetails(translationId) {
    const hasId = ({id}) => id === translationId;
    const recentDetails = (await listRecentTranslations()).find(hasId);
    return recentDetails ?? (await listTranslations()).find(hasId);
  }

  async function readTranslation(details) {
    const {book, chapter, verses} = chapters;
    const records = await db
      .select({book, chapter, verses})
      .from(chapters)
      .where(eq(chapters.translationId, details.id));
    return {...details, ...createTranslationText(records)};
  }

  function loadTranslation(details) {
    const {id, revision} = details;
    if (cacheById.get(id)?.revision !== revision) {
      const promise = readTranslation(details).catch((error) => {
        cacheById.delete(id);
        throw error;
      });
      cacheById.set(id, {revision, promise});
    }
    return cacheById.get(id).promise;
  }

  async function hasTranslation(translationId) {
    return (await findDetails(translationId)) !== undefined;
  }

  /** Returns a translation's details and text look-ups, or null. */
  async function findTranslation(translationId) {
    const details = await findDetails(translationId);
    return details ? loadTranslation(details) : null;
  }

  async function loadAllTranslations() {
    return Promise.all((await listTranslations()).map(loadTranslation));
  }

  async function isVerseInAny(detailsList, location) {
    for (const details of detailsList) {
      if ((await loadTranslation(details)).findVerse(location)) {
        return true;
      }
    }
    return false;
  }

  /** Returns whether any translation has `location`, a `{book, chapter, verse}`. */
  async function hasVerse(location) {
    return (
      (await isVerseInAny(await listRecentTranslations(), location)) ||
      isVerseInAny(await listTranslations(), location)
    );
  }

  return {
    listTranslations,
    hasTranslation,
    findTranslation,
    loadAllTranslations,
    hasVerse,
  };
}
