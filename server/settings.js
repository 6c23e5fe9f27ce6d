import {z} from 'zod';

export class SettingsError extends Error {
  name = 'SettingsError';
}

function createUrlSchema(protocol, example) {
  return z
    .string(`is required, such as ${example}`)
    .refine(
      (text) => URL.canParse(text) && protocol.test(text),
      `must be a URL such as ${example}`,
    );
}

function createIntegerSchema(minimum, maximum) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(minimum, message)
    .max(maximum, message);
}

function createChoiceSchema(choices) {
  return z.enum(choices, `must be one of: ${choices.join(', ')}`);
}

const HTTP_PROTOCOL = /^https?:\/\//;

const databaseSchema = z.object({
  // Not parsed as a URL: a Unix socket address has no host, and pg accepts it.
  DATABASE_URL: z
    .string('is required, such as postgres://user:password@host/threefold')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSchema = databaseSchema
  .extend({
    DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65535).default(3000),
    PUBLIC_URL: createUrlSchema(HTTP_PROTOCOL, 'https://api.example.org'),
    APP_SECRET: z
      .string('is required; generate one with `openssl rand -hex 32`')
      .min(32, 'must be at least 32 characters long'),
    TRUST_PROXY: createIntegerSchema(0, 10).default(0),
    LOG_LEVEL: createChoiceSchema(['info', 'warn', 'error', 'silent']).default(
      'info',
    ),
    SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host'),
    MAIL_FROM: z
      .string('is required, such as "Threefold <hello@example.org>"')
      .includes('@', {error: 'must contain an e-mail address'}),
    AI_PROVIDER: createChoiceSchema([
      'openai',
      'anthropic',
      'openai-compatible',
    ]).optional(),
    AI_BASE_URL: createUrlSchema(HTTP_PROTOCOL, 'https://host/v1').optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    AI_CLASSIFIER_MODEL: z.string().optional(),
    COMPANION_DAILY_LIMIT: createIntegerSchema(1, 1_000_000).default(200),
    SMS_HTTP_URL: createUrlSchema(HTTP_PROTOCOL, 'https://host/sms').optional(),
    SMS_HTTP_TOKEN: z.string().optional(),
    SMS_EMAIL_DOMAIN: z
      .hostname('must be a domain such as sms.example.org')
      .optional(),
  })
  .superRefine(checkDependentSettings);

function checkDependentSettings(values, refinement) {
  const addIssue = (name, message) =>
    refinement.addIssue({code: 'custom', path: [name], message});
  const requireSetting = (name, dependentName) => {
    if (values[dependentName] && !values[name]) {
      addIssue(name, `is required with this ${dependentName}`);
    }
  };

  const isCompatibleProvider = values.AI_PROVIDER === 'openai-compatible';
  requireSetting('AI_PROVIDER', 'AI_MODEL');
  requireSetting('AI_PROVIDER', 'AI_API_KEY');
  requireSetting('AI_MODEL', 'AI_PROVIDER');
  requireSetting(
    isCompatibleProvider ? 'AI_BASE_URL' : 'AI_API_KEY',
    'AI_PROVIDER',
  );
  requireSetting('SMS_HTTP_URL', 'SMS_HTTP_TOKEN');
  if (values.SMS_HTTP_URL && values.SMS_EMAIL_DOMAIN) {
    addIssue('SMS_EMAIL_DOMAIN', 'cannot be set together with SMS_HTTP_URL');
  }
}

function parseEnvironment(schema, environment) {
  const presentEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(presentEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `${path[0]} ${message}`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return result.data;
}

function getAiSettings(values) {
  if (!values.AI_PROVIDER) {
    return null;
  }
  return {
    provider: values.AI_PROVIDER,
    baseUrl: values.AI_BASE_URL,
    apiKey: values.AI_API_KEY,
    model: values.AI_MODEL,
    classifierModel: values.AI_CLASSIFIER_MODEL ?? values.AI_MODEL,
  };
}

function getSmsSettings(values) {
  if (values.SMS_HTTP_URL) {
    return {
      transport: 'http',
      url: values.SMS_HTTP_URL,
      token: values.SMS_HTTP_TOKEN,
    };
  }
  if (values.SMS_EMAIL_DOMAIN) {
    return {transport: 'email', domain: values.SMS_EMAIL_DOMAIN};
  }
  return null;
}

/** Returns DATABASE_URL, for commands that need no other setting. */
export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Validates `environment`. A SettingsError has one line per invalid setting. */
export function readSettings(environment) {
  const values = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
    appSecret: values.APP_SECRET,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    mail: {smtpUrl: values.SMTP_URL, from: values.MAIL_FROM},
    sms: getSmsSettings(values),
    ai: getAiSettings(values),
    companionDailyLimit: values.COMPANION_DAILY_LIMIT,
  };
}
