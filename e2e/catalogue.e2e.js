import {expect, test} from './support/fixtures.js';

test('search and the dimension filter narrow the catalogue', async ({
  phone: {page},
}) => {
  await page.getByRole('tab', {name: 'Learn'}).click();
  await page.getByTestId('catalogue.toggleSearch').click();
  await page.getByTestId('catalogue.search').fill(' WORKPLACE ');
  await page.getByTestId('catalogue.dimension.self').click();

  await expect(page.getByTestId('catalogue.plan')).toHaveText([
    /More Than Your Job/,
  ]);
});

test('an empty catalogue says to check back', async ({member, openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  await page.route('**/api/plans', (route) =>
    route.fulfill({json: {items: [], cursor: null, hasMore: false}}),
  );
  await phone.signIn(member);
  await page.getByRole('tab', {name: 'Learn'}).click();

  await expect(page.getByText('No plans yet — check back soon')).toBeVisible();
});
