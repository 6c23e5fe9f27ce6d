import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import path from 'node:path';
import {before, describe, test} from 'node:test';
import {
  createOutputDirectory,
  PROJECT_DIRECTORY,
  readText,
  runProgram,
  runReactNative,
} from '../support/nativeProject.js';

const API_URL = 'https://api.example.org';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|server|__tests__|e2e|bench|content\/(plans|trivia)|node_modules\/(react-dom|react-native-web))\//;

const outputDirectory = createOutputDirectory();

function buildReleaseBundle({platform, bundlePath, apiUrl}) {
  return runReactNative(
    'bundle',
    {
      platform,
      dev: false,
      // Gradle and Xcode leave minification to hermesc.
      minify: false,
      'entry-file': 'index.js',
      'bundle-output': bundlePath,
      'sourcemap-output': `${bundlePath}.map`,
    },
    {API_URL: apiUrl},
  );
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);

    before(() => buildReleaseBundle({platform, bundlePath, apiUrl: API_URL}));

    test('compiles to Hermes bytecode', async () => {
      const bytecodePath = `${bundlePath}.hbc`;

      await runProgram(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);

      assert.ok(statSync(bytecodePath).size > 0);
    });

    test('holds no development, server or browser module', () => {
      const sourcePaths = JSON.parse(readText(`${bundlePath}.map`)).sources.map(
        (source) => path.relative(PROJECT_DIRECTORY, source),
      );

      assert.ok(sourcePaths.includes('device/keychain.js'));
      assert.deepEqual(
        sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    test('holds the configured API address', () => {
      assert.ok(readText(bundlePath).includes(`apiUrl: "${API_URL}"`));
    });

    test("holds the app's worklets in compiled form", () => {
      assert.ok(readText(bundlePath).includes('resolveSwipe.__workletHash'));
    });
  });
}

test('a release bundle fails without an HTTPS address', async () => {
  await assert.rejects(
    buildReleaseBundle({
      platform: 'android',
      bundlePath: path.join(outputDirectory, 'refused.js'),
      apiUrl: 'http://api.example.org',
    }),
    /API_URL must be an https: URL/,
  );
});
