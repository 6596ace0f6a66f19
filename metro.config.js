const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { resolveRequest } = require('./scripts/metro/replacements');
const { usedValibotExports } = require('./scripts/metro/valibot-exports');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel's output depends on these, so a cached module must not outlive a change to them.
  cacheVersion: JSON.stringify([process.env.SMART_COMPANION_URL, usedValibotExports()]),
  resolver: { resolveRequest },
});
