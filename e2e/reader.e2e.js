import {expect, test} from './support/fixtures.js';
import {
  getVerse,
  openChapter,
  readStoredValue,
  saveRemoteAnnotation,
  selectTranslation,
} from './support/reader.js';

test('acceptance check 3: text grows to 24 pt and stays so after a relaunch', async ({
  phone,
}) => {
  const {page} = phone;
  await page.getByTestId('tabs.read').click();
  await expect(getVerse(page, 1)).toHaveCSS('font-size', '18px');

  await page.getByTestId('reader.settings').click();
  for (const fontSize of [20, 22, 24]) {
    await page.getByTestId('readingSettings.increase').click();
    await expect(getVerse(page, 1)).toHaveCSS('font-size', `${fontSize}px`);
  }
  await expect
    .poll(() => readStoredValue(page, '/preferences'))
    .toMatchObject({fontSize: 24});
  await phone.relaunchApp();

  await page.getByTestId('tabs.read').click();
  await expect(getVerse(page, 1)).toHaveCSS('font-size', '24px');
});

test('acceptance check 4: offline, a cached chapter shows and an uncached one is unavailable', async ({
  phone,
}) => {
  const {page} = phone;
  await openChapter(page, 'John', 3);
  await getVerse(page, 16).waitFor();
  await phone.setOffline(true);
  await phone.relaunchApp();

  await openChapter(page, 'John', 3);
  await expect(getVerse(page, 16)).toContainText('For God so loved the world');

  await openChapter(page, 'Job', 2);
  await expect(page.getByText('Chapter unavailable offline')).toBeVisible();
});

test('Retry loads a chapter that failed', async ({phone: {page}}) => {
  await page.route('**/scripture/KJV/Job/2', (route) => route.abort(), {
    times: 1,
  });
  await openChapter(page, 'Job', 2);

  await page.getByTestId('reader').getByTestId('errorState.retry').click();

  await expect(getVerse(page, 1)).toContainText('Again there was a day');
});

test('going on from the end of John 3 opens John 4 at verse 1', async ({
  phone: {page},
}) => {
  await openChapter(page, 'John', 3);
  await getVerse(page, 36).scrollIntoViewIfNeeded();

  await page.getByTestId('reader.next').click();

  await expect(page.getByTestId('reader.title')).toContainText('John 4');
  await expect(getVerse(page, 1)).toBeInViewport({ratio: 1});
});

test('Previous crosses into the book before', async ({phone: {page}}) => {
  await openChapter(page, 'Matthew', 1);

  await page.getByTestId('reader.previous').click();

  await expect(page.getByTestId('reader.title')).toContainText('Malachi 4');
});

test('read aloud speaks the verses in order and scrolls with them', async ({
  phone,
}) => {
  const {page} = phone;
  await page.getByTestId('tabs.read').click();

  await page.getByTestId('reader.readAloud').click();

  await expect(getVerse(page, 1)).not.toBeInViewport({timeout: 30000});
  expect((await phone.getDeviceCalls('speak')).slice(0, 2)).toEqual([
    expect.stringMatching(/^In the beginning/),
    expect.stringMatching(/^And the earth was without form/),
  ]);
});

test('a screen reader gets each verse as one button that names its annotations', async ({
  phone,
  member,
}) => {
  const {page} = phone;
  await saveRemoteAnnotation(member, '/highlights/Genesis/1/3', {
    colour: 'blue',
  });
  await phone.setDeviceState('isScreenReaderEnabled', true);
  await phone.relaunchApp();
  await page.getByTestId('tabs.read').click();
  await expect(page.getByRole('button', {name: /^Verse \d+\./})).toHaveCount(
    31,
  );

  await page
    .getByRole('button', {
      name: /^Verse 3\. And God said.*Highlighted in Blue\.$/,
    })
    .click();

  await expect(page.getByTestId('verseActions')).toContainText('Genesis 1:3');
});

test('the picker goes back from chapters to books', async ({phone: {page}}) => {
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('reader.title').click();
  await page.getByTestId('picker.book.John').click();

  await page.getByRole('button', {name: 'All books'}).click();

  await expect(page.getByTestId('picker.book.Genesis')).toBeVisible();
});

test('a downloaded translation can be chosen and read offline', async ({
  phone,
}) => {
  const {page} = phone;
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('reader.translation').click();
  await page.getByTestId('translationSheet.downloads').click();
  await page.getByTestId('downloads.WEB.download').click();
  await expect(page.getByTestId('downloads.WEB')).toContainText(
    'Ready to read offline',
    {timeout: 60000},
  );
  await phone.setOffline(true);
  await phone.relaunchApp();

  await openChapter(page, 'Job', 2);
  await selectTranslation(page, 'WEB');

  await expect(getVerse(page, 1)).toContainText('Yahweh');
});

test('an interrupted download shows its progress and can be removed', async ({
  phone: {page},
}) => {
  await page.route('**/scripture/KJV/Leviticus', (route) => route.abort());
  await page.getByTestId('tabs.read').click();
  await page.getByTestId('reader.translation').click();
  await page.getByTestId('translationSheet.downloads').click();
  await page.getByTestId('downloads.KJV.download').click();
  await expect(page.getByTestId('downloads.KJV.resume')).toBeVisible();
  await expect(page.getByTestId('downloads.KJV')).toContainText(
    '2 of 66 books',
  );

  await page.getByTestId('downloads.KJV.remove').click();
  await page.getByTestId('confirmPopup.confirm').click();

  await expect(page.getByTestId('downloads.KJV')).toContainText(
    'Not downloaded',
  );
});
