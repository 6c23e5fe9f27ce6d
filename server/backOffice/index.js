import {createEditor} from './editors/editorAccounts.js';
import {createSessionStore} from './editors/sessions.js';
import {createBackOfficeRouter} from './router.js';

export function createBackOfficeFeature(context, features) {
  const sessionStore = createSessionStore(context);
  return {
    router: createBackOfficeRouter(context, features, sessionStore),
    createEditor: (credentials) => createEditor(context, credentials),
    stop: () => sessionStore.close(),
  };
}
