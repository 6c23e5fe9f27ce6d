import {promisify} from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import {getTableName} from 'drizzle-orm';
import session from 'express-session';
import {HttpError} from '../../http/errors.js';
import {createSignature} from '../../signatures.js';
import {editorSessions} from '../tables.js';
import {findEditorByEmail} from './editorAccounts.js';

const HOUR_MS = 60 * 60 * 1000;
const SIGNED_OUT_IDLE_TIMEOUT_MS = HOUR_MS;
const SIGNED_IN_IDLE_TIMEOUT_MS = 72 * HOUR_MS;

const PostgresStore = connectPgSimple(session);

export function createSessionStore({pool, logger}) {
  return new PostgresStore({
    pool,
    tableName: getTableName(editorSessions),
    errorLog: () => logger.warn('editor session pruning failed'),
  });
}

// A session holds this signature, so a new password invalidates the session.
function signPasswordHash({appSecret}, editor) {
  return createSignature(appSecret, ['editor-password', editor.passwordHash]);
}

/** Returns middleware that loads the session and sets `response.locals.editor`. */
export function createSessionMiddleware({db, settings}, store) {
  const loadSession = session({
    store,
    name: 'threefold.editor',
    secret: createSignature(settings.appSecret, ['editor-session']),
    resave: false,
    saveUninitialized: false,
    rolling: true,
    // X-Forwarded-Proto only decides whether a Secure cookie is sent.
    proxy: true,
    cookie: {
      path: '/admin',
      httpOnly: true,
      sameSite: 'lax',
      secure: settings.publicUrl.startsWith('https:'),
      maxAge: SIGNED_OUT_IDLE_TIMEOUT_MS,
    },
  });

  async function loadEditor(request, response, next) {
    const {email, passwordSignature} = request.session;
    const editor = email && (await findEditorByEmail(db, email));
    if (editor && signPasswordHash(settings, editor) === passwordSignature) {
      response.locals.editor = {id: editor.id, email};
    }
    next();
  }

  return [loadSession, loadEditor];
}

/** Signs `editor` in under a new session id, which prevents session fixation. */
export async function startSession(request, settings, editor) {
  await promisify(request.session.regenerate).call(request.session);
  request.session.email = editor.email;
  request.session.passwordSignature = signPasswordHash(settings, editor);
  request.session.cookie.maxAge = SIGNED_IN_IDLE_TIMEOUT_MS;
}

export function endSession(request) {
  return promisify(request.session.destroy).call(request.session);
}

export function requireEditor(request, response, next) {
  if (response.locals.editor) {
    next();
  } else if (request.method === 'GET') {
    response.redirect(303, '/admin/sign-in');
  } else {
    throw new HttpError(
      401,
      'unauthorized',
      'You have been signed out, so nothing was saved.',
    );
  }
}
