import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {createErrorHandler} from './http/errorHandler.js';
import {createNotFoundError} from './http/errors.js';
import {createHealthRoute} from './http/health.js';
import {createRequestLogger} from './http/requestLog.js';
import {mountRoutes} from './http/routes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Returns every JSON route of the API as plain data. */
export function listRoutes(context, features) {
  return [
    createHealthRoute(context),
    ...Object.values(features).flatMap((feature) => feature.routes ?? []),
  ];
}

function createSecurityHeaders({publicUrl}) {
  const upgradeInsecureRequests = publicUrl.startsWith('https:') ? [] : null;
  return helmet({
    contentSecurityPolicy: {directives: {upgradeInsecureRequests}},
  });
}

export function createApp(context, features) {
  const {settings, logger, clock} = context;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.disable('x-powered-by');
  // Responses are not cacheable unless their route sets its own cache headers.
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use((request, response, next) => {
    response.setHeader('X-Server-Time', clock.now());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createSecurityHeaders(settings));
  app.use(compression());
  app.use('/admin', features.backOffice.router);

  // Any origin is safe from here on: the API uses bearer tokens, not cookies.
  app.use(
    cors({
      exposedHeaders: 'X-Server-Time,Retry-After,ETag',
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  mountRoutes(
    app,
    listRoutes(context, features),
    features.accounts.authenticate,
  );
  app.use(features.accounts.publicPages);

  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(logger));
  return app;
}
