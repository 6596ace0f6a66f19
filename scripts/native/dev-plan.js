// What `npm run dev` runs: steps that prepare the phone, then three commands side by side.
const { POD_STEPS } = require('./steps');
const { adbPath } = require('./toolchain');

const BACKEND_PORT = 4780;
const REACT_NATIVE = 'node node_modules/react-native/cli.js';

function devPlan(platform, devices, env) {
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
      { name: 'metro', command: `${REACT_NATIVE} start` },
      // concurrently replaces {@} with the user's own options, quoted.
      { name: platform, command: `${REACT_NATIVE} ${run} --no-packager {@}` },
    ],
  };
}

module.exports = { devPlan };
