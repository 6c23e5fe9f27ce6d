export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/__tests__/components'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  // These packages ship ES modules or JSX, which Jest must transform.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|make-plural|react-error-boundary|standard-navigation))',
  ],
  fakeTimers: {enableGlobally: true},
  testTimeout: 60000,
};
