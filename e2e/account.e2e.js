import {takeCode} from '../__tests__/support/codes.js';
import {expect, test} from './support/fixtures.js';
import {submitForm} from './support/forms.js';

async function openSetting(page, name) {
  await page.getByTestId('home.settings').click();
  await page.getByTestId(`settings.${name}`).click();
}

test('a mistyped address is corrected and confirmed from Home', async ({
  phone: {page},
  member,
  server,
}) => {
  const email = `corrected_${member.email}`;
  await expect(page.getByTestId('confirmEmailCard')).toContainText(
    member.email,
  );
  await page.getByTestId('confirmEmailCard.change').click();
  await submitForm(page, 'changeEmail', {email, password: member.password});
  await page.getByTestId('confirmEmailCard.send').click();

  await submitForm(page, 'confirmEmail', {
    code: await takeCode(server.mailbox, email),
  });

  await expect(page.getByTestId('toast')).toContainText('confirmed');
  await expect(page.getByTestId('confirmEmailCard')).toHaveCount(0);
});

test('a confirmed number signs in by text message', async ({
  phone: {page},
  openPhone,
  member,
  server,
}) => {
  const takeSmsCode = () => takeCode(server.smsbox, '+12015550123');
  await openSetting(page, 'phone');
  await submitForm(page, 'phoneNumber', {phone: '(201) 555-0123'});
  await page.getByTestId('settings.phone').click();
  await page.getByTestId('phoneNumber.confirm').click();
  await submitForm(page, 'confirmPhone', {password: member.password});
  await submitForm(page, 'confirmPhone', {code: await takeSmsCode()});
  await expect(page.getByTestId('phoneNumber')).toContainText('is confirmed');

  const {page: newPage} = await openPhone();
  await newPage.getByTestId('welcome.sendCode').click();
  await newPage.getByTestId('codeSignIn.channel.phone').click();
  await submitForm(newPage, 'codeSignIn', {phone: '201 555 0123'});
  await submitForm(newPage, 'codeSignIn', {code: await takeSmsCode()});

  await expect(newPage.getByTestId('home')).toBeVisible();
});

test('a changed password is the one that signs in', async ({
  phone: {page},
  member,
  server,
}) => {
  const newPassword = 'a brand new password';
  await openSetting(page, 'password');

  await submitForm(page, 'changePassword', {
    password: member.password,
    newPassword,
  });

  await expect(page.getByTestId('toast')).toContainText('changed');
  const {status} = await server.request('POST', '/auth/login', {
    body: {email: member.email, password: newPassword},
  });
  expect(status).toBe(200);
});

test('the other devices can be signed out', async ({phone: {page}, member}) => {
  await openSetting(page, 'devices');
  await expect(page.getByTestId('devices.device')).toHaveCount(2);

  await page.getByTestId('devices.signOutOthers').click();

  await expect(page.getByTestId('devices.device')).toHaveCount(1);
  expect((await member.get('/me')).status).toBe(401);
});

test('a forgotten password is reset on the way to deleting the account', async ({
  phone: {page},
  member,
  server,
}) => {
  const newPassword = 'a new passphrase';
  await openSetting(page, 'deleteAccount');
  await page.getByTestId('deleteAccount.password.reset').click();
  await submitForm(page, 'passwordReset', {
    code: await takeCode(server.mailbox, member.email),
    newPassword,
  });

  await submitForm(page, 'deleteAccount', {
    password: newPassword,
    confirmation: 'DELETE',
  });

  await expect(page.getByTestId('welcome.notice')).toContainText(
    'has been deleted',
  );
});
