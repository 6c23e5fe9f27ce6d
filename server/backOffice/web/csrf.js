import {csrfSync} from 'csrf-sync';
import {HttpError} from '../../http/errors.js';

const SAFE_METHODS = ['GET', 'HEAD'];

const {generateToken, isRequestValid} = csrfSync({
  getTokenFromRequest: (request) => request.body?.csrfToken,
});

export {generateToken as getCsrfToken, isRequestValid as hasValidCsrfToken};

export function requireCsrfToken(request, response, next) {
  if (!SAFE_METHODS.includes(request.method) && !isRequestValid(request)) {
    throw new HttpError(
      403,
      'invalid_csrf_token',
      'That page was out of date, so nothing was saved. Please open it again.',
    );
  }
  next();
}
