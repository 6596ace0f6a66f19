// Checks the environment variables that a release build is made from.
const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('./project');

const ANDROID_KEY_VARIABLES = [
  'SMART_COMPANION_KEYSTORE',
  'SMART_COMPANION_KEYSTORE_PASSWORD',
  'SMART_COMPANION_KEY_ALIAS',
  'SMART_COMPANION_KEY_PASSWORD',
];
const IOS_EXPORT_METHODS = ['app-store-connect', 'release-testing', 'enterprise', 'debugging'];

const iosExportMethod = env => env.SMART_COMPANION_IOS_EXPORT || IOS_EXPORT_METHODS[0];

function sharedProblems(env) {
  const problems = [];
  const url = env.SMART_COMPANION_URL ?? '';
  // The text is inlined as it stands, so it must be right without the parser's repairs.
  if (!/^https:\/\/[^/\s]\S*$/.test(url) || !URL.canParse(url)) {
    problems.push(
      "Set SMART_COMPANION_URL to the backend's https:// address, such as https://robots.example.com.",
    );
  }
  if (!/^[1-9]\d{0,8}$/.test(env.SMART_COMPANION_BUILD_NUMBER || '1')) {
    problems.push('SMART_COMPANION_BUILD_NUMBER must be a whole number from 1 to 999999999.');
  }
  return problems;
}

function androidProblems(env) {
  const unset = ANDROID_KEY_VARIABLES.filter(name => !env[name]);
  if (unset.length > 0) {
    return [`A release must be signed. Set ${unset.join(', ')}.`];
  }
  const keystore = path.resolve(ROOT, env.SMART_COMPANION_KEYSTORE);
  if (!fs.existsSync(keystore)) {
    return [`SMART_COMPANION_KEYSTORE names ${keystore}, which does not exist.`];
  }
  // Gradle also reads the certificate, which catches a debug key under another name.
  if (env.SMART_COMPANION_KEY_ALIAS.toLowerCase() === 'androiddebugkey') {
    return ['A release must not be signed with a debug key.'];
  }
  return [];
}

function iosProblems(env) {
  const problems = [];
  if (!/^[A-Z0-9]{10}$/.test(env.SMART_COMPANION_IOS_TEAM ?? '')) {
    problems.push('Set SMART_COMPANION_IOS_TEAM to your ten-character Apple team ID.');
  }
  if (!IOS_EXPORT_METHODS.includes(iosExportMethod(env))) {
    problems.push(`SMART_COMPANION_IOS_EXPORT must be one of ${IOS_EXPORT_METHODS.join(', ')}.`);
  }
  return problems;
}

function releaseProblems(platform, env) {
  return [...sharedProblems(env), ...(platform === 'android' ? androidProblems : iosProblems)(env)];
}

module.exports = { iosExportMethod, releaseProblems };
