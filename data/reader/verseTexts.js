import {formatReference} from '@threefold/rules/references.js';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {getChapterKey, readCachedChapter} from './chapterCache.js';

// Both functions return a Map of reference to text. The text is null where
// `translation` omits the verse.

/** A location whose chapter is not cached has no entry. */
export async function readCachedVerseTexts(store, translation, locations) {
  const recordsByKey = new Map();
  const texts = new Map();
  for (const location of locations) {
    const chapterId = {...location, translation};
    const key = getChapterKey(chapterId);
    if (!recordsByKey.has(key)) {
      recordsByKey.set(key, await readCachedChapter(store, chapterId));
    }
    const record = recordsByKey.get(key);
    if (record) {
      const verse = findVerse(record, location.verse);
      texts.set(formatReference(location), verse?.text ?? null);
    }
  }
  return texts;
}

export async function fetchVerseTexts(api, translation, locations) {
  const {items} = await api.post(`/scripture/${translation}/passages`, {
    references: locations.map(formatReference),
  });
  return new Map(
    items.map(({reference, verses}) => [reference, verses[0]?.text ?? null]),
  );
}
