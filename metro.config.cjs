const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so modules cached for another value are stale.
  cacheVersion: `API_URL=${process.env.API_URL}`,
});
