import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {takeCode} from '../../support/codes.js';
import {startTestServer} from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const post = (path, body) => server.request('POST', path, {body});
const waitForDeliveries = () => server.features.accounts.stop();

async function confirmEmail(member) {
  await member.post('/me/email/code');
  return member.post('/me/email/confirm', {
    code: await takeCode(server.mailbox, member.email),
  });
}

async function confirmPhone(member, phone) {
  await member.put('/me/phone', {phone});
  await member.post('/me/phone/code', {password: member.password});
  return member.post('/me/phone/confirm', {
    code: await takeCode(server.smsbox, phone),
  });
}

test('a code confirms the e-mail address', async () => {
  const {body} = await confirmEmail(await server.signUpMember());
  assert.equal(body.emailConfirmed, true);
});

test('a mistyped address is corrected without any mail to it', async () => {
  const member = await server.signUpMember({email: 'typo@example.org'});
  const {body} = await member.put('/me/email', {
    email: 'Right@Example.org',
    password: member.password,
  });
  await waitForDeliveries();
  assert.equal(body.email, 'right@example.org');
  assert.ok(server.mailbox.messages.every(({to}) => to !== 'typo@example.org'));
});

test('changing a confirmed address notifies it and needs a new confirmation', async () => {
  const member = await server.signUpMember();
  await confirmEmail(member);
  const {body} = await member.put('/me/email', {
    email: `new_${member.email}`,
    password: member.password,
  });
  assert.equal(body.emailConfirmed, false);
  assert.match(
    (await server.mailbox.takeMessage(member.email)).subject,
    /was changed/,
  );
});

test('changing the address needs the password', async () => {
  const member = await server.signUpMember();
  assert.equal(
    (
      await member.put('/me/email', {
        email: 'other@example.org',
        password: 'wrong',
      })
    ).status,
    403,
  );
});

for (const phone of [
  '07400 123456',
  '(07400) 123-456',
  '+44 (0)7400 123456',
  '0044 7400 123456',
]) {
  test(`"${phone}" is stored in international form`, async () => {
    const member = await server.signUpMember({country: 'GB'});
    assert.equal(
      (await member.put('/me/phone', {phone})).body.phone,
      '+447400123456',
    );
  });
}

test('an impossible number is refused by its field', async () => {
  const member = await server.signUpMember();
  const {body} = await member.put('/me/phone', {phone: '12345'});
  assert.match(body.error.fields.phone, /country code/);
});

test('an SMS code signs in a confirmed number', async () => {
  const member = await server.signUpMember();
  await confirmPhone(member, '+447400100001');
  const recipient = {phone: '07400 100001', country: 'GB'};
  await post('/auth/login/code', recipient);
  const {body} = await post('/auth/login/confirm', {
    ...recipient,
    code: await takeCode(server.smsbox, '+447400100001'),
  });
  assert.equal(body.user.id, member.user.id);
});

test('an unconfirmed number gets no sign-in code', async () => {
  const phone = '+447400100002';
  const member = await server.signUpMember();
  await member.put('/me/phone', {phone});
  assert.equal((await post('/auth/login/code', {phone})).status, 202);
  await waitForDeliveries();
  assert.ok(server.smsbox.messages.every(({to}) => to !== phone));
});

test('confirming a number needs the password', async () => {
  const member = await server.signUpMember();
  await member.put('/me/phone', {phone: '+447400100003'});
  assert.equal(
    (await member.post('/me/phone/code', {password: 'wrong'})).status,
    403,
  );
});

test('a changed number is unconfirmed', async () => {
  const member = await server.signUpMember();
  await confirmPhone(member, '+447400100004');
  assert.equal(
    (await member.put('/me/phone', {phone: '+447400100005'})).body
      .phoneConfirmed,
    false,
  );
});

test('a number stays confirmed only for the last account to confirm it', async () => {
  const previousOwner = await server.signUpMember();
  await confirmPhone(previousOwner, '+447400100006');
  const {body} = await confirmPhone(
    await server.signUpMember(),
    '+447400100006',
  );
  assert.equal(body.phoneConfirmed, true);
  assert.equal((await previousOwner.get('/me')).body.phoneConfirmed, false);
});

test('without an SMS gateway, SMS codes are neither offered nor accepted', async (t) => {
  const mailOnlyServer = await startTestServer({
    settings: {databaseUrl: server.databaseUrl},
    gateways: {sms: null},
  });
  t.after(mailOnlyServer.close);
  const options = await mailOnlyServer.request('GET', '/auth/options');
  const refusal = await mailOnlyServer.request('POST', '/auth/login/code', {
    body: {phone: '+447400100007'},
  });
  assert.deepEqual(options.body, {sms: false});
  assert.equal(refusal.body.error.code, 'sms_unavailable');
});
