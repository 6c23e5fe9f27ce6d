const {readApiUrl} = require('./apiUrl.config.cjs');

module.exports = function configureBabel(api) {
  // Metro sets Babel's environment to "production" for a release bundle.
  const apiUrl = readApiUrl({
    environment: process.env,
    isRelease: api.env('production'),
  });

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', {'process.env.API_URL': apiUrl}],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
