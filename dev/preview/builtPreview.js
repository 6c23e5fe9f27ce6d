import {build, preview} from 'vite';
import {createViteConfig} from './viteConfig.js';

/** Writes a production build of the preview to dist/preview. */
export async function buildPreview() {
  await build(createViteConfig());
}

/** Serves the last build against the API at `apiUrl`. Returns `{url, close}`. */
export async function serveBuiltPreview(apiUrl) {
  const server = await preview({
    ...createViteConfig({apiUrl}),
    logLevel: 'silent',
  });
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
}
