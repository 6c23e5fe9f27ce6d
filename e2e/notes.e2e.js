import {expect, test} from './support/fixtures.js';
import {getVerse, saveRemoteAnnotation} from './support/reader.js';

const NOTE_TEXT = 'Don’t hurry this one.';
const TRANSPARENT = 'rgba(0, 0, 0, 0)';

async function getServerNoteText(member) {
  return (await member.get('/notes')).body.items[0].text;
}

// This hook does not use `phone`, so it runs before the phone signs in.
test.beforeEach(async ({member}) => {
  await saveRemoteAnnotation(member, '/highlights/John/3/16', {
    colour: 'green',
  });
  await saveRemoteAnnotation(member, '/highlights/Psalms/23/1', {
    colour: 'pink',
  });
  await saveRemoteAnnotation(member, '/bookmarks/John/11/35');
  await saveRemoteAnnotation(member, '/notes/James/1/19', {text: NOTE_TEXT});
});

test.beforeEach(async ({phone: {page}}) => {
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('reader.notes').click();
  await expect(page.getByTestId('notes.row')).toHaveCount(4);
});

test('the kind, book and colour filters narrow the list', async ({
  phone: {page},
}) => {
  const references = page.getByTestId('notes.reference');

  await page.getByTestId('notes.book').click();
  await page.getByTestId('bookFilter.John').click();
  await expect(references).toHaveText(['John 11:35', 'John 3:16']);

  await page.getByTestId('notes.kind.highlight').click();
  await expect(references).toHaveText(['John 3:16']);

  await page.getByTestId('notes.colour.pink').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('the text filter searches notes and the words of verses', async ({
  phone: {page},
}) => {
  const references = page.getByTestId('notes.reference');

  await page.getByTestId('notes.text').fill("DON'T hurry");
  await expect(references).toHaveText(['James 1:19']);

  await page.getByTestId('notes.text').fill('shepherd');
  await expect(references).toHaveText(['Psalms 23:1']);
});

test('tapping a row scrolls to its verse and marks it', async ({
  phone: {page},
}) => {
  await page.getByTestId('notes.open').filter({hasText: 'Jesus wept'}).click();

  await expect(getVerse(page, 35, 'passage')).toBeInViewport({ratio: 1});
  await expect(getVerse(page, 35, 'passage')).not.toHaveCSS(
    'background-color',
    TRANSPARENT,
  );
  await expect(getVerse(page, 36, 'passage')).toHaveCSS(
    'background-color',
    TRANSPARENT,
  );
});

test('a note deleted with its button comes back with Undo', async ({
  phone: {page},
  member,
}) => {
  await page
    .getByRole('button', {name: 'Delete the note on James 1:19'})
    .click();
  await expect(page.getByText(NOTE_TEXT)).toBeHidden();
  await expect.poll(() => getServerNoteText(member)).toBeNull();

  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(page.getByText(NOTE_TEXT)).toBeVisible();
  await expect.poll(() => getServerNoteText(member)).toBe(NOTE_TEXT);
});

test('a swipe deletes a row without opening it', async ({
  phone: {page},
  member,
}) => {
  const {x, y, width} = await page
    .getByTestId('notes.row')
    .first()
    .boundingBox();

  await page.mouse.move(x + width - 20, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 24, {steps: 15});
  await page.mouse.up();

  await expect.poll(() => getServerNoteText(member)).toBeNull();
  await expect(page.getByTestId('notes.row')).toHaveCount(3);
  await expect(page.getByTestId('passage')).toHaveCount(0);
});

test('an edit from another phone arrives when the app resumes', async ({
  phone,
  member,
}) => {
  await saveRemoteAnnotation(member, '/notes/James/1/19', {
    text: 'Edited elsewhere.',
  });

  await expect(async () => {
    await phone.moveToBackground();
    await phone.moveToForeground();
    await expect(phone.page.getByText('Edited elsewhere.')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
});
