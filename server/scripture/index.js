import {createCitationChecker} from './citations/index.js';
import {loadBundledTranslations} from './loadBundledTranslations.js';
import {createLookupRoutes} from './lookupRoutes.js';
import {createReadingRoutes} from './readingRoutes.js';
import {searchTranslation} from './search/searchTranslation.js';
import {createTranslationStore} from './translationStore.js';
import {parseTypedReference} from './typedReference.js';

const DEFAULT_RESULT_LIMIT = 50;

export function createScriptureFeature(context) {
  const store = createTranslationStore(context);

  /** Returns `[{chapter, verse, text}]`, or null unless both ends of `passage` exist. */
  async function getPassage(translationId, passage) {
    const translation = await store.findTranslation(translationId);
    return translation?.getPassage(passage) ?? null;
  }

  /** Returns the best matches for `query`, as `[{book, chapter, verse, text, matches}]`. */
  async function searchVerses({
    translation: translationId,
    query,
    limit = DEFAULT_RESULT_LIMIT,
  }) {
    const translation = await store.findTranslation(translationId);
    return translation
      ? (await searchTranslation(translation, {query, limit})).items
      : [];
  }

  return {
    // The search route must precede the book route, whose `:book` also matches "search".
    routes: [...createLookupRoutes(store), ...createReadingRoutes(store)],
    loadContent: () => loadBundledTranslations(context.db),
    listTranslations: store.listTranslations,
    hasTranslation: store.hasTranslation,
    hasVerse: store.hasVerse,
    getPassage,
    parseTypedReference,
    searchVerses,
    checkCitations: createCitationChecker(store),
  };
}
