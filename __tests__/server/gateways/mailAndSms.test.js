import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createStandInMail} from '../../../dev/server/standInMail.js';
import {createMailGateway} from '../../../server/gateways/mail.js';
import {createSmsGateway} from '../../../server/gateways/sms.js';
import {createLogger} from '../../../server/logger.js';
import {takeCode} from '../../support/codes.js';
import {startTcpProxy} from '../../support/tcpProxy.js';
import {startTestServer} from '../../support/testServer.js';

const SMS = {to: '+447400123456', text: '123456 is your code'};

const inbox = createStandInMail();
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({username, password}, session, callback) =>
    callback(null, {user: `${username}:${password}`}),
  async onData(stream, session, callback) {
    const {subject, text} = await simpleParser(stream);
    const {mailFrom, rcptTo} = session.envelope;
    await inbox.send({
      login: session.user,
      from: mailFrom.address,
      to: rcptTo[0].address,
      subject,
      text: text.trim(),
    });
    callback();
  },
});

let smtpPort;
before(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  smtpPort = listener.address().port;
});
after(() => smtpServer.close());

function createLocalMailGateway(port = smtpPort) {
  return createMailGateway({
    smtpUrl: `smtp://app:p%40ss@127.0.0.1:${port}`,
    from: 'Threefold <hello@example.org>',
  });
}

async function startSmsServer(t, status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status, {Connection: 'close'}).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return {requests, url: `http://127.0.0.1:${server.address().port}/sms`};
}

test('mail is delivered by SMTP with the login from SMTP_URL', async () => {
  const message = {to: 'grace@example.org', subject: 'Café', text: 'It’s here'};
  await createLocalMailGateway().send(message);
  assert.deepEqual(await inbox.takeMessage(message.to), {
    ...message,
    login: 'app:p@ss',
    from: 'hello@example.org',
  });
});

test('a code delivered by SMTP signs the member in', async (t) => {
  const server = await startTestServer({
    gateways: {mail: createLocalMailGateway()},
  });
  t.after(server.close);
  const {email} = await server.signUpMember();
  await server.request('POST', '/auth/login/code', {body: {email}});
  const code = await takeCode(inbox, email);
  assert.equal(
    (await server.request('POST', '/auth/login/confirm', {body: {email, code}}))
      .status,
    200,
  );
});

test('requests finish while the mail server hangs', async (t) => {
  const proxy = await startTcpProxy({host: '127.0.0.1', port: smtpPort});
  proxy.stall();
  const hangingMail = createLocalMailGateway(proxy.port);
  const onSettled = t.mock.fn();
  const server = await startTestServer({
    gateways: {
      mail: {send: (message) => hangingMail.send(message).finally(onSettled)},
    },
    settings: {databasePoolSize: 2},
    logger: createLogger({level: 'silent'}),
  });
  t.after(proxy.close);
  t.after(server.close);

  for (let index = 0; index < 4; index++) {
    const member = await server.signUpMember();
    assert.equal((await member.post('/me/email/code')).status, 204);
  }
  assert.equal(onSettled.mock.callCount(), 0);
});

test('e-mail-to-SMS mails the number at the gateway domain', async () => {
  await createSmsGateway(
    {transport: 'email', domain: 'sms.example.org'},
    createLocalMailGateway(),
  ).send(SMS);
  assert.equal(
    (await inbox.takeMessage('447400123456@sms.example.org')).text,
    SMS.text,
  );
});

test('the HTTP gateway posts the SMS as JSON with its token', async (t) => {
  const {url, requests} = await startSmsServer(t, 202);
  await createSmsGateway({transport: 'http', url, token: 'secret'}).send(SMS);
  assert.deepEqual(requests, [{authorization: 'Bearer secret', body: SMS}]);
});

test('the HTTP gateway rejects when the SMS is refused', async (t) => {
  const {url} = await startSmsServer(t, 500);
  await assert.rejects(createSmsGateway({transport: 'http', url}).send(SMS), {
    statusCode: 500,
  });
});
