import {ApiError} from './ApiError.js';

const REQUEST_TIMEOUT_MS = 15000;

function formatQueryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

async function fetchWithTimeout(url, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {...options, signal: controller.signal});
    return {response, text: await response.text()};
  } catch {
    throw controller.signal.aborted
      ? new ApiError({
          code: 'timeout',
          message: `No response within ${REQUEST_TIMEOUT_MS} ms`,
        })
      : new ApiError({code: 'offline', message: 'Network request failed'});
  } finally {
    clearTimeout(timer);
  }
}

// A proxy or captive portal can answer in place of the API. Its status must
// neither end the session nor reject a queued change, so it is discarded.
function createInvalidResponseError(response) {
  return new ApiError({
    code: 'invalid_response',
    message: `HTTP ${response.status} response is not in the API's format`,
  });
}

function parseResponse(response, text) {
  if (response.status === 204) {
    return null;
  }
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw createInvalidResponseError(response);
  }
  if (response.ok) {
    return body;
  }
  if (!body?.error?.code) {
    throw createInvalidResponseError(response);
  }
  throw new ApiError({...body.error, status: response.status});
}

/**
 * A client is bound to one `token` for its lifetime, so work that was started
 * for one account can never be sent with another account's credentials.
 */
export function createApiClient({baseUrl, serverClock, token, onUnauthorized}) {
  async function sendRequest({method, path, query, body}) {
    const headers = {Accept: 'application/json'};
    if (token) {
      headers.Authorization = `Bearer ${token}`;
    }
    if (body !== undefined) {
      headers['Content-Type'] = 'application/json';
    }
    const {response, text} = await fetchWithTimeout(
      baseUrl + encodeURI(path) + formatQueryString(query),
      {method, headers, body: JSON.stringify(body)},
    );
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) {
      serverClock.recordServerTime(Number(serverTime));
    }
    try {
      return parseResponse(response, text);
    } catch (error) {
      if (token && error.status === 401) {
        await onUnauthorized(error);
      }
      throw error;
    }
  }

  return {
    sendRequest,
    get: (path, query) => sendRequest({method: 'GET', path, query}),
    post: (path, body) => sendRequest({method: 'POST', path, body}),
    put: (path, body) => sendRequest({method: 'PUT', path, body}),
    delete: (path, body) => sendRequest({method: 'DELETE', path, body}),
  };
}
