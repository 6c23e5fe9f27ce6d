import {expect, test} from './support/fixtures.js';
import {
  listAxeViolations,
  listHorizontalOverflows,
  waitForIdleDom,
} from './support/screenChecks.js';
import {runTour, TOUR_AREAS} from './support/tour/index.js';

const SMALLEST_VIEWPORT = {width: 320, height: 640};

async function expectAccessibleScreen(page, screenName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await waitForIdleDom(page);
    expect
      .soft(await listAxeViolations(page), `${screenName}, ${colorScheme}`)
      .toEqual([]);
  }
  expect.soft(await listHorizontalOverflows(page), screenName).toEqual([]);
}

for (const area of TOUR_AREAS) {
  test(`${area.name}: every screen passes axe in both themes and fits 320 points`, async ({
    server,
    member,
    openPhone,
  }) => {
    const phone = await openPhone({
      viewport: SMALLEST_VIEWPORT,
      reducedMotion: 'reduce',
    });

    await runTour({
      area,
      server,
      member,
      phone,
      inspectScreen: (screenName) =>
        expectAccessibleScreen(phone.page, screenName),
    });
  });
}
