import {expect, test} from './support/fixtures.js';
import {
  getVerse,
  openChapter,
  readStoredValue,
  selectTranslation,
} from './support/reader.js';

const POSITION = {book: 'Psalms', chapter: 119, verse: 105};
const MAX_TOP_DISTANCE = 60;

async function expectVerseAtTop(page, verseNumber) {
  await expect(async () => {
    const viewport = await page.getByTestId('reader.text').boundingBox();
    const verse = await getVerse(page, verseNumber).boundingBox();
    expect(Math.round(verse.y - viewport.y)).toBeGreaterThanOrEqual(0);
    expect(verse.y - viewport.y).toBeLessThan(MAX_TOP_DISTANCE);
  }).toPass({timeout: 15000});
}

async function visitPassage(page, reference) {
  await page.getByTestId('reader.search').click();
  await page.getByTestId('search.text').fill(reference);
  await page.getByTestId('search.open').click();
}

test.beforeEach(async ({phone: {page}}) => {
  await openChapter(page, POSITION.book, POSITION.chapter);
  await expect(async () => {
    await getVerse(page, 100).evaluate((element) => element.scrollIntoView());
    await getVerse(page, 105).evaluate((element) => element.scrollIntoView());
    await expect
      .poll(() => readStoredValue(page, '/readingPosition'), {timeout: 2000})
      .toEqual(POSITION);
  }).toPass();
});

test('the position survives a relaunch', async ({phone}) => {
  await phone.relaunchApp();
  await phone.page.getByTestId('tabs.read').click();

  await expectVerseAtTop(phone.page, 105);
});

test('the position survives a change of size and font', async ({
  phone: {page},
}) => {
  await page.getByTestId('reader.settings').click();

  await page.getByTestId('readingSettings.increase').click();
  await expect(getVerse(page, 105)).toHaveCSS('font-size', '20px');
  await expectVerseAtTop(page, 105);

  await page.getByTestId('readingSettings.fontFamily.dyslexic').click();
  await expect(getVerse(page, 105)).toHaveCSS('font-family', /OpenDyslexic/);
  await page.evaluate(() => document.fonts.ready);
  await expectVerseAtTop(page, 105);
});

test('the position survives a change of size made in Settings', async ({
  phone: {page},
}) => {
  await page.getByTestId('reader.home').click();
  await page.getByTestId('home.settings').click();
  await page.getByTestId('settings.appearance').click();
  await page.getByTestId('readingSettings.increase').click();
  await page.getByTestId('readingSettings.close').click();
  await page.getByTestId('settings.back').click();

  await page.getByTestId('tabs.read').click();

  await expectVerseAtTop(page, 105);
});

test('the position survives a change of translation', async ({
  phone: {page},
}) => {
  await selectTranslation(page, 'WEB');

  await expectVerseAtTop(page, 105);
});

test('visiting a passage does not move the position', async ({
  phone: {page},
}) => {
  await visitPassage(page, 'John 3:16');
  await expect(getVerse(page, 16, 'passage')).toBeInViewport({ratio: 1});
  await page.getByTestId('passage.next').click();

  await page.getByTestId('passage.back').click();
  await page.getByTestId('search.back').click();

  await expectVerseAtTop(page, 105);
  expect(await readStoredValue(page, '/readingPosition')).toEqual(POSITION);
});

test('"Keep reading from here" moves the position to the visited passage', async ({
  phone: {page},
}) => {
  await visitPassage(page, 'John 3:16');

  await page.getByTestId('passage.continueHere').click();

  await expect(page.getByTestId('reader.title')).toContainText('John 3');
  await expectVerseAtTop(page, 16);
});
