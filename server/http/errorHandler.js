import {
  isDatabaseUnavailableError,
  isForeignKeyViolation,
} from '../db/errors.js';
import {HttpError} from './errors.js';

/** Converts any thrown value to the HttpError that the client receives. */
export function toHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  // Express and its body parsers put a 4xx `status` on malformed requests.
  if (error.status === 413) {
    return new HttpError(413, 'too_large', 'That is too large to send.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(
      error.status,
      'invalid_request',
      'We could not read that request.',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(
      503,
      'unavailable',
      'Threefold is unavailable just now. Please try again in a moment.',
    );
  }
  // A concurrent request deleted the parent row, such as the account.
  if (isForeignKeyViolation(error)) {
    return new HttpError(
      409,
      'conflict',
      'That has just changed. Please try again.',
    );
  }
  return new HttpError(
    500,
    'internal_error',
    'Something went wrong on our side. Please try again.',
  );
}

export function createErrorHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, _next) => {
    const {status, code, message, fields, retryAfterSeconds} =
      toHttpError(error);
    if (status >= 500) {
      logger.error({error, route: request.route?.path}, 'request failed');
    }
    if (response.headersSent) {
      // Express's default handler would print the error's message.
      response.destroy();
      return;
    }
    if (retryAfterSeconds) {
      response.setHeader('Retry-After', retryAfterSeconds);
    }
    response.setHeader('Cache-Control', 'no-store');
    response.status(status).json({error: {code, message, fields}});
  };
}
