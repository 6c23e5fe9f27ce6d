import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['color', 'uses-permission'].includes(name),
});

export function resolveProjectPath(...segments) {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readText(filePath) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXml(filePath) {
  return xmlParser.parse(readText(filePath), true);
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns a directory that is removed when the process exits. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'threefold-native-'));
  process.on('exit', () => rmSync(directory, {recursive: true}));
  return directory;
}

export function runProgram(programPath, args, environment) {
  return promisify(execFile)(resolveProjectPath(programPath), args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...environment},
  });
}

/** Runs a React Native CLI command. Each option becomes `--name=value`. */
export function runReactNative(command, options = {}, environment = {}) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runProgram(
    'node_modules/.bin/react-native',
    [command, ...flags],
    environment,
  );
}

/** Returns the configuration from which Gradle and CocoaPods link libraries. */
export async function loadAutolinkingConfig() {
  const {stdout} = await runReactNative('config');
  return JSON.parse(stdout);
}
