import {promisify} from 'node:util';
import {gzip, gzipSync} from 'node:zlib';

const compress = promisify(gzip);

// Keyed by the loaded translation, so a new revision starts with no entries.
const buffersByTranslation = new WeakMap();

async function encodeJson(body, encoding) {
  const buffer = Buffer.from(JSON.stringify(body));
  // A small Buffer is a view of a larger allocation, which this copy does not retain.
  return new Uint8Array(encoding === 'gzip' ? await compress(buffer) : buffer);
}

function getBuffer({translation, cacheKey, createBody}, encoding) {
  if (!buffersByTranslation.has(translation)) {
    buffersByTranslation.set(translation, {
      gzip: new Map(),
      identity: new Map(),
    });
  }
  const buffers = buffersByTranslation.get(translation)[encoding];
  if (!buffers.has(cacheKey)) {
    buffers.set(cacheKey, encodeJson(createBody(), encoding));
  }
  return buffers.get(cacheKey);
}

function selectEncoding(request) {
  return request.acceptsEncodings('gzip') || 'identity';
}

function sendBuffer(response, buffer, encoding) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', buffer.length);
  // Tells the compression middleware that the encoding is already negotiated.
  response.setHeader('Cache-Control', 'no-store, no-transform');
  if (encoding === 'gzip') {
    response.setHeader('Content-Encoding', encoding);
  }
  response.end(buffer);
}

/**
 * Sends `resource.createBody()` as JSON, serializing and compressing it only
 * once per `resource.translation` and `resource.cacheKey`.
 */
export async function sendPrebuiltJson(request, response, resource) {
  const encoding = selectEncoding(request);
  sendBuffer(response, await getBuffer(resource, encoding), encoding);
}

/**
 * Sends a `body` of a few kilobytes. Compressing it synchronously takes less time
 * than the compression middleware's round trips to the thread pool.
 */
export function sendSmallJson(request, response, body) {
  const encoding = selectEncoding(request);
  const buffer = Buffer.from(JSON.stringify(body));
  sendBuffer(
    response,
    encoding === 'gzip' ? gzipSync(buffer) : buffer,
    encoding,
  );
}
