const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { usedValibotExports } = require('./scripts/metro/valibot-exports');

const LEGACY_RENDERER = require.resolve('react-native/Libraries/Renderer/shims/ReactNative');

function resolveRequest(context, name, platform) {
  const resolved = context.resolveRequest(context, name, platform);
  if (resolved.filePath === LEGACY_RENDERER) {
    return { type: 'sourceFile', filePath: require.resolve('./scripts/metro/legacy-renderer') };
  }
  return resolved;
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel's output depends on these, so a cached module must not outlive a change to them.
  cacheVersion: JSON.stringify([process.env.SMART_COMPANION_URL, usedValibotExports()]),
  resolver: { resolveRequest },
});
