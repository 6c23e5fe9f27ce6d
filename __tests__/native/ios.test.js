import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import xcode from 'xcode';
import {
  readPlist,
  readText,
  readXml,
  resolveProjectPath,
} from '../support/nativeProject.js';

const ASSET_CATALOG = 'ios/Threefold/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist('ios/Threefold/Info.plist');
const privacyManifest = readPlist('ios/Threefold/PrivacyInfo.xcprivacy');

/** Returns the paths, relative to ios/, that the target compiles or copies. */
function listTargetFiles() {
  const project = xcode
    .project(resolveProjectPath('ios/Threefold.xcodeproj/project.pbxproj'))
    .parseSync();
  const targetId = project.getFirstTarget().uuid;

  return [
    project.pbxSourcesBuildPhaseObj(targetId),
    project.pbxResourcesBuildPhaseObj(targetId),
  ]
    .flatMap(({files}) => files)
    .map(({value}) => project.pbxBuildFileSection()[value].fileRef)
    .map((fileId) => project.pbxFileReferenceSection()[fileId].path);
}

test('the target holds every source file, resource and font directory', () => {
  const appFiles = readdirSync(resolveProjectPath('ios/Threefold'))
    .filter((name) => name !== 'Info.plist' && !name.startsWith('.'))
    .map((name) => `Threefold/${name}`);

  assert.deepEqual(
    new Set(listTargetFiles()),
    new Set([...appFiles, '../assets/fonts', '../assets/licenses']),
  );
});

test('the scene manifest names the scene delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  assert.equal(
    scene.UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
});

test('the scene starts the component named in app.json', () => {
  const {name} = JSON.parse(readText('app.json'));

  assert.ok(
    readText('ios/Threefold/SceneDelegate.swift').includes(
      `withModuleName: "${name}"`,
    ),
  );
});

test('plain HTTP is limited to the local network', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
});

test("data is collected only for the app's functionality", () => {
  const purposes = privacyManifest.NSPrivacyCollectedDataTypes.flatMap(
    (dataType) => dataType.NSPrivacyCollectedDataTypePurposes,
  );

  assert.deepEqual(
    new Set(purposes),
    new Set(['NSPrivacyCollectedDataTypePurposeAppFunctionality']),
  );
});

test("the launch screen's image and colour are in the asset catalog", () => {
  const {image, namedColor} = readXml('ios/Threefold/LaunchScreen.storyboard')
    .document.resources;

  assert.ok(
    existsSync(resolveProjectPath(ASSET_CATALOG, `${image.name}.imageset`)),
  );
  assert.ok(
    existsSync(
      resolveProjectPath(ASSET_CATALOG, `${namedColor.name}.colorset`),
    ),
  );
});

test('the app icon has no alpha channel, which the App Store refuses', () => {
  const directory = resolveProjectPath(ASSET_CATALOG, 'AppIcon.appiconset');
  const [{filename}] = JSON.parse(
    readText(`${directory}/Contents.json`),
  ).images;

  assert.equal(
    readFileSync(`${directory}/${filename}`)[PNG_COLOR_TYPE_OFFSET],
    PNG_COLOR_TYPE_RGB,
  );
});
