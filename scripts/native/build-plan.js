// What `npm run build` writes and runs, and where the signed packages end up.
const { iosExportMethod } = require('./release-settings');
const { POD_STEPS } = require('./steps');

const IOS_OUTPUT = 'ios/build/release';
const ARCHIVE = `${IOS_OUTPUT}/SmartCompanion.xcarchive`;
const EXPORT_OPTIONS = `${IOS_OUTPUT}/ExportOptions.plist`;

function androidPlan(os) {
  // Gradle reads the key from the environment, which keeps passwords off the command line.
  const command = os === 'win32' ? 'gradlew.bat' : './gradlew';
  return {
    files: {},
    steps: [{ folder: 'android', command, args: [':app:bundleRelease', ':app:assembleRelease'] }],
    outputs: [
      'android/app/build/outputs/bundle/release/app-release.aab',
      'android/app/build/outputs/apk/release/app-release.apk',
    ],
  };
}

const exportOptions = env => `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0">
<dict>
  <key>method</key>
  <string>${iosExportMethod(env)}</string>
  <key>signingStyle</key>
  <string>automatic</string>
  <key>teamID</key>
  <string>${env.SMART_COMPANION_IOS_TEAM}</string>
</dict>
</plist>
`;

function iosPlan(env) {
  const xcodebuild = (...args) => ({
    folder: '.',
    command: 'xcodebuild',
    args: [...args.flat(), '-archivePath', ARCHIVE, '-allowProvisioningUpdates'],
  });
  return {
    files: { [EXPORT_OPTIONS]: exportOptions(env) },
    steps: [
      ...POD_STEPS,
      xcodebuild(
        'archive',
        ['-workspace', 'ios/SmartCompanion.xcworkspace'],
        ['-scheme', 'SmartCompanion'],
        ['-configuration', 'Release'],
        ['-destination', 'generic/platform=iOS'],
        `DEVELOPMENT_TEAM=${env.SMART_COMPANION_IOS_TEAM}`,
        `CURRENT_PROJECT_VERSION=${env.SMART_COMPANION_BUILD_NUMBER || 1}`,
      ),
      xcodebuild(
        '-exportArchive',
        ['-exportOptionsPlist', EXPORT_OPTIONS],
        ['-exportPath', IOS_OUTPUT],
      ),
    ],
    outputs: [`${IOS_OUTPUT}/SmartCompanion.ipa`],
  };
}

function buildPlan(platform, env, os) {
  return platform === 'android' ? androidPlan(os) : iosPlan(env);
}

module.exports = { buildPlan };
