const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the server address into the code, so the cache must not outlive a change to it.
  cacheVersion: process.env.SMART_COMPANION_URL ?? '',
});
