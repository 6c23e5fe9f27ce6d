import {fileURLToPath} from 'node:url';
import express from 'express';
import helmet from 'helmet';
import {createNotFoundError} from '../http/errors.js';
import {createCredentialVerifier} from './editors/credentials.js';
import {createEditorPages} from './editors/editorPages.js';
import {createSessionMiddleware, requireEditor} from './editors/sessions.js';
import {createSignInPages} from './editors/signInPages.js';
import {createOverviewPages} from './overviewPages.js';
import {createLessonPages} from './plans/lessonPages.js';
import {createPlanDetailsPages} from './plans/planDetailsPages.js';
import {createPlanPages} from './plans/planPages.js';
import {createProviderPages} from './providers/providerPages.js';
import {createProviderSheet} from './providers/providerSheet.js';
import {createSpreadsheetPages} from './spreadsheets/spreadsheetPages.js';
import {parseUpload} from './spreadsheets/upload.js';
import {createQuestionPages} from './trivia/questionPages.js';
import {createQuestionSheet} from './trivia/questionSheet.js';
import {requireCsrfToken} from './web/csrf.js';
import {createErrorPageHandler} from './web/errorPage.js';

const MAX_FORM_BYTES = 512 * 1024;
const SELF = ["'self'"];
const NONE = ["'none'"];

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: NONE,
    baseUri: NONE,
    frameAncestors: NONE,
    connectSrc: SELF,
    fontSrc: SELF,
    formAction: SELF,
    imgSrc: SELF,
    scriptSrc: SELF,
    styleSrc: SELF,
  },
};

function serveDirectory(relativePath, cacheControl) {
  return express.static(fileURLToPath(new URL(relativePath, import.meta.url)), {
    setHeaders: (response) => response.setHeader('Cache-Control', cacheControl),
  });
}

export function createBackOfficeRouter(context, features, sessionStore) {
  const router = express.Router();
  router.use(helmet.contentSecurityPolicy(CONTENT_SECURITY_POLICY));
  router.use('/static', serveDirectory('public', 'no-cache'));
  router.use('/fonts', serveDirectory('../../assets/fonts', 'max-age=604800'));

  // The body is parsed first, so that any later failure can return the typed text.
  router.use(express.urlencoded({limit: MAX_FORM_BYTES}));
  router.use(createSessionMiddleware(context, sessionStore));
  const verifyCredentials = createCredentialVerifier(context);
  router.use(createSignInPages(context, verifyCredentials));

  router.use(requireEditor);
  router.post('/:kind/import', parseUpload);
  router.use(requireCsrfToken);

  // The spreadsheet pages precede `/trivia/:id` and `/providers/:id`.
  router.use(
    createSpreadsheetPages(context, createQuestionSheet(context, features)),
    createSpreadsheetPages(context, createProviderSheet(features)),
    createOverviewPages(features),
    createPlanDetailsPages(features),
    createPlanPages(features),
    createLessonPages(features),
    createQuestionPages(features),
    createProviderPages(features),
    createEditorPages(context, verifyCredentials),
  );
  router.use(() => {
    throw createNotFoundError('We could not find that page.');
  });
  router.use(createErrorPageHandler(context.logger));
  return router;
}
