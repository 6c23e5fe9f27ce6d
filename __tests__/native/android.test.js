import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';
import {DARK_COLORS, LIGHT_COLORS} from '../../styles/palette.js';
import {
  loadAutolinkingConfig,
  readText,
  readXml,
  resolveProjectPath,
} from '../support/nativeProject.js';

const MAIN_DIRECTORY = 'android/app/src/main';
const {manifest} = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function listPermissionNames(elements = []) {
  return elements.map((element) =>
    element['android:name'].replace('android.permission.', ''),
  );
}

function readColor(valuesDirectory, colorName) {
  const {resources} = readXml(
    `${MAIN_DIRECTORY}/res/${valuesDirectory}/colors.xml`,
  );
  return resources.color.find(({name}) => name === colorName)['#text'];
}

test('every resource is well-formed XML', () => {
  const filePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY), {
    recursive: true,
  });

  for (const filePath of filePaths.filter((name) => name.endsWith('.xml'))) {
    assert.doesNotThrow(
      () => readXml(`${MAIN_DIRECTORY}/${filePath}`),
      filePath,
    );
  }
});

test('only network and reminder permissions are requested', () => {
  const requested = manifest['uses-permission'].filter(
    (element) => element['tools:node'] !== 'remove',
  );

  assert.deepEqual(listPermissionNames(requested), [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test('every permission that a library declares is requested or removed', async () => {
  const {dependencies} = await loadAutolinkingConfig();
  const appPermissions = listPermissionNames(manifest['uses-permission']);

  const libraryPermissions = Object.values(dependencies)
    .map(({platforms}) =>
      readXml(`${platforms.android.sourceDir}/src/main/AndroidManifest.xml`),
    )
    .flatMap((library) =>
      listPermissionNames(library.manifest['uses-permission']),
    );

  assert.ok(libraryPermissions.length > 0);
  assert.deepEqual(
    libraryPermissions.filter((name) => !appPermissions.includes(name)),
    [],
  );
});

test('the dialer and speech engines are visible to the app', () => {
  const queries = manifest.queries.intent.map(({action, data}) => [
    action['android:name'],
    data?.['android:scheme'],
  ]);

  assert.deepEqual(queries, [
    ['android.intent.action.VIEW', 'tel'],
    ['android.intent.action.TTS_SERVICE', undefined],
  ]);
});

test('backup is disabled', () => {
  assert.equal(manifest.application['android:allowBackup'], 'false');
});

for (const destination of ['cloud-backup', 'device-transfer']) {
  test(`${destination} excludes every storage domain`, () => {
    const resourcePath = manifest.application[
      'android:dataExtractionRules'
    ].replace('@', '');
    const rules = readXml(`${MAIN_DIRECTORY}/res/${resourcePath}.xml`)[
      'data-extraction-rules'
    ];

    assert.deepEqual(
      rules[destination].exclude.map(({domain}) => domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });
}

test('a release is not signed with the debug key', () => {
  assert.match(
    readText('android/app/build.gradle'),
    /release \{\s+signingConfig signingConfigs\.release\s/,
  );
});

test('the activity starts the component named in app.json', () => {
  const {name} = JSON.parse(readText('app.json'));
  const source = readText(
    `${MAIN_DIRECTORY}/java/com/threefold/MainActivity.kt`,
  );

  assert.ok(source.includes(`getMainComponentName(): String = "${name}"`));
});

test('the small icon of a reminder exists', () => {
  const [, iconName] = readText('device/notifications.js').match(
    /smallIcon: '(\w+)'/,
  );

  assert.ok(
    existsSync(
      resolveProjectPath(MAIN_DIRECTORY, `res/drawable/${iconName}.xml`),
    ),
  );
});

test("the launch screen has the palette's page colours", () => {
  assert.equal(readColor('values', 'page'), LIGHT_COLORS.page);
  assert.equal(readColor('values-night', 'page'), DARK_COLORS.page);
});
