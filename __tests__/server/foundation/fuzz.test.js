import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {
  callRoute,
  createExampleValues,
  formatRoute,
} from '../../support/exampleRequests.js';
import {startTestServer} from '../../support/testServer.js';
import {createPopulatedAccount} from '../../support/populatedAccount.js';

const SEED = 412;
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 15);
const BOUNDARY_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    '%',
    '\\',
    "'; --",
    '__proto__',
    'constructor',
    '😀'.repeat(200),
    'x'.repeat(6000),
  ],
  ...[-1, 0, 1.5, 2 ** 15, 2 ** 31, 2 ** 63, 1e308, '9'.repeat(30), 'NaN'],
  ...[
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '1969-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
  ],
  ...[
    'Etc/GMT+12',
    'Psalms 119:1-99999999999',
    'John 0:0',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[null, true, [], [null], [[]], [{}], {}, {length: 1}],
];
const fieldValueArbitrary = fc.oneof(
  {arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 6},
  fc.string({unit: 'grapheme'}),
  fc.array(fc.string()),
  fc.double(),
  fc.uuid(),
);

const server = await startTestServer();
let account = await createPopulatedAccount(server);

after(() => server.close());

function listFieldNames({params, query, body}) {
  return [params, query, body].flatMap((schema) =>
    Object.keys(schema?.shape ?? {}),
  );
}

/** Returns the id of a row that `path` addresses, so its handler is reached. */
async function findRowId(member, path) {
  const collection = path.split('/')[1];
  if (
    !path.includes(':id') ||
    !['enrollments', 'conversations', 'circle'].includes(collection)
  ) {
    return randomUUID();
  }
  const {body} = await member.get(`/${collection}`);
  return (body.items ?? body.connections)[0]?.id ?? randomUUID();
}

async function createValidValues(route) {
  if ((await account.member.get('/me')).status === 401) {
    account = await createPopulatedAccount(server);
  }
  const id = await findRowId(account.member, route.path);
  return createExampleValues(account.member, {...account.ids, id});
}

for (const [index, route] of server.routes.entries()) {
  test(`${formatRoute(route)} gives no 5xx for arbitrary input`, async () => {
    const validValues = await createValidValues(route);
    const fieldNames = ['unknownField', ...listFieldNames(route)];

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldNames),
        fieldValueArbitrary,
        async (fieldName, value) => {
          const {status} = await callRoute(server, route, {
            token: account.member.token,
            values: {...validValues, [fieldName]: value},
          });
          assert.ok(status < 500, `Received status ${status}`);
        },
      ),
      {
        seed: SEED + index,
        numRuns: RUNS_PER_FIELD * fieldNames.length,
        endOnFailure: true,
      },
    );
  });
}
