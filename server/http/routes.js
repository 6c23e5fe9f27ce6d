import {promisify} from 'node:util';
import express from 'express';
import {parseInput} from './validation.js';

export const MAX_BODY_BYTES = 128 * 1024;

const parseJsonBody = promisify(express.json({limit: MAX_BODY_BYTES}));

function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

async function readBody(request, response) {
  await parseJsonBody(request, response);
  return request.body ?? {};
}

function createRouteHandler(route, authenticate) {
  return async (request, response) => {
    // Only an explicit 'public' skips authentication, so an omission fails closed.
    const session =
      route.access === 'public'
        ? null
        : await authenticate(getBearerToken(request));
    const params = route.params && parseInput(route.params, request.params);
    const query = route.query && parseInput(route.query, request.query);
    const body =
      route.body && parseInput(route.body, await readBody(request, response));

    response.status(route.status ?? 200);
    const result = await route.handler({
      userId: session?.userId,
      sessionId: session?.id,
      params,
      query,
      body,
      request,
      response,
    });
    if (!response.headersSent) {
      response.json(result);
    }
  };
}

/** `authenticate(token)` resolves to the session `{id, userId}` or throws a 401. */
export function mountRoutes(app, routes, authenticate) {
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(route, authenticate));
  }
}
