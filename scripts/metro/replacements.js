// Library files that Metro bundles a file of ours in place of.
const path = require('node:path');
const { ROOT, inPackage } = require('../native/project');

const ALWAYS = {
  [inPackage('react-native', 'Libraries/Renderer/shims/ReactNative.js')]:
    'scripts/metro/legacy-renderer.js',
};

const STAND_IN_RADIO = {
  [inPackage('react-native-ble-plx', 'src/BleModule.js')]: 'preview/debugBuild/bleModule.ts',
  [inPackage('react-native-permissions', 'dist/module/specs/NativeRNPermissions.js')]:
    'preview/debugBuild/permissionsModule.ts',
};

/** Metro does not keep resolutions on disk, so changing the radio needs no cache reset. */
function resolveRequest(context, name, platform) {
  const resolved = context.resolveRequest(context, name, platform);
  const standIn = context.dev && process.env.SMART_COMPANION_RADIO === 'stand-in';
  const replacement = ALWAYS[resolved.filePath] ?? (standIn && STAND_IN_RADIO[resolved.filePath]);
  return replacement ? { type: 'sourceFile', filePath: path.join(ROOT, replacement) } : resolved;
}

module.exports = { resolveRequest };
