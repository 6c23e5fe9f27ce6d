import {formatReference} from '@threefold/rules/references.js';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {getChapterKey, readCachedChapter} from './chapterCache.js';

// Both functions return a Map of reference to text. The text is null where
// `translation` omits the verse.

function groupByChapter(translation, locations) {
  const locationsByKey = new Map();
  for (const location of locations) {
    const key = getChapterKey({...location, translation});
    locationsByKey.set(key, [...(locationsByKey.get(key) ?? []), location]);
  }
  return [...locationsByKey.values()];
}

/** A location whose chapter is not cached has no entry. */
export async function readCachedVerseTexts(store, translation, locations) {
  const texts = new Map();
  for (const group of groupByChapter(translation, locations)) {
    const record = await readCachedChapter(store, {...group[0], translation});
    if (!record) {
      continue;
    }
    for (const location of group) {
      texts.set(
        formatReference(location),
        findVerse(record, location.verse)?.text ?? null,
      );
    }
  }
  return texts;
}

/** Takes up to `PASSAGE_BATCH_MAX_REFERENCES` locations. */
export async function fetchVerseTexts(api, translation, locations) {
  const {items} = await api.post(`/scripture/${translation}/passages`, {
    references: locations.map(formatReference),
  });
  return new Map(
    items.map(({reference, verses}) => [reference, verses[0]?.text ?? null]),
  );
}
