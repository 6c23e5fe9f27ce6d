import {toHttpError} from '../../http/errorHandler.js';
import {getCsrfToken} from './csrf.js';
import {renderFragment} from './rendering.js';

const HIDDEN_FIELD_PATTERN =
  /password|^(csrfToken|version|intent|digest|day)$/i;

function listTypedTexts(body = {}) {
  return Object.entries(body)
    .filter(([name]) => !HIDDEN_FIELD_PATTERN.test(name))
    .map(([, value]) => value)
    .filter((value) => typeof value === 'string' && value !== '');
}

/** Shows a failure that no form can, with the typed text for the editor to copy. */
export function createErrorPageHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, _next) => {
    const {status, message} = toHttpError(error);
    if (status >= 500) {
      logger.error({error}, 'back office request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const {editor} = response.locals;
    renderFragment(response.status(status), 'error', {
      editor,
      csrfToken: editor && request.session && getCsrfToken(request),
      isSubmission: request.method === 'POST',
      message,
      typedText: listTypedTexts(request.body).join('\n\n'),
    });
  };
}
