import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' '};

function convertHtmlToText(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(#?\w+);/g, (entity, name) => ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ');
}

export function getInputValue({html}, name) {
  return new RegExp(`name="${name}"[^>]* value="([^"]*)"`).exec(html)?.[1];
}

/** Encodes an array value as a repeated field. */
function encodeFields(fields) {
  return new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value].flat().map((item) => [name, item]),
    ),
  );
}

/** An HTTP client with a cookie and a CSRF token. Paths are relative to /admin. */
export function createBackOfficeClient(server) {
  const session = {cookie: '', csrfToken: ''};

  async function sendRequest(path, options) {
    const response = await fetch(`${server.url}/admin${path}`, {
      ...options,
      headers: {cookie: session.cookie},
      redirect: 'manual',
    });
    const {status, headers} = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const html = bytes.toString();
    session.cookie = headers.get('set-cookie')?.split(';')[0] ?? session.cookie;
    session.csrfToken = getInputValue({html}, 'csrfToken') ?? session.csrfToken;
    const location = headers.get('location')?.replace('/admin', '');
    return {
      status,
      headers,
      location,
      bytes,
      html,
      text: convertHtmlToText(html),
    };
  }

  function get(path, query) {
    return sendRequest(query ? `${path}?${encodeFields(query)}` : path);
  }

  function post(path, fields) {
    const body = encodeFields({csrfToken: session.csrfToken, ...fields});
    return sendRequest(path, {method: 'POST', body});
  }

  function uploadFile(kind, contents) {
    const body = new FormData();
    body.set('csrfToken', session.csrfToken);
    body.set('file', new Blob([contents]), 'upload');
    return sendRequest(`/${kind}/import`, {method: 'POST', body});
  }

  const confirmImport = (kind, preview) =>
    post(`/${kind}/import/confirm`, {digest: getInputValue(preview, 'digest')});

  return {
    session,
    get,
    post,
    uploadFile,
    confirmImport,
    async importFile(kind, contents) {
      const preview = await uploadFile(kind, contents);
      assert.equal(preview.status, 200, preview.text);
      assert.equal((await confirmImport(kind, preview)).status, 303);
    },
    /** Opens the form at `path`, and submits `fields` with its current version. */
    async submitForm(path, fields) {
      const version = getInputValue(await get(path), 'version');
      return post(path, {...fields, version});
    },
    async signIn({email, password}) {
      await get('/sign-in');
      const response = await post('/sign-in', {email, password});
      await get('/');
      return response;
    },
  };
}

export async function createEditorLogin(server) {
  const login = {email: `${randomUUID()}@example.org`, password: randomUUID()};
  const {id} = await server.features.backOffice.createEditor(login);
  return {...login, id};
}

export async function signInNewEditor(server) {
  const login = await createEditorLogin(server);
  const client = createBackOfficeClient(server);
  assert.equal((await client.signIn(login)).status, 303);
  return {...client, login};
}
