import {expect} from '@playwright/test';

export async function tourEmptyStates({driver}) {
  await driver.visitScreen('home.startPlan');
  await driver.pressControls('tabs.read');
  await driver.openScreen('reader.notes', 'notes');
  await driver.pressControls('tabs.learn');
  await driver.visitPage('catalogue.myPlans', 'myPlans');
  await driver.visitPage('catalogue.journal', 'journal');
  await driver.pressControls('catalogue.toggleSearch');
  await driver.fillField('catalogue.search', 'zzz');
  await driver.visitScreen('catalogue.showAll');
  await driver.openScreen('tabs.reflect', 'conversations');
  await driver.openScreen('tabs.play', 'playHome');
  await driver.openScreen('tabs.circle', 'circle');
  await driver.openScreen('circle.tabs.sent', 'circle.empty');
}

/** Visits the tabs that need a connection, without one. */
export async function tourOfflineStates({driver, phone}) {
  await phone.setOffline(true);
  await driver.openScreen('tabs.read', 'errorState.retry', 'reader');
  await driver.openScreen('tabs.reflect', 'conversations');
  await driver.openScreen('tabs.play', 'playHome');
  await driver.pressControls('tabs.circle');
  await driver.openScreen('circle.refresh', 'circle');
}

export async function tourFailureStates({driver, phone}) {
  const {page, consoleProblems} = phone;
  // Holds each request for the device list until the tour responds to it.
  const pendingRoutes = [];
  await page.route('**/api/me/sessions', (route) => {
    pendingRoutes.push(route);
  });
  await driver.pressControls('home.settings', 'settings.devices');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await driver.inspectScreen('loadingState');

  await pendingRoutes.pop().fulfill({status: 400});
  await driver.visitScreen('errorState.retry');

  // The page throws on a list without the current device, and React logs that.
  const problemCount = consoleProblems.length;
  await driver.pressControls('errorState.retry');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await pendingRoutes.pop().fulfill({json: {items: []}});
  await driver.visitScreen('screenCrash');
  consoleProblems.splice(problemCount);

  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await phone.relaunchApp();
  await driver.visitScreen('bundledHelp');
}
