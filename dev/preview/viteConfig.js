import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {rnw} from 'vite-plugin-rnw';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Runs the worklets Babel plugin on only the files that can hold a worklet. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.js($|\?)/, exclude: /\/\.vite\//},
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id.split('?')[0],
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
        sourceMaps: true,
      });
      return {code: result.code, map: result.map};
    },
  },
};

/** The preview reaches the API at `apiUrl` through its own `/api` path. */
export function createViteConfig({apiUrl, port = 0} = {}) {
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {target: apiUrl, rewrite: (path) => path.replace('/api', '')},
    },
  };

  return {
    configFile: false,
    root: resolvePath('.'),
    logLevel: 'error',
    plugins: [rnw(), workletsPlugin],
    optimizeDeps: {
      rolldownOptions: {plugins: [workletsPlugin]},
    },
    build: {
      outDir: resolvePath('../../dist/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
    },
    server: {...server, warmup: {clientFiles: ['main.js']}},
    preview: server,
  };
}
