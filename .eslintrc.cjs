const APP_DIRECTORIES = [
  'navigation',
  'pages',
  'components',
  'logic',
  'data',
  'styles',
];
const SERVER_FEATURES = [
  'accounts',
  'annotations',
  'backOffice',
  'circle',
  'companion',
  'plans',
  'providers',
  'scripture',
  'trivia',
].map((name) => `server/${name}`);
const SERVER_INFRASTRUCTURE = ['server/db', 'server/gateways', 'server/http'];
const APP_SOURCES = [...APP_DIRECTORIES, 'device', 'App.js', 'index.js'];
const PRODUCT_SOURCES = [...APP_SOURCES, 'rules', 'server'];

const importZones = [
  {target: PRODUCT_SOURCES, from: ['dev', '__tests__', 'e2e', 'bench']},
  {target: APP_SOURCES, from: 'server'},
  {target: APP_SOURCES, from: 'content', except: ['./helpLines']},
  {target: [...APP_DIRECTORIES, 'App.js'], from: 'device'},
  {target: 'pages', from: 'navigation'},
  {target: 'components', from: ['navigation', 'pages']},
  {target: 'logic', from: ['navigation', 'pages', 'components']},
  {target: 'data', from: ['navigation', 'pages', 'components', 'logic']},
  {target: ['navigation', 'pages', 'components'], from: 'data'},
  {target: 'rules', from: [...APP_SOURCES, 'server', 'content']},
  {target: 'server', from: APP_SOURCES},
  {target: SERVER_INFRASTRUCTURE, from: SERVER_FEATURES},
  ...SERVER_FEATURES.map((feature) => ({
    target: SERVER_FEATURES.filter((other) => other !== feature),
    from: feature,
    except: ['./index.js'],
  })),
];

// Node and Chromium have these, so no test or preview would reveal their use.
const HERMES_MESSAGE =
  'React Native on Hermes lacks it or implements it in part.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'URL',
  'window',
];
const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};
const UNSUPPORTED_METHODS = [
  'isWellFormed',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...UNSUPPORTED_GLOBALS.map((name) => ({name, message: HERMES_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(
      ([object, properties]) =>
        properties.map((property) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
    ),
    ...UNSUPPORTED_METHODS.map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'react-native-actions-sheet',
      importNames: ['FlatList', 'ScrollView'],
      message: 'Use components/popups/SheetScrollViews.js.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
  ignorePatterns: ['android/', 'ios/', 'dist/', 'test-results/', '!.*.cjs'],
  settings: {'import/ignore': ['node_modules/(?!@threefold)', '\\.json$']},
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: importZones},
    ],
    // The resolver does not read package `exports`, so only our own paths are checked.
    'import/no-unresolved': ['error', {ignore: ['^(?!\\.|@threefold)']}],
  },
  overrides: [
    {
      files: ['{server,dev,e2e,bench,__tests__}/**', '*.cjs', '*.config.js'],
      env: {node: true},
    },
    {
      files: ['{dev/preview,e2e,bench}/**', 'server/backOffice/public/**'],
      env: {browser: true},
    },
    {
      files: APP_SOURCES.map((source) =>
        source.endsWith('.js') ? `./${source}` : `${source}/**`,
      ),
      rules: {
        'no-console': 'error',
        ...phoneRuntimeRules,
      },
    },
    {files: ['rules/**'], rules: phoneRuntimeRules},
  ],
};
