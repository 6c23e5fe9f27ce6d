import {expect, test} from './support/fixtures.js';

test('Home shows exactly five tabs', async ({phone: {page}}) => {
  await expect(page.getByRole('tab')).toHaveText([
    /Read/,
    /Learn/,
    /Reflect/,
    /Play/,
    /Circle/,
  ]);
});

for (const tabId of ['read', 'learn', 'reflect', 'play', 'circle']) {
  test(`Home is one tap from the ${tabId} tab`, async ({phone: {page}}) => {
    await page.getByTestId(`tabs.${tabId}`).click();
    await expect(page.getByRole('heading', {name: 'Threefold'})).toBeHidden();

    await page.getByRole('button', {name: 'Home', exact: true}).click();

    await expect(page.getByRole('heading', {name: 'Threefold'})).toBeVisible();
  });
}
