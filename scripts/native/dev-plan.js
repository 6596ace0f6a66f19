// What `npm run dev` runs: steps that prepare the phone, then three commands side by side.
const { POD_STEPS } = require('./steps');
const { adbPath } = require('./toolchain');

const BACKEND_PORT = 4780;
const REACT_NATIVE = 'node node_modules/react-native/cli.js';
const REAL_BLUETOOTH = '--real-bluetooth';
const STAND_IN_CONFIG = 'preview/debugBuild/metro.config.js';

const METRO = { name: 'metro', command: `${REACT_NATIVE} start` };
const METRO_WITH_STAND_INS = {
  ...METRO,
  command: `${METRO.command} --config ${STAND_IN_CONFIG}`,
  // Only the demo knows the stand-in robots, so an address left over from a release must not apply.
  env: { SMART_COMPANION_URL: '' },
};

function devPlan(platform, devices, env, options) {
  // Makes localhost on the phone reach the backend. run-android does the same for Metro.
  const forwardPort = serial => ({
    folder: '.',
    command: adbPath(env),
    args: ['-s', serial, 'reverse', `tcp:${BACKEND_PORT}`, `tcp:${BACKEND_PORT}`],
  });
  const run =
    platform === 'android' ? 'run-android --appIdSuffix dev --active-arch-only' : 'run-ios';

  return {
    steps: platform === 'android' ? devices.map(forwardPort) : POD_STEPS,
    commands: [
      { name: 'backend', command: `node bin/smart-companion.js demo --port ${BACKEND_PORT}` },
      options.includes(REAL_BLUETOOTH) ? METRO : METRO_WITH_STAND_INS,
      // concurrently replaces {@} with the user's own options, quoted.
      { name: platform, command: `${REACT_NATIVE} ${run} --no-packager {@}` },
    ],
    runOptions: options.filter(option => option !== REAL_BLUETOOTH),
  };
}

module.exports = { BACKEND_PORT, STAND_IN_CONFIG, devPlan };
