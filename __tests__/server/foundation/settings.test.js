import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from '../../../server/settings.js';
import {TEST_ENVIRONMENT} from '../../support/testOptions.js';

const ENVIRONMENT = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/threefold',
};

test('every missing required setting is named', () => {
  assert.throws(
    () => readSettings({}),
    /DATABASE_URL.*\nPUBLIC_URL.*\nAPP_SECRET.*\nSMTP_URL.*\nMAIL_FROM/,
  );
});

for (const [overrides, expectedName] of [
  [{PORT: 'eighty'}, 'PORT'],
  [{APP_SECRET: 'short'}, 'APP_SECRET'],
  [{TRUST_PROXY: 'true'}, 'TRUST_PROXY'],
  [{SMTP_URL: 'mail.example.org'}, 'SMTP_URL'],
  [{AI_PROVIDER: 'other'}, 'AI_PROVIDER'],
  [{AI_MODEL: 'model'}, 'AI_PROVIDER'],
  [{AI_PROVIDER: 'openai', AI_MODEL: 'model'}, 'AI_API_KEY'],
  [{AI_PROVIDER: 'openai-compatible', AI_MODEL: 'model'}, 'AI_BASE_URL'],
  [
    {SMS_HTTP_URL: 'https://example.org', SMS_EMAIL_DOMAIN: 'example.org'},
    'SMS_EMAIL_DOMAIN',
  ],
]) {
  test(`${JSON.stringify(overrides)} is refused, naming ${expectedName}`, () => {
    assert.throws(() => readSettings({...ENVIRONMENT, ...overrides}), {
      message: new RegExp(`^${expectedName} `),
    });
  });
}

test('an empty value counts as unset', () => {
  const {port, ai, sms, trustProxy} = readSettings({
    ...ENVIRONMENT,
    PORT: '',
    AI_PROVIDER: ' ',
    TRUST_PROXY: '',
  });
  assert.deepEqual(
    {port, ai, sms, trustProxy},
    {port: 3000, ai: null, sms: null, trustProxy: 0},
  );
});

test('AI_CLASSIFIER_MODEL defaults to AI_MODEL', () => {
  const {ai} = readSettings({
    ...ENVIRONMENT,
    AI_PROVIDER: 'openai',
    AI_API_KEY: 'key',
    AI_MODEL: 'model',
  });
  assert.equal(ai.classifierModel, 'model');
});
