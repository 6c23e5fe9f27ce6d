import {MAX_PIN_ATTEMPTS} from '../data/accounts/pinStore.js';
import {expect, test} from './support/fixtures.js';
import {submitForm} from './support/forms.js';

const PIN = '2580';
const WRONG_PIN = '1111';

async function enterPin(page, padId, pin) {
  for (const digit of pin) {
    await page.getByTestId(`${padId}.${digit}`).click();
  }
}

test.beforeEach(async ({phone: {page}}) => {
  await page.getByTestId('home.settings').click();
  await page.getByTestId('settings.pin').click();
  await enterPin(page, 'appPin.newPin', PIN);
  await enterPin(page, 'appPin.newPin', PIN);
  await expect(page.getByTestId('settings.pin')).toContainText('On');
});

test('leaving the app locks it, and the PIN returns to the same screen', async ({
  phone,
}) => {
  const settingsHeading = phone.page.getByRole('heading', {name: 'Settings'});
  await phone.moveToBackground();
  await phone.moveToForeground();
  await expect(settingsHeading).toBeHidden();

  await enterPin(phone.page, 'appLock.pin', PIN);

  await expect(settingsHeading).toBeVisible();
});

test('crisis help opens while the app is locked', async ({phone}) => {
  await phone.relaunchApp();

  await phone.page.getByTestId('appLock.help').click();

  await expect(phone.page.getByTestId('crisisPanel')).toContainText('988');
});

test('too many wrong PINs sign out, and a relaunch does not reset the count', async ({
  phone,
}) => {
  await phone.relaunchApp();
  for (
    let remainingCount = MAX_PIN_ATTEMPTS - 1;
    remainingCount > 0;
    remainingCount--
  ) {
    await enterPin(phone.page, 'appLock.pin', WRONG_PIN);
    await expect(phone.page.getByTestId('appLock.pin.error')).toContainText(
      `${remainingCount} tr`,
    );
  }
  await phone.relaunchApp();

  await enterPin(phone.page, 'appLock.pin', WRONG_PIN);

  await expect(phone.page.getByTestId('welcome')).toBeVisible();
});

test('a forgotten PIN is removed by signing in again', async ({
  phone,
  member,
}) => {
  await phone.relaunchApp();
  await phone.page.getByTestId('appLock.forgot').click();
  await phone.page.getByTestId('signOutPopup.confirm').click();

  await phone.signIn(member);

  await phone.page.getByTestId('home.settings').click();
  await expect(phone.page.getByTestId('settings.pin')).toContainText('Off');
});

test('the app switcher is blanked until the PIN is turned off', async ({
  phone,
}) => {
  await expect.poll(() => phone.getDeviceState('screenPrivacy')).toBe(true);
  await phone.page.getByTestId('settings.pin').click();
  await phone.page.getByTestId('appPin.turnOff').click();

  await enterPin(phone.page, 'appPin.currentPin', PIN);

  await expect.poll(() => phone.getDeviceState('screenPrivacy')).toBe(false);
});

test('a toast does not show over the lock screen', async ({phone}) => {
  const {page} = phone;
  await page.getByTestId('settings.profile').click();
  await submitForm(page, 'profile', {displayName: 'Hope'});
  await page.getByTestId('toast').waitFor();

  await phone.moveToBackground();
  await page.getByTestId('appLock').waitFor();

  // Not a retrying assertion, which would pass when the toast times out.
  expect(await page.getByTestId('toast').count()).toBe(0);
});
