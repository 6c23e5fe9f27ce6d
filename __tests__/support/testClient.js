import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';

/** Returns a valid body for POST /auth/signup, with a unique address and username. */
export function createSignUpBody(overrides) {
  const username = `member_${randomBytes(5).toString('hex')}`;
  return {
    email: `${username}@example.org`,
    password: 'correct horse battery',
    username,
    displayName: 'Test Member',
    country: 'US',
    ...overrides,
  };
}

/**
 * Returns a JSON client for the server at `url`. `onResponse` receives
 * `{method, path, status, durationMs}` for each completed request.
 */
export function createTestClient(url, {onResponse} = {}) {
  async function request(method, path, {token, body, headers} = {}) {
    const startMs = performance.now();
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const durationMs = performance.now() - startMs;
    onResponse?.({method, path, status: response.status, durationMs});
    const isJson =
      text &&
      response.headers.get('Content-Type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text || null,
    };
  }

  function createMemberClient(token) {
    return {
      token,
      get: (path) => request('GET', path, {token}),
      post: (path, body) => request('POST', path, {token, body}),
      put: (path, body) => request('PUT', path, {token, body}),
      delete: (path, body) => request('DELETE', path, {token, body}),
    };
  }

  async function signUpMember(overrides) {
    const body = createSignUpBody(overrides);
    const response = await request('POST', '/auth/signup', {body});
    assert.equal(response.status, 200, JSON.stringify(response.body));
    const {token, user} = response.body;
    return {
      ...createMemberClient(token),
      user,
      email: user.email,
      password: body.password,
    };
  }

  return {request, createMemberClient, signUpMember};
}
