import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {createTestClient} from './testClient.js';
import {TEST_ENVIRONMENT} from './testOptions.js';

const ENTRY_POINT = fileURLToPath(
  new URL('../../server/main.js', import.meta.url),
);

/** Runs the production entry point. Rejects with its stderr if it exits before listening. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_POINT], {
    env: {...TEST_ENVIRONMENT, ...environment},
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit');

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'server listening') {
        resolve(entry.url);
      }
    });
    exit.then(async () => reject(new Error(await errorOutput)));
  });

  return {
    ...createTestClient(url),
    url,
    pid: child.pid,
    /** Sends `signal`, and resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
