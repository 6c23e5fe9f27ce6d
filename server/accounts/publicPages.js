import {fileURLToPath} from 'node:url';
import {emailSchema} from '@threefold/rules/accounts/fields.js';
import {accountDeletionSchema} from '@threefold/rules/accounts/forms.js';
import {PRIVACY_SECTIONS} from '@threefold/rules/accounts/privacyPolicy.js';
import {Eta} from 'eta';
import express from 'express';
import {toHttpError} from '../http/errorHandler.js';
import {parseInput} from '../http/validation.js';

const MAX_FORM_BYTES = 8 * 1024;

const deletionFormSchema = accountDeletionSchema.extend({email: emailSchema});

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** The privacy policy and account deletion pages, which the app stores link to. */
export function createPublicPages(
  {settings, logger},
  {credentials, memberData},
) {
  const eta = new Eta({views: resolvePath('views'), cache: true});
  const renderPage = (view, data) =>
    eta.render(view, {contact: settings.mail.from, ...data});
  const router = express.Router();

  router.use('/assets', express.static(resolvePath('assets')));

  router.get('/privacy', (request, response) => {
    response.send(renderPage('privacy', {sections: PRIVACY_SECTIONS}));
  });

  router.get('/delete-account', (request, response) => {
    response.send(renderPage('deleteAccount', {email: '', fields: {}}));
  });

  router.post(
    '/delete-account',
    express.urlencoded({limit: MAX_FORM_BYTES}),
    async (request, response) => {
      try {
        const form = parseInput(deletionFormSchema, request.body ?? {});
        const user = await credentials.verifySignIn({
          ...form,
          ipAddress: request.ip,
        });
        await memberData.deleteAccount(user);
        response.send(renderPage('accountDeleted'));
      } catch (error) {
        const {status, message, fields} = toHttpError(error);
        if (status >= 500) {
          logger.error({error}, 'account deletion failed');
        }
        response.status(status).send(
          renderPage('deleteAccount', {
            email: request.body?.email ?? '',
            fields: fields ?? {},
            formError: fields ? null : message,
          }),
        );
      }
    },
  );

  return router;
}
