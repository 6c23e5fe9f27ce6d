import {expect} from '@playwright/test';

export function getVerse(page, verseNumber, screen = 'reader') {
  return page.getByTestId(`${screen}.verse.${verseNumber}`);
}

/** Opens a chapter of a multi-chapter book through the Read tab's picker. */
export async function openChapter(page, book, chapter) {
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('reader.title').click();
  await page.getByTestId(`picker.book.${book}`).click();
  await page.getByTestId(`picker.chapter.${chapter}`).click();
  await expect(page.getByTestId('reader.title')).toContainText(
    `${book} ${chapter}`,
  );
}

export async function selectTranslation(page, translationId) {
  await page.getByTestId('reader.translation').click();
  await page.getByTestId(`translationSheet.${translationId}`).click();
  await expect(page.getByTestId('reader.copyright')).toContainText(
    translationId,
  );
}

export async function openNoteEditor(page, verseNumber) {
  await getVerse(page, verseNumber).click();
  await page.getByTestId('verseActions.note').click();
}

export async function writeNote(page, verseNumber, text) {
  await openNoteEditor(page, verseNumber);
  await page.getByTestId('noteEditor.text').fill(text);
  await page.getByTestId('noteEditor.save').click();
  await expect(page.getByTestId('noteEditor')).toHaveCount(0);
}

/** Saves an annotation on the server, as another phone of `member` would. */
export async function saveRemoteAnnotation(member, path, content) {
  const updatedAt = new Date().toISOString();
  const {status} = await member.put(path, {...content, updatedAt});
  expect(status).toBe(200);
}

/** The parsed value of the stored row whose key ends with `keySuffix`, or null. */
export function readStoredValue(page, keySuffix) {
  return page.evaluate(async (suffix) => {
    const {storage} = window.threefoldServices;
    const key = (await storage.getAllKeys()).find((name) =>
      name.endsWith(suffix),
    );
    return key ? JSON.parse(await storage.getItem(key)) : null;
  }, keySuffix);
}
