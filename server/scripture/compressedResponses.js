import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

const compress = promisify(gzip);

// Keyed by the loaded translation, so a new revision starts with no entries.
const gzipBodiesByTranslation = new WeakMap();

function getGzipBody(translation, cacheKey, createBody) {
  if (!gzipBodiesByTranslation.has(translation)) {
    gzipBodiesByTranslation.set(translation, new Map());
  }
  const gzipBodies = gzipBodiesByTranslation.get(translation);
  if (!gzipBodies.has(cacheKey)) {
    gzipBodies.set(cacheKey, compress(JSON.stringify(createBody())));
  }
  return gzipBodies.get(cacheKey);
}

/** Sends `createBody()` as JSON, compressing it once per `translation` and `cacheKey`. */
export async function sendCompressedJson(
  request,
  response,
  {translation, cacheKey, createBody},
) {
  if (!request.acceptsEncodings('gzip')) {
    response.json(createBody());
    return;
  }
  const gzipBody = await getGzipBody(translation, cacheKey, createBody);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Length', gzipBody.length);
  response.end(gzipBody);
}
