import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readApiUrl} from '../../apiUrl.config.cjs';

function readReleaseUrl(value) {
  return readApiUrl({environment: {API_URL: value}, isRelease: true});
}

test('a debug build defaults to the dev server', () => {
  assert.equal(
    readApiUrl({environment: {}, isRelease: false}),
    'http://localhost:3000',
  );
});

test('a debug build accepts plain HTTP', () => {
  const environment = {API_URL: 'http://laptop.local:3001'};

  assert.equal(
    readApiUrl({environment, isRelease: false}),
    environment.API_URL,
  );
});

test('case, surrounding spaces and a trailing slash are normalised', () => {
  assert.equal(
    readReleaseUrl(' HTTPS://Example.org/api/ '),
    'https://example.org/api',
  );
});

for (const value of [
  undefined,
  '',
  'api.example.org',
  'http://api.example.org',
]) {
  test(`a release refuses API_URL=${value}`, () => {
    assert.throws(() => readReleaseUrl(value), /API_URL must be an https: URL/);
  });
}

for (const value of [
  'https://user:secret@example.org',
  'https://example.org/?key=1',
]) {
  test(`a release refuses API_URL=${value}`, () => {
    assert.throws(
      () => readReleaseUrl(value),
      /no credentials, query or fragment/,
    );
  });
}
