import {chapterSchema} from '@threefold/rules/scripture/chapterSchema.js';

// A chapter id is `{translation, book, chapter}`. A chapter record is also one.

export function getChapterKey({translation, book, chapter}) {
  return `${translation}/${book}/${chapter}`;
}

/** Returns the cached record, or null. An invalid row is removed. */
export async function readCachedChapter(store, chapterId) {
  const key = getChapterKey(chapterId);
  const record = await store.chapters.read(key);
  if (record === null) {
    return null;
  }
  if (
    chapterSchema.safeParse(record).success &&
    getChapterKey(record) === key
  ) {
    return record;
  }
  await store.chapters.remove(key);
  return null;
}
