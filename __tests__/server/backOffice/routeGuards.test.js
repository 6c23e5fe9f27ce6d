import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {
  createBackOfficeClient,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {formatPath, listRouterRoutes} from '../../support/backOfficeRoutes.js';
import {startTestServer} from '../../support/testServer.js';

const PARAMETERS = {
  id: randomUUID(),
  planId: randomUUID(),
  lessonId: randomUUID(),
  day: '1',
  kind: 'trivia',
};
const SIGNED_OUT_RESPONSES_BY_METHOD = {
  GET: {status: 303, location: '/admin/sign-in'},
  POST: {status: 401, location: null},
};

const server = await startTestServer();
const member = await server.signUpMember();
const editor = await signInNewEditor(server);
const visitor = createBackOfficeClient(server);
await visitor.get('/sign-in');
const routes = listRouterRoutes(server.features.backOffice.router);

after(() => server.close());

async function callRoute({method, path}, {headers, fields} = {}) {
  const url = `${server.url}/admin${formatPath(path, PARAMETERS)}`;
  const response = await fetch(url, {
    method,
    headers,
    body: method === 'POST' ? new URLSearchParams(fields) : undefined,
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return {status: response.status, location: response.headers.get('location')};
}

test('the route list includes the routes of nested routers', () => {
  assert.ok(routes.some(({path}) => path === '/plans/:planId/publish'));
});

for (const route of routes.filter(({path}) => path !== '/sign-in')) {
  const routeName = `${route.method} ${route.path}`;
  const expected = SIGNED_OUT_RESPONSES_BY_METHOD[route.method];

  test(`${routeName} refuses a request with no session`, async () => {
    assert.deepEqual(await callRoute(route), expected);
  });

  test(`${routeName} refuses the session of the sign-in page`, async () => {
    const {cookie, csrfToken} = visitor.session;
    assert.deepEqual(
      await callRoute(route, {headers: {cookie}, fields: {csrfToken}}),
      expected,
    );
  });

  test(`${routeName} refuses a member’s token`, async () => {
    const headers = {authorization: `Bearer ${member.token}`};
    assert.deepEqual(await callRoute(route, {headers}), expected);
  });
}

for (const route of routes.filter(({method}) => method !== 'GET')) {
  const routeName = `${route.method} ${route.path}`;
  const headers = {cookie: editor.session.cookie};

  test(`${routeName} refuses a missing CSRF token`, async () => {
    assert.equal((await callRoute(route, {headers})).status, 403);
  });

  test(`${routeName} refuses the CSRF token of another session`, async () => {
    const fields = {csrfToken: visitor.session.csrfToken};
    assert.equal((await callRoute(route, {headers, fields})).status, 403);
  });
}
