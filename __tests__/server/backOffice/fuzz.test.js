import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  getInputValue,
  signInNewEditor,
} from '../../support/backOfficeClient.js';
import {
  createProviderFields,
  createQuestionFields,
  LESSON_FIELDS,
  PLAN_FIELDS,
} from '../../support/backOfficeContent.js';
import {
  createPathParameters,
  formatPath,
  listParameterNames,
  listRouterRoutes,
} from '../../support/backOfficeRoutes.js';
import {startTestServer} from '../../support/testServer.js';

const SEED = 412;
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 5);
// PostgreSQL refuses NUL, and a quotation reaches it through the citation check.
const NUL_TEXT = 'Jesus said, “Love\0 your neighbour and his dog” (John 3:16).';
const BOUNDARY_TEXTS = [
  ...['', ' ', '\0', '%', '\\', '([*', "'; --", '<script>', '\r\n', '=1+1'],
  ...['__proto__', 'constructor', '😀'.repeat(200), 'x'.repeat(13000)],
  ...['-1', '0', '1.5', '61', '32768', '2147483648', '9'.repeat(30), 'NaN'],
  ...['0000-01-01', '2027-02-30', '9999-12-31', 'https://', 'http://[/'],
  ...['John 0:0', 'Psalms 119:1-99999999999', 'Genesis 1:1-50:26'],
];
const FILTER_FIELDS = {
  search: '',
  season: '',
  status: '',
  category: '',
  isTrue: '',
  difficulty: '',
  country: '',
  page: '1',
};
const FILTERED_PATHS = [
  '/',
  '/plans',
  '/trivia',
  '/providers',
  '/providers/new',
];

const textArbitrary = fc.oneof(
  {arbitrary: fc.constantFrom(...BOUNDARY_TEXTS), weight: 6},
  fc.string({unit: 'grapheme'}),
  fc.uuid(),
);
// An array stands for a field that is missing or repeated.
const fieldValueArbitrary = fc.oneof(
  {arbitrary: textArbitrary, weight: 6},
  fc.array(textArbitrary, {maxLength: 2}),
);

const server = await startTestServer();
const routes = listRouterRoutes(server.features.backOffice.router);
const editor = await signInNewEditor(server);

after(() => server.close());

function createValidFields({method, path}) {
  if (method === 'GET') {
    return FILTERED_PATHS.includes(path) ? FILTER_FIELDS : {};
  }
  const {email, password} = editor.login;
  const lessonFields = {...LESSON_FIELDS, intent: 'finish-later'};
  const fieldsByPath = {
    '/sign-in': {email: `unknown.${email}`, password},
    '/password': {currentPassword: password, password, repeatedPassword: '-'},
    '/editors': {currentPassword: password, email},
    '/plans/new': PLAN_FIELDS,
    '/plans/:planId/details': {...PLAN_FIELDS, version: ''},
    '/plans/:planId/days/:day': lessonFields,
    '/plans/:planId/lessons/:lessonId': {...lessonFields, version: ''},
    '/plans/:planId/preview/:day': lessonFields,
    '/trivia/new': createQuestionFields(),
    '/trivia/verse': {reference: 'Ruth 2:3'},
    '/trivia/:id': createQuestionFields({version: ''}),
    '/trivia/import/confirm': {digest: ''},
    '/providers/new': createProviderFields({url: '', hours: ''}),
    '/providers/:id': createProviderFields({url: '', hours: '', version: ''}),
    '/providers/import/confirm': {digest: ''},
  };
  return fieldsByPath[path] ?? {};
}

/** Sends a valid request to `route` with `overrides` in its parameters or fields. */
async function callRoute(route, parameters, overrides) {
  const fields = createValidFields(route);
  if ('version' in fields) {
    const form = await editor.get(formatPath(route.path, parameters));
    fields.version = getInputValue(form, 'version');
  }
  const path = formatPath(route.path, {...parameters, ...overrides});
  const sendRequest = route.method === 'GET' ? editor.get : editor.post;
  return sendRequest(path, {...fields, ...overrides});
}

function assertNoServerError({status}) {
  assert.ok(status < 500, `Received status ${status}`);
}

for (const [index, route] of routes.entries()) {
  const fieldNames = [
    ...listParameterNames(route.path),
    ...Object.keys(createValidFields(route)),
  ];
  if (fieldNames.length === 0) {
    continue;
  }

  test(`${route.method} ${route.path} gives no 5xx for arbitrary input`, async () => {
    const parameters = await createPathParameters(server, editor, route.path);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldNames),
        fieldValueArbitrary,
        async (name, value) =>
          assertNoServerError(
            await callRoute(route, parameters, {[name]: value}),
          ),
      ),
      {
        seed: SEED + index,
        examples: fieldNames.map((name) => [name, NUL_TEXT]),
        numRuns: RUNS_PER_FIELD * fieldNames.length,
        endOnFailure: true,
      },
    );
  });
}

for (const [kind, createFields] of [
  ['trivia', createQuestionFields],
  ['providers', createProviderFields],
]) {
  test(`a ${kind} import gives no 5xx for an arbitrary cell`, async () => {
    const columnNames = [...Object.keys(createFields()), 'id'];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...columnNames),
        textArbitrary,
        async (name, text) => {
          const file = Papa.unparse([createFields({[name]: text})]);
          const preview = await editor.uploadFile(kind, file);
          assertNoServerError(preview);
          assertNoServerError(await editor.confirmImport(kind, preview));
        },
      ),
      {
        seed: SEED,
        examples: columnNames.map((name) => [name, NUL_TEXT]),
        numRuns: RUNS_PER_FIELD * columnNames.length,
        endOnFailure: true,
      },
    );
  });
}

test('an upload with a nested field gets the error page', async () => {
  const body = new FormData();
  body.set('title[nested]', 'text');
  const response = await fetch(`${server.url}/admin/trivia/import`, {
    method: 'POST',
    headers: {cookie: editor.session.cookie},
    body,
  });
  assert.equal(response.status, 403);
});
