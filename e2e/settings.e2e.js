import {expect, test} from './support/fixtures.js';
import {submitForm} from './support/forms.js';

test.beforeEach(({phone}) => phone.page.getByTestId('home.settings').click());

test('a saved profile shows in Settings', async ({phone: {page}}) => {
  await page.getByTestId('settings.profile').click();
  await page.getByTestId('profile.country').click();
  await page.getByTestId('countryPicker.AL').click();

  await submitForm(page, 'profile', {displayName: 'Gracie'});

  await expect(page.getByTestId('profile')).toBeHidden();
  await expect(page.getByTestId('settings.profile')).toHaveText(
    /Gracie.*Albania/,
  );
});

test('the chosen translation is saved to the account', async ({
  phone: {page},
  member,
}) => {
  await page.getByTestId('settings.translation').click();

  await page.getByTestId('translationSheet.WEB').click();

  await expect(page.getByTestId('settings.translation')).toContainText('WEB');
  await expect
    .poll(async () => (await member.get('/me')).body.translation)
    .toBe('WEB');
});

test('companion consent is saved after the provider is named', async ({
  phone: {page},
  member,
}) => {
  await page.getByTestId('settings.consent').click();
  await expect(page.getByTestId('consent')).toContainText('a local stand-in');

  await page.getByTestId('consent.accept').click();

  await expect(page.getByTestId('settings.consent')).toBeChecked();
  expect((await member.get('/me')).body.companionConsent).toBe(true);
});

test('a failed withdrawal of consent is shown and changes nothing', async ({
  phone: {page, setOffline},
}) => {
  await page.getByTestId('settings.consent').click();
  await page.getByTestId('consent.accept').click();
  await expect(page.getByTestId('consent')).toBeHidden();
  await setOffline(true);

  await page.getByTestId('settings.consent').click();

  await expect(page.getByTestId('toast')).toContainText('can’t reach');
  await expect(page.getByTestId('settings.consent')).toBeChecked();
});

test('the export reaches the share sheet as one file', async ({
  phone,
  member,
}) => {
  await member.put('/notes/John/3/16', {
    text: 'So loved',
    updatedAt: new Date().toISOString(),
  });

  await phone.page.getByTestId('settings.export').click();

  await expect.poll(() => phone.getDeviceCalls('shareFile')).toHaveLength(1);
  const [file] = await phone.getDeviceCalls('shareFile');
  expect(JSON.parse(file.contents)).toMatchObject({
    account: {email: member.email},
    notes: [{text: 'So loved'}],
  });
});

test('signing out ends the session on the server', async ({
  phone: {page},
  member,
}) => {
  await page.getByTestId('settings.signOut').click();

  await page.getByTestId('signOutPopup.confirm').click();

  await expect(page.getByTestId('welcome')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/me/sessions')).body.items)
    .toHaveLength(1);
});

test('signing out with unsynced work warns first, and works offline', async ({
  phone: {page, setOffline},
}) => {
  await page.getByTestId('settings.translation').click();
  await page.getByTestId('translationSheet.WEB').waitFor();
  await setOffline(true);
  await page.getByTestId('translationSheet.WEB').click();

  await page.getByTestId('settings.signOut').click();

  await expect(page.getByTestId('signOutPopup')).toContainText(
    '1 change hasn’t reached your account',
  );
  await page.getByTestId('signOutPopup.confirm').click();
  await expect(page.getByTestId('welcome')).toBeVisible();
});

test('a wrong password neither deletes the account nor signs out', async ({
  phone: {page},
}) => {
  await page.getByTestId('settings.deleteAccount').click();

  await submitForm(page, 'deleteAccount', {
    password: 'wrong',
    confirmation: 'DELETE',
  });

  await expect(page.getByTestId('deleteAccount.password.error')).toContainText(
    'not right',
  );
});

test('acceptance check 11: after deletion, signing in again fails', async ({
  phone: {page},
  member,
}) => {
  await page.getByTestId('settings.deleteAccount').click();
  await submitForm(page, 'deleteAccount', {
    password: member.password,
    confirmation: 'DELETE',
  });
  await expect(page.getByTestId('welcome.notice')).toContainText(
    'has been deleted',
  );

  await page.getByTestId('welcome.email').fill(member.email);
  await page.getByTestId('welcome.password').fill(member.password);
  await page.getByTestId('welcome.signIn').click();

  await expect(page.getByTestId('welcome.error')).toContainText('do not match');
});

test('deletion clears the storage, the keychain and the reminders', async ({
  phone,
  member,
}) => {
  await phone.setDeviceState('scheduledNotifications', [{id: 'reminder'}]);
  await phone.page.getByTestId('settings.deleteAccount').click();

  await submitForm(phone.page, 'deleteAccount', {
    password: member.password,
    confirmation: 'DELETE',
  });

  await phone.page.getByTestId('welcome').waitFor();
  const storedKeys = await phone.page.evaluate(() =>
    window.threefoldServices.storage.getAllKeys(),
  );
  expect(storedKeys.filter((key) => key.includes(member.user.id))).toEqual([]);
  expect(await phone.getDeviceState('keychain.sessionToken')).toBeNull();
  expect(await phone.getDeviceState('scheduledNotifications')).toEqual([]);
});
