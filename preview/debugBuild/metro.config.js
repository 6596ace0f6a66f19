// Metro's configuration for `npm run dev`: the project's own, with the stand-ins' radio.
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const projectConfig = require('../../metro.config');
const { inPackage } = require('../../scripts/native/project');

const REPLACEMENTS = {
  [inPackage('react-native-ble-plx', 'src/BleModule.js')]: 'bleModule.ts',
  [inPackage('react-native-permissions', 'dist/module/specs/NativeRNPermissions.js')]:
    'permissionsModule.ts',
};

function resolveRequest(context, name, platform) {
  const resolved = context.resolveRequest(context, name, platform);
  const replacement = REPLACEMENTS[resolved.filePath];
  return replacement ? { ...resolved, filePath: path.join(__dirname, replacement) } : resolved;
}

module.exports = mergeConfig(projectConfig, { resolver: { resolveRequest } });
