const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a cached module must not outlive a change to it.
  cacheVersion: process.env.SMART_COMPANION_URL ?? 'development',
});
