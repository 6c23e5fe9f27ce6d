import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_BODY_BYTES} from '../../../server/http/routes.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;
before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
});
after(() => server.close());

const REFUSED_BODIES = [
  ['malformed JSON', '{"displayName":', 400],
  ['an array', '[]', 400],
  ['a NUL character', '{"displayName":"a\\u0000b"}', 400],
  ['a lone surrogate', '{"displayName":"a\\ud800"}', 400],
  ['deep nesting', `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400],
  ['too many bytes', JSON.stringify({a: 'a'.repeat(MAX_BODY_BYTES)}), 413],
];

for (const [description, body, expectedStatus] of REFUSED_BODIES) {
  test(`a body with ${description} gives ${expectedStatus} in the error shape`, async () => {
    const response = await fetch(`${server.url}/me`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${member.token}`,
        'Content-Type': 'application/json',
      },
      body,
    });
    assert.equal(response.status, expectedStatus);
    assert.match(
      (await response.json()).error.code,
      /^(invalid_request|too_large)$/,
    );
  });
}

test('a malformed percent escape in the path gives 400', async () => {
  assert.equal((await member.delete('/me/sessions/%E0%A4%A')).status, 400);
});

test('an unknown path gives 404 in the error shape', async () => {
  const {status, body} = await server.request('GET', '/unknown');
  assert.deepEqual([status, body.error.code], [404, 'not_found']);
});

for (const path of ['/health', '/me', '/unknown']) {
  test(`the response to ${path} exposes the server's time`, async () => {
    const timeMs = Date.UTC(2031, 0, 1);
    server.clock.setTime(timeMs);
    const {headers} = await server.request('GET', path);
    const serverTimeMs = Number(headers.get('X-Server-Time'));
    assert.ok(serverTimeMs >= timeMs && serverTimeMs <= server.clock.now());
    assert.match(headers.get('Access-Control-Expose-Headers'), /X-Server-Time/);
  });
}

test('a private response is not cacheable', async () => {
  assert.equal(
    (await member.get('/me')).headers.get('Cache-Control'),
    'no-store',
  );
});
