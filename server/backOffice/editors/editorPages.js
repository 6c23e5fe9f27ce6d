import {Router} from 'express';
import {createValidationError, HttpError} from '../../http/errors.js';
import {handleSubmission, parseId, readForm} from '../web/forms.js';
import {redirectWithNotice, renderPage} from '../web/rendering.js';
import {
  createEditor,
  generatePassword,
  listEditors,
  removeEditor,
  setEditorPassword,
} from './editorAccounts.js';
import {endSession, startSession} from './sessions.js';

export function createEditorPages(context, verifyCredentials) {
  const {db, settings} = context;

  async function assertCurrentPassword(request, response) {
    const editor = await verifyCredentials({
      email: response.locals.editor.email,
      password: readForm(request.body, ['currentPassword']).currentPassword,
      ipAddress: request.ip,
    });
    if (!editor) {
      throw createValidationError({
        currentPassword: 'That password is not right.',
      });
    }
  }

  async function showEditors(request, response, error) {
    renderPage(response, 'editors/list', {
      editors: await listEditors(db),
      form: readForm(request.body, ['email']),
      error,
    });
  }

  async function addEditor(request, response) {
    await assertCurrentPassword(request, response);
    const password = generatePassword();
    const {email} = await createEditor(context, {
      email: request.body.email,
      password,
    });
    // Rendered without a redirect, so the password never enters the session store.
    renderPage(response, 'editors/added', {
      email,
      password,
      signInUrl: `${settings.publicUrl}/admin`,
    });
  }

  async function removeOtherEditor(request, response) {
    const id = parseId(request.params.id);
    if (id === response.locals.editor.id) {
      throw new HttpError(409, 'own_account', 'You can’t remove yourself.');
    }
    await removeEditor(db, id);
    await redirectWithNotice(response, '/admin/editors', 'Editor removed.');
  }

  function showPasswordForm(request, response, error) {
    renderPage(response, 'editors/password', {form: {}, error});
  }

  async function changePassword(request, response) {
    await assertCurrentPassword(request, response);
    const {password, repeatedPassword} = request.body;
    if (password !== repeatedPassword) {
      throw createValidationError({
        repeatedPassword: 'The two new passwords are not the same.',
      });
    }
    const {email} = response.locals.editor;
    const editor = await setEditorPassword(context, {email, password});
    await startSession(request, settings, editor);
    await redirectWithNotice(
      response,
      '/admin/editors',
      'Your password is changed, and your other devices are signed out.',
    );
  }

  const router = Router();
  router.get('/editors', (request, response) => showEditors(request, response));
  router.post('/editors', handleSubmission(showEditors, addEditor));
  router.post(
    '/editors/:id/remove',
    handleSubmission(showEditors, removeOtherEditor),
  );
  router.get('/password', (request, response) =>
    showPasswordForm(request, response),
  );
  router.post('/password', handleSubmission(showPasswordForm, changePassword));
  router.post('/sign-out', async (request, response) => {
    await endSession(request);
    response.redirect(303, '/admin/sign-in');
  });
  return router;
}
