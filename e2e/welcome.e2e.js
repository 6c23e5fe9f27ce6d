import {createWrongCode, takeCode} from '../__tests__/support/codes.js';
import {expect, test} from './support/fixtures.js';
import {submitForm} from './support/forms.js';

test('acceptance check 1: signing up leads to Home with "Start a plan"', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.signUp').click();

  await submitForm(page, 'signUp', {
    displayName: 'Grace',
    username: 'grace_01',
    email: ' Grace@Example.org',
    password: 'correct horse battery',
  });

  await expect(page.getByTestId('home')).toContainText('Start a plan');
});

test('sign-up shows a refusal by its field and keeps the input', async ({
  openPhone,
  member,
}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.signUp').click();

  await submitForm(page, 'signUp', {
    displayName: 'Ruth',
    username: member.user.username,
    email: 'ruth@example.org',
    password: 'correct horse battery',
  });

  await expect(page.getByTestId('signUp.username.error')).toContainText(
    'taken',
  );
  await expect(page.getByTestId('signUp.email')).toHaveValue(
    'ruth@example.org',
  );
});

test("the country starts from the phone's region and can be searched", async ({
  openPhone,
}) => {
  const {page, setDeviceState} = await openPhone();
  await setDeviceState('country', 'KE');
  await page.getByTestId('welcome.signUp').click();
  await expect(page.getByTestId('signUp.country')).toContainText('Kenya');

  await page.getByTestId('signUp.country').click();
  await page.getByTestId('countryPicker.search').fill('uk');
  await page.getByTestId('countryPicker.GB').click();

  await expect(page.getByTestId('signUp.country')).toContainText(
    'United Kingdom',
  );
});

test('leaving a half-filled sign-up asks first', async ({openPhone}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.signUp').click();
  await page.getByTestId('signUp.displayName').fill('Ruth');

  await page.getByTestId('signUp.back').click();
  await page.getByTestId('discardPopup.confirm').click();

  await expect(page.getByTestId('signUp')).toBeHidden();
});

test('a wrong password is explained', async ({openPhone, member}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.email').fill(member.email);
  await page.getByTestId('welcome.password').fill('wrong password');

  await page.keyboard.press('Enter');

  await expect(page.getByTestId('welcome.error')).toContainText('do not match');
});

test('a mailed code signs in, also after a wrong try', async ({
  openPhone,
  member,
  server,
}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.email').fill(member.email);
  await page.getByTestId('welcome.sendCode').click();
  await submitForm(page, 'codeSignIn');
  const code = await takeCode(server.mailbox, member.email);
  await submitForm(page, 'codeSignIn', {code: createWrongCode(code)});
  await expect(page.getByTestId('codeSignIn.code.error')).toContainText(
    'not right',
  );

  await submitForm(page, 'codeSignIn', {code});

  await expect(page.getByTestId('home')).toBeVisible();
});

test('a password reset signs this phone in and the other one out', async ({
  openPhone,
  phone: otherPhone,
  member,
  server,
}) => {
  const {page} = await openPhone();
  await page.getByTestId('welcome.forgotPassword').click();
  await submitForm(page, 'passwordReset', {email: member.email});

  await submitForm(page, 'passwordReset', {
    code: await takeCode(server.mailbox, member.email),
    newPassword: 'a brand new password',
  });

  await expect(page.getByTestId('home')).toBeVisible();
  await otherPhone.relaunchApp();
  await expect(otherPhone.page.getByTestId('welcome.notice')).toContainText(
    'signed out',
  );
});

test('crisis help opens without signing in', async ({openPhone}) => {
  const {page} = await openPhone();

  await page.getByTestId('welcome.help').click();

  await expect(page.getByTestId('crisisPanel')).toBeVisible();
});
