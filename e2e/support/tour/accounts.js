const PIN = '2580';

function enterPin(driver, padId) {
  return driver.pressControls(...[...PIN].map((digit) => `${padId}.${digit}`));
}

export async function tourWelcome({driver, member}) {
  await driver.visitScreen('welcome');
  await driver.openScreen('welcome.signIn', 'welcome.email.error');
  await driver.visitSheet('welcome.help', 'crisisPanel');
  await driver.fillField('welcome.email', member.email);

  await driver.openScreen('welcome.sendCode', 'codeSignIn');
  await driver.openScreen('codeSignIn.submit', 'codeSignIn.code');
  await driver.pressControls('codeSignIn.back');

  await driver.openScreen('welcome.forgotPassword', 'passwordReset');
  await driver.openScreen('passwordReset.submit', 'passwordReset.code');
  await driver.pressControls('passwordReset.back');

  await driver.openScreen('welcome.signUp', 'signUp');
  await driver.visitSheet('signUp.country', 'countryPicker');
  await driver.visitPage('signUp.privacy', 'privacy');
  await driver.fillField('signUp.displayName', 'Grace');
  await driver.visitPopup('signUp.back', 'discardPopup');
}

export async function tourSettings({driver}) {
  await driver.openScreen('home.settings', 'settings');
  await driver.visitPage('settings.profile', 'profile');
  await driver.visitPage('settings.confirmEmail.send', 'confirmEmail');
  await driver.visitPage('settings.confirmEmail.change', 'changeEmail');
  await driver.visitPage('settings.devices', 'devices');
  await driver.visitPopup('settings.signOut', 'signOutPopup');
  await driver.visitPage('settings.deleteAccount', 'deleteAccount');

  await driver.openScreen('settings.password', 'changePassword');
  await driver.visitPage('changePassword.password.reset', 'passwordReset');
  await driver.pressControls('changePassword.back');

  await driver.pressControls('settings.phone');
  await driver.fillField('phoneNumber.phone', '+1 202 555 0117');
  await driver.openScreen('phoneNumber.submit', 'toast');
  await driver.openScreen('settings.phone', 'phoneNumber');
  await driver.openScreen('phoneNumber.confirm', 'confirmPhone');
}

export async function tourAppLock({driver, phone}) {
  await driver.pressControls('home.settings');
  await driver.openScreen('settings.pin', 'appPin.newPin');
  await enterPin(driver, 'appPin.newPin');
  await enterPin(driver, 'appPin.newPin');
  await driver.openScreen('settings.pin', 'appPin.change');

  await phone.relaunchApp();
  await driver.visitScreen('appLock');
  await driver.visitPopup('appLock.forgot', 'signOutPopup');
}
