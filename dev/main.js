import {createServer} from 'vite';
import {
  getDriverError,
  isDatabaseUnavailableError,
} from '../server/db/errors.js';
import {describeStartupError} from '../server/startupErrors.js';
import {createViteConfig} from './preview/viteConfig.js';
import {TEST_EDITOR, TEST_MEMBERS} from './sampleData/testLogins.js';
import {startDevServer} from './server/devServer.js';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);

function describeDevError(error) {
  if (error.code === 'EADDRINUSE') {
    return `The API's port ${error.port} is in use.\nStop that program, or run: PORT=${error.port + 1} npm run dev`;
  }
  // Vite's error has no code.
  if (error.message === `Port ${PREVIEW_PORT} is already in use`) {
    return `The preview's port ${PREVIEW_PORT} is in use.\nStop that program, or run: PREVIEW_PORT=${PREVIEW_PORT + 1} npm run dev`;
  }
  if (isDatabaseUnavailableError(error)) {
    const {message, code} = getDriverError(error);
    return `Cannot connect to PostgreSQL: ${message || code}\nStart it, or run: DATABASE_URL=postgres://user:password@host:5432/threefold_dev npm run dev`;
  }
  return describeStartupError(error);
}

function printSummary({api, previewUrl}) {
  const [member, ...contacts] = TEST_MEMBERS;
  console.log(`
Threefold is running.

  App preview   ${previewUrl}
  API           ${api.url}
  Back office   ${api.url}/admin
  Companion     ${api.settings.ai?.model ?? 'stand-in (set the AI_ settings for a real provider)'}

Test logins, all with the password ${member.password}

  Member        ${member.email}
  Her Circle    ${contacts.map(({email}) => email).join(', ')}
  Editor        ${TEST_EDITOR.email}

Mail and SMS are printed here.`);
}

try {
  const api = await startDevServer();
  const preview = await createServer(
    createViteConfig({apiUrl: api.url, port: PREVIEW_PORT}),
  );
  await preview.listen();
  printSummary({api, previewUrl: preview.resolvedUrls.local[0]});
} catch (error) {
  console.error(describeDevError(error));
  process.exit(1);
}
