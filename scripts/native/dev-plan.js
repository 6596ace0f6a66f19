// What `npm run dev` runs: steps that prepare the phone, then three commands side by side.
const { POD_STEPS } = require('./steps');
const { adbPath } = require('./toolchain');

const BACKEND_PORT = 4780;
const REACT_NATIVE = 'node node_modules/react-native/cli.js';
const REAL_BLUETOOTH = '--real-bluetooth';

// Only the demo knows the stand-in robots, so an address left over from a release must not apply.
const STAND_IN_ENV = { SMART_COMPANION_RADIO: 'stand-in', SMART_COMPANION_URL: '' };
const REAL_BLUETOOTH_ENV = { SMART_COMPANION_RADIO: 'real' };

function devPlan(platform, devices, env, options) {
  // Makes localhost on the phone reach the backend. run-android does the same for Metro.
  const forwardPort = serial => ({
    folder: '.',
    command: adbPath(env),
    args: ['-s', serial, 'reverse', `tcp:${BACKEND_PORT}`, `tcp:${BACKEND_PORT}`],
  });
  const run =
    platform === 'android' ? 'run-android --appIdSuffix dev --active-arch-only' : 'run-ios';
  const metroEnv = options.includes(REAL_BLUETOOTH) ? REAL_BLUETOOTH_ENV : STAND_IN_ENV;

  return {
    steps: platform === 'android' ? devices.map(forwardPort) : POD_STEPS,
    commands: [
      { name: 'backend', command: `node bin/smart-companion.js demo --port ${BACKEND_PORT}` },
      { name: 'metro', command: `${REACT_NATIVE} start`, env: metroEnv },
      // concurrently replaces {@} with the user's own options, quoted.
      { name: platform, command: `${REACT_NATIVE} ${run} --no-packager {@}` },
    ],
    runOptions: options.filter(option => option !== REAL_BLUETOOTH),
  };
}

module.exports = { BACKEND_PORT, devPlan };
