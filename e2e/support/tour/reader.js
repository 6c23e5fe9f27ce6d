import {openChapter, writeNote} from '../reader.js';

export async function tourReader({driver, phone}) {
  await driver.pressControls('tabs.read');
  await driver.openScreen('reader.title', 'picker');
  await driver.openScreen('picker.book.John', 'picker.chapter.3');
  await driver.openScreen('picker.chapter.3', 'reader.verse.36', 'reader');
  await driver.visitSheet('reader.settings', 'readingSettings');

  await driver.openScreen('reader.translation', 'translationSheet');
  await driver.visitPage('translationSheet.downloads', 'downloads');

  await driver.openScreen('reader.verse.16', 'verseActions');
  await driver.openScreen('verseActions.compare', 'compare.WEB');
  await phone.relaunchApp();

  await driver.pressControls('tabs.read');
  await driver.openScreen('reader.search', 'search');
  await driver.fillField('search.text', 'love one another');
  await driver.visitScreen('search.result');
}

export async function tourNotes({driver}) {
  await driver.pressControls('tabs.read');
  await driver.openScreen('reader.notes', 'notes.row');
  await driver.visitSheet('notes.book', 'bookFilter');
  await driver.openScreen('notes.edit', 'noteEditor');
  await driver.fillField('noteEditor.text', 'An unsaved edit.');
  await driver.visitPopup('noteEditor.discard');
}

export async function tourUnsentChanges({driver, phone}) {
  const {page} = phone;
  // Redirects the write to a verse that does not exist, which the server rejects.
  await page.route('**/notes/John/3/1', (route) =>
    route.continue({url: `${route.request().url()}99`}),
  );
  await openChapter(page, 'John', 3);
  await writeNote(page, 1, 'He came by night, but he came.');
  await driver.visitScreen('syncStatus');
  await phone.setOffline(true);
  await writeNote(page, 2, 'A teacher come from God.');

  await driver.openScreen('syncStatus', 'unsentChanges');
  await driver.visitPopup('unsentChanges.discard');
}
