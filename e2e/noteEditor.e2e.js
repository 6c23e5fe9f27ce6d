import {expect, test} from './support/fixtures.js';
import {
  openNoteEditor,
  readStoredValue,
  saveRemoteAnnotation,
  writeNote,
} from './support/reader.js';

test.beforeEach(({phone: {page}}) => page.getByTestId('tabs.read').click());

test('half a note returns after the app is killed', async ({phone}) => {
  const {page} = phone;
  await openNoteEditor(page, 1);
  await page.getByTestId('noteEditor.text').fill('Half a th');
  await phone.moveToBackground();
  await expect
    .poll(() => readStoredValue(page, 'note/Genesis 1:1'))
    .toMatchObject({text: 'Half a th'});

  await phone.relaunchApp();
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('noteDraftBanner').click();

  await expect(page.getByTestId('noteEditor.text')).toHaveValue('Half a th');
});

test('saving a note clears its draft', async ({phone: {page}}) => {
  await openNoteEditor(page, 1);
  await page.getByTestId('noteEditor.text').fill('A whole thought.');
  await page.getByTestId('noteEditor.back').click();
  await page.getByTestId('noteDraftBanner').click();

  await page.getByTestId('noteEditor.save').click();

  await expect(page.getByTestId('reader.verse.1.note')).toBeVisible();
  await expect(page.getByTestId('noteDraftBanner')).toHaveCount(0);
});

test('a draft can keep a note that another phone saved meanwhile', async ({
  phone: {page},
  member,
}) => {
  await openNoteEditor(page, 1);
  await page.getByTestId('noteEditor.text').fill('From this phone.');
  await page.getByTestId('noteEditor.back').click();
  await saveRemoteAnnotation(member, '/notes/Genesis/1/1', {
    text: 'From the tablet.',
  });
  await page.getByTestId('noteDraftBanner').click();

  await page.getByTestId('noteEditor.keepBoth').click();

  await expect(page.getByTestId('noteEditor.text')).toHaveValue(
    'From the tablet.\n\nFrom this phone.',
  );
  await expect(page.getByTestId('noteEditor.conflict')).toHaveCount(0);
});

test('a note whose text was erased can be deleted', async ({phone: {page}}) => {
  await writeNote(page, 1, 'A passing thought.');
  await openNoteEditor(page, 1);
  await page.getByTestId('noteEditor.text').clear();

  await page.getByTestId('noteEditor.delete').click();

  await expect(page.getByTestId('reader.verse.1.note')).toHaveCount(0);
});

test('a note over 5,000 characters gets an error and stays in the editor', async ({
  phone: {page},
}) => {
  const text = 'a'.repeat(5001);
  await openNoteEditor(page, 1);
  await page.getByTestId('noteEditor.text').fill(text);

  await page.getByTestId('noteEditor.save').click();

  await expect(page.getByTestId('noteEditor.text.error')).toContainText(
    '5,000 characters',
  );
  await expect(page.getByTestId('noteEditor.text')).toHaveValue(text);
});

test('a refused note can be read and copied on Unsent changes', async ({
  phone,
}) => {
  const {page} = phone;
  // Redirects the write to a verse that does not exist, which the server refuses.
  await page.route('**/notes/Genesis/1/1', (route) =>
    route.continue({url: `${route.request().url()}99`}),
  );
  await writeNote(page, 1, 'Keep these words.');

  await page.getByTestId('reader').getByTestId('syncStatus').click();
  await page.getByTestId('unsentChanges.copy').click();

  await expect(page.getByTestId('unsentChanges.rejected')).toContainText(
    /Note on Genesis 1:1.*isn’t a verse.*Keep these words/,
  );
  expect(await phone.getDeviceCalls('copyText')).toEqual(['Keep these words.']);
});
