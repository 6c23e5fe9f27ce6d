import {expect} from '@playwright/test';

/**
 * Operates the app by test id. `inspectScreen(name)` is awaited at each screen,
 * sheet and popup, after its content has loaded.
 */
export function createTourDriver(page, inspectScreen) {
  const getVisible = (testId) =>
    page.getByTestId(testId).filter({visible: true});

  async function pressControls(...testIds) {
    for (const testId of testIds) {
      await getVisible(testId).first().click();
    }
  }

  /** Waits for the element `testId`, then inspects the screen as `name`. */
  async function visitScreen(testId, name = testId) {
    await getVisible(testId).first().waitFor();
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(
      0,
    );
    await inspectScreen(name);
  }

  async function openScreen(controlId, testId, name) {
    await pressControls(controlId);
    await visitScreen(testId, name);
  }

  return {
    inspectScreen,
    pressControls,
    visitScreen,
    openScreen,
    fillField: (testId, text) => getVisible(testId).fill(text),

    // Each of these opens its target with `controlId`, inspects it and closes it.
    async visitPage(controlId, pageId) {
      await openScreen(controlId, pageId);
      await pressControls(`${pageId}.back`);
    },
    async visitSheet(controlId, sheetId) {
      await openScreen(controlId, sheetId);
      await pressControls(`${sheetId}.close`);
    },
    async visitPopup(controlId, popupId = 'confirmPopup') {
      await openScreen(controlId, popupId, `${controlId} popup`);
      await pressControls(`${popupId}.cancel`);
    },
  };
}
