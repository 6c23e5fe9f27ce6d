import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {Eta} from 'eta';
import moment from 'moment-timezone';
import {LABELS} from '../labels.js';
import {formatCount, formatList, formatNumber} from '../text.js';
import {getCsrfToken} from './csrf.js';

const eta = new Eta({
  views: fileURLToPath(new URL('../views', import.meta.url)),
  cache: true,
});

const VIEW_GLOBALS = {
  labels: LABELS,
  formatCount,
  formatList,
  formatNumber,
  formatDate: (date) => moment.utc(date).format('D MMMM YYYY'),
};

/** Sends `view` without touching the session. */
export function renderFragment(response, view, data) {
  response.send(eta.render(`/${view}`, {...VIEW_GLOBALS, ...data}));
}

/** Sends `view` with the editor, the CSRF token and any pending notice. */
export function renderPage(response, view, data) {
  const {req: request, locals} = response;
  const {notice} = request.session;
  delete request.session.notice;
  renderFragment(response, view, {
    editor: locals.editor,
    csrfToken: getCsrfToken(request),
    notice,
    ...data,
  });
}

export async function redirectWithNotice(response, path, notice) {
  const {session} = response.req;
  session.notice = notice;
  // A browser can follow the redirect before the automatic save has finished.
  await promisify(session.save).call(session);
  response.redirect(303, path);
}
