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

/** Visits each tab without a connection, before its first download. */
export async function tourOfflineStates({driver, phone}) {
  await phone.setOffline(true);
  await driver.openScreen('tabs.read', 'errorState.retry', 'reader');
  await driver.openScreen('tabs.reflect', 'conversations');
  await driver.openScreen('tabs.play', 'playHome');
  await driver.pressControls('tabs.circle');
  await driver.openScreen('circle.refresh', 'circle');
}

export async function tourFailureStates({driver, phone}) {
  await phone.page.route('**/api/me/sessions', (route) =>
    route.fulfill({status: 503}),
  );
  await driver.pressControls('home.settings');
  await driver.openScreen('settings.devices', 'errorState.retry');

  await phone.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await phone.relaunchApp();
  await driver.visitScreen('bundledHelp');
}
