import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';
import {openSync} from 'fontkit';
import {FONTS} from '../../styles/typography.js';
import {
  readPlist,
  readText,
  resolveProjectPath,
} from '../support/nativeProject.js';

const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-icons/fonts';
const fontNames = [...new Set(Object.values(FONTS).flatMap(Object.values))];

for (const fontName of fontNames) {
  test(`${fontName} is both a file name and a PostScript name`, () => {
    const font = openSync(resolveProjectPath(`assets/fonts/${fontName}.ttf`));

    assert.equal(font.postscriptName, fontName);
  });
}

test('iOS registers every text font and the icon font', () => {
  const expectedPaths = [
    ...fontNames.map((fontName) => `fonts/${fontName}.ttf`),
    ...readdirSync(resolveProjectPath(ICON_FONT_DIRECTORY)),
  ];

  assert.deepEqual(
    new Set(readPlist('ios/Threefold/Info.plist').UIAppFonts),
    new Set(expectedPaths),
  );
});

test('Android packages the assets directory', () => {
  const [, directory] = readText('android/app/build.gradle').match(
    /main\.assets\.srcDir "(.+)"/,
  );

  assert.equal(
    resolveProjectPath('android/app', directory),
    resolveProjectPath('assets'),
  );
});
