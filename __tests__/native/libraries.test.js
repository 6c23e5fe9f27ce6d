import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {
  createOutputDirectory,
  loadAutolinkingConfig,
  readText,
  runReactNative,
} from '../support/nativeProject.js';

const config = await loadAutolinkingConfig();
const libraries = Object.values(config.dependencies);

function listCodegenNames() {
  return libraries
    .map(
      ({root}) =>
        JSON.parse(readText(`${root}/package.json`)).codegenConfig?.name,
    )
    .filter(Boolean);
}

test('the CLI finds both native projects', () => {
  assert.equal(config.project.android.packageName, 'com.threefold');
  assert.match(config.project.ios.xcodeProject.name, /^Threefold\./);
});

test('every native library is linked on both platforms', () => {
  const unlinkedLibraries = libraries.filter(
    ({platforms}) => !platforms.android || !platforms.ios,
  );

  assert.ok(config.dependencies['react-native-keychain']);
  assert.deepEqual(unlinkedLibraries, []);
});

test('no native library is installed twice', () => {
  const packagePaths = Object.keys(
    JSON.parse(readText('package-lock.json')).packages,
  );

  const nestedCopies = packagePaths.filter((packagePath) =>
    libraries.some(({name}) => packagePath.endsWith(`/node_modules/${name}`)),
  );

  assert.deepEqual(nestedCopies, []);
});

for (const platform of ['android', 'ios']) {
  test(`codegen generates every library's ${platform} header`, async () => {
    const outputPath = createOutputDirectory();

    await runReactNative('codegen', {platform, outputPath});

    const fileNames = readdirSync(outputPath, {recursive: true}).map(
      (filePath) => path.basename(filePath),
    );
    assert.deepEqual(
      listCodegenNames().filter((name) => !fileNames.includes(`${name}.h`)),
      [],
    );
  });
}
