import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {findRowsContaining, listIds} from '../../support/databaseSearch.js';
import {
  callRoute,
  createExampleValues,
  formatRoute,
} from '../../support/exampleRequests.js';
import {startTestServer} from '../../support/testServer.js';
import {createPopulatedAccount} from '../../support/populatedAccount.js';

const PUBLIC_ROUTES = [
  'GET /auth/options',
  'GET /health',
  'GET /providers',
  'POST /auth/login',
  'POST /auth/login/code',
  'POST /auth/login/confirm',
  'POST /auth/password-reset/code',
  'POST /auth/password-reset/confirm',
  'POST /auth/signup',
];

let server;
let owner;
let memberRoutes;
before(async () => {
  server = await startTestServer();
  owner = await createPopulatedAccount(server);
  memberRoutes = server.routes.filter(
    (route) => !PUBLIC_ROUTES.includes(formatRoute(route)),
  );
});
after(() => server.close());

const findOwnerRows = () =>
  findRowsContaining(server.db, [owner.member.user.id]);

async function assertAllRefuse(token) {
  const values = await createExampleValues(owner.member, owner.ids);
  for (const route of memberRoutes) {
    const {status} = await callRoute(server, route, {token, values});
    assert.equal(status, 401, formatRoute(route));
  }
}

function takesRowId(route) {
  return (
    route.path.includes(':id') ||
    Object.keys(route.body?.shape ?? {}).includes('id')
  );
}

async function createOtherMember() {
  const member = await server.signUpMember();
  return {
    token: member.token,
    values: await createExampleValues(member, owner.ids),
  };
}

/** Calls `route` as another member, once for each of `rowIds` if it takes an id. */
async function callAsOtherMember(route, rowIds) {
  const responses = [];
  let caller = null;
  for (const id of takesRowId(route) ? rowIds : [null]) {
    caller ??= await createOtherMember();
    const response = await callRoute(server, route, {
      token: caller.token,
      values: {...caller.values, id, connectionId: id},
    });
    responses.push(response);
    // A row that this call created could stand in for the owner's in the next.
    if (response.status < 300) {
      caller = null;
    }
  }
  return responses;
}

test('every member route refuses a missing token', () =>
  assertAllRefuse(undefined));

test('every member route refuses a signed-out token', async () => {
  const member = await server.signUpMember();
  await member.post('/auth/logout');
  await assertAllRefuse(member.token);
});

test("no route gives or changes another member's rows", async () => {
  const rowsBefore = await findOwnerRows();
  const rowIds = listIds(rowsBefore).filter(
    (id) => id !== owner.member.user.id,
  );

  for (const route of memberRoutes) {
    for (const {status, body} of await callAsOtherMember(route, rowIds)) {
      const bodyText = JSON.stringify(body);
      const description = `${formatRoute(route)} gave ${status} ${bodyText.slice(0, 200)}`;
      // A 400 never reached the handler: add the field to createExampleValues.
      assert.ok(status !== 400 && status < 500, description);
      assert.ok(status === 404 || !route.path.includes(':id'), description);
      assert.ok(
        !owner.identifyingValues.some((value) => bodyText.includes(value)),
        description,
      );
    }
  }

  assert.deepEqual(await findOwnerRows(), rowsBefore);
});
