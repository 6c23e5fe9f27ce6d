import {signInNewEditor} from '../__tests__/support/backOfficeClient.js';
import {createDraft} from '../__tests__/support/backOfficeContent.js';
import {
  fillFields,
  followLink,
  getField,
  pressButton,
  test,
} from './support/backOffice.js';
import {expect} from './support/fixtures.js';

async function createDraftUrl(server) {
  const {path} = await createDraft(await signInNewEditor(server));
  return `/admin${path}`;
}

async function openLessonForm(openBackOffice, draftUrl) {
  const {page} = await openBackOffice();
  await page.goto(`${draftUrl}/days/1`);
  return page;
}

test('passages and the Scripture check update while the editor types', async ({
  server,
  openBackOffice,
}) => {
  const page = await openLessonForm(
    openBackOffice,
    await createDraftUrl(server),
  );
  await fillFields(page, {Passages: 'jn 11 35', Teaching: 'See Hezekiah 3:4.'});
  await expect(page.locator('#passage-texts')).toContainText('Jesus wept.');
  await expect(page.locator('#scripture-check')).toContainText(
    'can’t find “Hezekiah 3:4”',
  );
});

test('a formatting button changes the phone preview', async ({
  server,
  openBackOffice,
}) => {
  const page = await openLessonForm(
    openBackOffice,
    await createDraftUrl(server),
  );
  await fillFields(page, {Teaching: 'Listen first '});
  await getField(page, 'Teaching').selectText();
  await pressButton(page, 'Bold');
  await expect(page.locator('.phone .markdown strong')).toHaveText(
    'Listen first',
  );
});

test('the second of two editors is told, keeps their text and can save it', async ({
  server,
  openBackOffice,
}) => {
  const draftUrl = await createDraftUrl(server);
  const firstPage = await openLessonForm(openBackOffice, draftUrl);
  const secondPage = await openLessonForm(openBackOffice, draftUrl);
  await fillFields(firstPage, {Title: 'First title'});
  await pressButton(firstPage, 'Save lesson');
  await expect(firstPage.getByRole('status')).toHaveText('Lesson saved.');

  await fillFields(secondPage, {Title: 'Second title'});
  await pressButton(secondPage, 'Save lesson');
  await expect(secondPage.getByRole('alert')).toContainText(
    'Someone else changed this lesson',
  );
  await expect(getField(secondPage, 'Title')).toHaveValue('Second title');
  await expect(secondPage.locator('p', {hasText: 'Their version'})).toHaveText([
    'Their version: First title',
  ]);

  await pressButton(secondPage, 'Save lesson');
  await expect(
    secondPage.getByRole('link', {name: 'Second title'}),
  ).toBeVisible();
});

test('leaving a form with unsaved text asks first', async ({
  server,
  openBackOffice,
}) => {
  const page = await openLessonForm(
    openBackOffice,
    await createDraftUrl(server),
  );
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await fillFields(page, {Title: 'Unsaved title'});
  await followLink(page, 'Cancel');
  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('days are reordered, and removed only after a confirmation', async ({
  server,
  openBackOffice,
}) => {
  const {page} = await openBackOffice();
  await page.goto(await createDraftUrl(server));
  const lessonLinks = page.getByRole('link', {name: /^Lesson/});
  await pressButton(page, 'Move day 3 earlier');
  await expect(lessonLinks).toHaveText(['Lesson 1', 'Lesson 3', 'Lesson 2']);
  await page.waitForLoadState();
  await pressButton(page, 'Remove day 2');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Remove day 1');
  await pressButton(page, 'Remove');
  await expect(lessonLinks).toHaveText(['Lesson 3', 'Lesson 2']);
});

test('the verse appears beside a statement as its reference is typed', async ({
  openBackOffice,
}) => {
  const {page} = await openBackOffice();
  await followLink(page, 'Add a question');
  await fillFields(page, {Reference: 'ruth 2.3'});
  await expect(page.locator('#question-verse')).toContainText(
    'belonging unto Boaz',
  );
});
