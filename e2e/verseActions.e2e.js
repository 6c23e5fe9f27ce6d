import AxeBuilder from '@axe-core/playwright';
import {HIGHLIGHT_COLOURS} from '@threefold/rules/annotations/schemas.js';
import {expect, test} from './support/fixtures.js';
import {
  getVerse,
  openChapter,
  saveRemoteAnnotation,
  selectTranslation,
  writeNote,
} from './support/reader.js';

const GREEN = 'rgb(198, 232, 193)';
const TRANSPARENT = 'rgba(0, 0, 0, 0)';

async function highlightVerse(page, verseNumber, colour) {
  await getVerse(page, verseNumber).click();
  await page.getByTestId(`verseActions.${colour}`).click();
  await page.getByTestId('verseActions.close').click();
}

test('acceptance check 2: John 3:16 is still green after a relaunch', async ({
  phone,
}) => {
  const {page} = phone;
  await openChapter(page, 'John', 3);
  await highlightVerse(page, 16, 'green');

  await phone.relaunchApp();
  await page.getByTestId('tabs.read').click();

  await expect(getVerse(page, 16)).toHaveCSS('background-color', GREEN);
});

test('a highlight can be removed', async ({phone: {page}}) => {
  await openChapter(page, 'John', 3);
  await highlightVerse(page, 1, 'green');
  await expect(getVerse(page, 1)).toHaveCSS('background-color', GREEN);

  await getVerse(page, 1).click();
  await page.getByTestId('verseActions.removeHighlight').click();

  await expect(getVerse(page, 1)).toHaveCSS('background-color', TRANSPARENT);
});

test('an offline edit shows as waiting until the phone reconnects', async ({
  phone,
  member,
}) => {
  const {page} = phone;
  const syncStatus = page.getByTestId('reader').getByTestId('syncStatus');
  await page.getByTestId('tabs.read').click();
  await getVerse(page, 1).waitFor();
  await phone.setOffline(true);

  await highlightVerse(page, 1, 'pink');
  await expect(syncStatus).toContainText('1 change waiting');
  await phone.setOffline(false);

  await expect(syncStatus).toBeHidden();
  expect((await member.get('/highlights')).body.items).toMatchObject([
    {colour: 'pink'},
  ]);
});

test('annotations keep their verses in a translation that omits Acts 8:37', async ({
  phone: {page},
}) => {
  await openChapter(page, 'Acts', 8);
  await writeNote(page, 37, 'With all thine heart.');
  await highlightVerse(page, 38, 'green');

  await selectTranslation(page, 'WEB');

  await expect(getVerse(page, 38)).toHaveCSS('background-color', GREEN);
  await expect(getVerse(page, 39)).toHaveCSS('background-color', TRANSPARENT);
  await page.getByTestId('reader.notes').click();
  await expect(
    page.getByTestId('notes.row').filter({hasText: 'Acts 8:37'}),
  ).toContainText(/isn’t in the WEB.*With all thine heart/);
});

test('a highlight follows a verse that the translation has moved', async ({
  phone: {page},
}) => {
  await openChapter(page, 'Romans', 16);
  await highlightVerse(page, 25, 'green');
  await openChapter(page, 'Romans', 14);

  await selectTranslation(page, 'WEB');

  await expect(getVerse(page, 24)).toHaveCSS('background-color', GREEN);
});

test('Compare shows a moved verse under its own number', async ({
  phone: {page},
}) => {
  await openChapter(page, 'Romans', 16);
  await getVerse(page, 25).click();

  await page.getByTestId('verseActions.compare').click();

  await expect(page.getByTestId('compare.WEB')).toContainText(
    /able to establish you.*Romans 14:24/,
  );
});

test('Share sends the verse with its reference and translation', async ({
  phone,
}) => {
  const {page} = phone;
  await page.getByTestId('tabs.read').click();
  await getVerse(page, 1).click();

  await page.getByTestId('verseActions.share').click();

  expect(await phone.getDeviceCalls('shareText')).toEqual([
    'In the beginning God created the heaven and the earth.\n— Genesis 1:1 (KJV)',
  ]);
});

test('"Reflect on this" opens a conversation about the verse', async ({
  phone: {page},
}) => {
  await page.getByTestId('tabs.read').click();
  await getVerse(page, 1).click();

  await page.getByTestId('verseActions.reflect').click();

  await expect(page.getByTestId('chat')).toContainText('Genesis 1:1');
});

test('a note and a bookmark each put a marker on their verse', async ({
  phone: {page},
}) => {
  await page.getByTestId('tabs.read').click();

  await writeNote(page, 1, 'Beginnings.');
  await getVerse(page, 2).click();
  await page.getByTestId('verseActions.bookmark').click();

  await expect(page.getByTestId('reader.verse.1.note')).toBeVisible();
  await expect(page.getByTestId('reader.verse.2.bookmark')).toBeVisible();
});

test('text on each highlight has a contrast of 4.5 in the dark theme', async ({
  openPhone,
  member,
}) => {
  for (const [index, colour] of HIGHLIGHT_COLOURS.entries()) {
    await saveRemoteAnnotation(member, `/highlights/Psalms/23/${index + 1}`, {
      colour,
    });
  }
  const phone = await openPhone({colorScheme: 'dark'});
  const {page} = phone;
  await phone.signIn(member);
  await openChapter(page, 'Psalms', 23);
  await expect(getVerse(page, 4)).not.toHaveCSS(
    'background-color',
    TRANSPARENT,
  );

  for (const verseNumber of [1, 2, 3, 4]) {
    const {passes, violations} = await new AxeBuilder({page})
      .include(`[data-testid="reader.verse.${verseNumber}"]`)
      .withRules('color-contrast')
      .analyze();

    expect(violations).toEqual([]);
    expect(passes[0].nodes[0].any[0].data.contrastRatio).toBeGreaterThanOrEqual(
      4.5,
    );
  }
});
