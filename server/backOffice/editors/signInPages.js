import {
  currentPasswordSchema,
  emailSchema,
} from '@threefold/rules/accounts/fields.js';
import {Router} from 'express';
import {z} from 'zod';
import {HttpError} from '../../http/errors.js';
import {parseInput} from '../../http/validation.js';
import {hasValidCsrfToken} from '../web/csrf.js';
import {handleSubmission, readForm} from '../web/forms.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {startSession} from './sessions.js';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

function showSignIn(request, response, error) {
  renderPage(response, 'editors/signIn', {
    form: readForm(request.body, ['email']),
    error,
  });
}

export function createSignInPages({settings}, verifyCredentials) {
  async function signIn(request, response) {
    if (!hasValidCsrfToken(request)) {
      throw new HttpError(
        403,
        'invalid_csrf_token',
        `This page was out of date. Please try again. If it keeps happening, allow cookies and open ${settings.publicUrl}/admin.`,
      );
    }
    const editor = await verifyCredentials({
      ...parseInput(signInSchema, request.body),
      ipAddress: request.ip,
    });
    if (!editor) {
      throw new HttpError(
        401,
        'invalid_credentials',
        'That e-mail address and password do not match.',
      );
    }
    await startSession(request, settings, editor);
    await redirectWithNotice(response, '/admin', null);
  }

  const router = Router();
  router.get('/sign-in', (request, response) =>
    response.locals.editor
      ? response.redirect(303, '/admin')
      : showSignIn(request, response),
  );
  router.post('/sign-in', handleSubmission(showSignIn, signIn));
  return router;
}
