import {expect, test} from './support/fixtures.js';
import {getVerse} from './support/reader.js';

async function searchFor(page, text) {
  await page.getByTestId('search.text').clear();
  await expect(page.getByTestId('search.results')).toBeHidden();
  await page.getByTestId('search.text').fill(text);
}

test.beforeEach(async ({phone: {page}}) => {
  await page.getByTestId('tabs.read').click();
  await getVerse(page, 1).waitFor();
  await page.getByTestId('reader.search').click();
});

test('case and the kind of apostrophe do not matter', async ({
  phone: {page},
}) => {
  for (const text of ["brother's", 'brother’s', "BROTHER'S"]) {
    await searchFor(page, text);

    await expect(page.getByTestId('search.result').first()).toContainText(
      'Genesis 4:9',
    );
  }
});

test('a reference is understood as people type it', async ({phone: {page}}) => {
  const referencesByText = {
    'jude 20': 'Jude 1:20',
    'Judges 1': 'Judges 1',
    'song of songs 8:7': 'Song of Solomon 8:7',
  };
  for (const [text, reference] of Object.entries(referencesByText)) {
    await searchFor(page, text);

    await expect(
      page.getByRole('button', {name: `Open ${reference}`, exact: true}),
    ).toBeVisible();
  }
});

test('a result marks its match and opens at its verse', async ({
  phone: {page},
}) => {
  await searchFor(page, '"Jesus wept"');
  await expect(page.getByTestId('search.match')).toHaveText(['Jesus wept']);

  await page.getByTestId('search.result').click();

  await expect(getVerse(page, 35, 'passage')).toBeInViewport({ratio: 1});
});

test('the testament filter narrows the results', async ({phone: {page}}) => {
  await searchFor(page, 'love');

  await page.getByTestId('search.testament.new').click();

  await expect(page.getByTestId('search.result').first()).toContainText(
    'Matthew',
  );
});

test('scrolling loads the next page of results', async ({
  phone: {page},
  member,
}) => {
  const {body} = await member.get('/scripture/KJV/search?q=love&cursor=25');
  await searchFor(page, 'love');

  await expect(async () => {
    await page
      .getByTestId('search.results')
      .evaluate((list) => list.scrollBy(0, 800));
    expect(await page.getByText(body.items[0].text).count()).toBe(1);
  }).toPass({intervals: [200]});
});

test('offline, an abbreviated reference still opens a cached chapter', async ({
  phone,
}) => {
  const {page} = phone;
  await phone.setOffline(true);
  await searchFor(page, 'gen 1 3');

  await page.getByTestId('search.open').click();

  await expect(getVerse(page, 3, 'passage')).toContainText(
    'Let there be light',
  );
});
